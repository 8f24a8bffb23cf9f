export { PeriodSetupScreen as default } from "@/features/onboarding/screens/period-setup-screen";
