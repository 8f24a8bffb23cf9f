export { RestoreScreen as default } from "@/features/backup/screens/restore-screen";
