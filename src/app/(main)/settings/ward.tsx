export { WardEditScreen as default } from "@/features/settings/screens/ward-edit-screen";
