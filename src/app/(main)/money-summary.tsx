export { MoneySummaryScreen as default } from "@/features/transactions/screens/money-summary-screen";
