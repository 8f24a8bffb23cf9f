import { Redirect } from "expo-router";

import { useSetupStep } from "@/features/onboarding/hooks/use-setup-step";

export function EntryScreen() {
  const step = useSetupStep();
  return <Redirect href={step === "complete" ? "/care" : `/${step}`} />;
}
