export { DecisionsScreen as default } from "@/features/decisions/screens/decisions-screen";
