export { CareScreen as default } from "@/features/visits/screens/care-screen";
