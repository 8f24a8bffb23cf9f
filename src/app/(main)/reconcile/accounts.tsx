export { AccountsScreen as default } from "@/features/reconciliation/screens/accounts-screen";
