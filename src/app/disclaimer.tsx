export { DisclaimerScreen as default } from "@/features/onboarding/screens/disclaimer-screen";
