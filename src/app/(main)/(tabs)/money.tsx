export { MoneyScreen as default } from "@/features/transactions/screens/money-screen";
