import { Stack } from "expo-router";

import { MODAL_OPTIONS, STACK_OPTIONS } from "@/components/navigation/stack-options";
import { ReminderEffects } from "@/features/periods/components/reminder-effects";
import { useOptionalSelectedPeriod } from "@/features/periods/hooks/use-selected-period";

export function MainStack() {
  // After the only period is deleted, this stack stays mounted during its exit transition.
  if (!useOptionalSelectedPeriod()) return null;

  return (
    <>
      <ReminderEffects />
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith("edit/") ? MODAL_OPTIONS : STACK_OPTIONS
        }
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Home" }} />
      </Stack>
    </>
  );
}
