export { PlansEditScreen as default } from "@/features/report/screens/plans-edit-screen";
