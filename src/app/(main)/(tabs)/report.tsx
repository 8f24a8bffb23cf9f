export { ReportScreen as default } from "@/features/report/screens/report-screen";
