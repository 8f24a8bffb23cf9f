export { VisitEditScreen as default } from "@/features/visits/screens/visit-edit-screen";
