export { PreservedRecordsScreen as default } from "@/features/backup/screens/preserved-records-screen";
