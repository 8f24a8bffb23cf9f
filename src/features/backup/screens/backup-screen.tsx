import { Stack } from "expo-router";

import { BackupFlow } from "../components/backup-flow";

export function BackupScreen() {
  return (
    <>
      <Stack.Screen options={{ title: "Back up" }} />
      <BackupFlow />
    </>
  );
}
