export { EntryScreen as default } from "@/features/home/screens/entry-screen";
