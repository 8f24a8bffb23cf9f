import { Stack } from "expo-router";

import { STACK_OPTIONS } from "@/components/navigation/stack-options";
import { useSetupStep } from "@/features/onboarding/hooks/use-setup-step";

/** Only the current setup step is reachable, so no link skips the disclaimer. */
export function RootStack() {
  const step = useSetupStep();
  const currentRoute = step === "complete" ? "(main)" : step;

  return (
    <Stack screenOptions={{ ...STACK_OPTIONS, headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={step === "disclaimer"} redirectTo={currentRoute}>
        <Stack.Screen name="disclaimer" />
      </Stack.Protected>
      <Stack.Protected guard={step === "ward-setup"} redirectTo={currentRoute}>
        <Stack.Screen name="ward-setup" />
      </Stack.Protected>
      <Stack.Protected guard={step === "period-setup"} redirectTo={currentRoute}>
        <Stack.Screen name="period-setup" />
      </Stack.Protected>
      <Stack.Protected guard={step === "complete"} redirectTo={currentRoute}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={step !== "disclaimer"} redirectTo={currentRoute}>
        <Stack.Screen name="restore" options={{ headerShown: true }} />
      </Stack.Protected>
    </Stack>
  );
}
