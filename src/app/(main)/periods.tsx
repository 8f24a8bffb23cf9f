export { PeriodListScreen as default } from "@/features/periods/screens/period-list-screen";
