export { ConditionScreen as default } from "@/features/conditions/screens/condition-screen";
