export { DecisionEditScreen as default } from "@/features/decisions/screens/decision-edit-screen";
