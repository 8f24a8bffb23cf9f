export { EraseScreen as default } from "@/features/backup/screens/erase-screen";
