export { SetAsideScreen as default } from "@/features/backup/screens/set-aside-screen";
