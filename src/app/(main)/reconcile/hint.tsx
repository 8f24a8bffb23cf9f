export { HintScreen as default } from "@/features/reconciliation/screens/hint-screen";
