import { Platform } from "react-native";

import { Stack } from "expo-router";

import { MODAL_OPTIONS, STACK_OPTIONS } from "@/components/navigation/stack-options";
import { ModalToast } from "@/components/ui/toast";
import { ReminderEffects } from "@/features/periods/components/reminder-effects";
import { useOptionalSelectedPeriod } from "@/features/periods/hooks/use-selected-period";

function isModalRoute({ name }: { name: string }): boolean {
  return name.startsWith("edit/");
}

export function MainStack() {
  // After the only period is deleted, this stack stays mounted during its exit transition.
  if (!useOptionalSelectedPeriod()) return null;

  return (
    <>
      <ReminderEffects />
      <Stack
        screenOptions={({ route }) => (isModalRoute(route) ? MODAL_OPTIONS : STACK_OPTIONS)}
        screenLayout={({ route, children }) => (
          <>
            {children}
            {Platform.OS === "ios" && isModalRoute(route) && <ModalToast />}
          </>
        )}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Home" }} />
      </Stack>
    </>
  );
}
