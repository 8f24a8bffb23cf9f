import { Stack } from "expo-router";

import { useWard } from "@/features/ward/hooks/use-ward";
import { useStore } from "@/services/services-context";

import { RestoreFlow } from "../components/restore-flow";

export function RestoreScreen() {
  const store = useStore();
  const ward = useWard();

  return (
    <>
      <Stack.Screen options={{ title: "Restore" }} />
      <RestoreFlow currentStore={store} currentWardName={ward?.name} />
    </>
  );
}
