import { Stack } from "expo-router";

import { STACK_OPTIONS } from "@/components/navigation/stack-options";
import { useSetupStep } from "@/features/onboarding/hooks/use-setup-step";

/** Only the current setup step is reachable, so no link skips the disclaimer. */
export function RootStack() {
  const step = useSetupStep();

  return (
    <Stack screenOptions={{ ...STACK_OPTIONS, headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={step === "disclaimer"} redirectTo="index">
        <Stack.Screen name="disclaimer" />
      </Stack.Protected>
      <Stack.Protected guard={step === "ward-setup"} redirectTo="index">
        <Stack.Screen name="ward-setup" />
      </Stack.Protected>
      <Stack.Protected guard={step === "period-setup"} redirectTo="index">
        <Stack.Screen name="period-setup" />
      </Stack.Protected>
      <Stack.Protected guard={step === "complete"} redirectTo="index">
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={step !== "disclaimer"} redirectTo="index">
        <Stack.Screen name="restore" options={{ headerShown: true }} />
      </Stack.Protected>
    </Stack>
  );
}
