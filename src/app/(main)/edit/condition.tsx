export { ConditionEditScreen as default } from "@/features/conditions/screens/condition-edit-screen";
