import { Stack, useCanGoBack } from "expo-router";

import { MODAL_OPTIONS } from "@/components/navigation/stack-options";
import { useWard } from "@/features/ward/hooks/use-ward";
import { useStore } from "@/services/services-context";

import { RestoreFlow } from "../components/restore-flow";

export function RestoreScreen() {
  const store = useStore();
  const ward = useWard();
  // A link that starts the app leaves no history, so the header has no back button.
  const headerLeft = useCanGoBack() ? undefined : MODAL_OPTIONS.headerLeft;

  return (
    <>
      <Stack.Screen options={{ title: "Restore", headerLeft }} />
      <RestoreFlow currentStore={store} currentWardName={ward?.name} />
    </>
  );
}
