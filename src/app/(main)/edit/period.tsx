export { PeriodEditScreen as default } from "@/features/periods/screens/period-edit-screen";
