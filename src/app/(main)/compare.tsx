export { CompareScreen as default } from "@/features/statement-import/screens/compare-screen";
