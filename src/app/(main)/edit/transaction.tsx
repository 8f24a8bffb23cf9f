export { TransactionEditScreen as default } from "@/features/transactions/screens/transaction-edit-screen";
