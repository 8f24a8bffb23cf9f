export { WardSetupScreen as default } from "@/features/onboarding/screens/ward-setup-screen";
