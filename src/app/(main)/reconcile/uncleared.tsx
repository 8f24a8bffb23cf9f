export { UnclearedScreen as default } from "@/features/reconciliation/screens/uncleared-screen";
