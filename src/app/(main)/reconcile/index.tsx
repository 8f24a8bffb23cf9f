export { ReconcileScreen as default } from "@/features/reconciliation/screens/reconcile-screen";
