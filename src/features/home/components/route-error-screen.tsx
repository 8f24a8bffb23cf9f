import { use, useEffect, useState } from "react";

import { type ErrorBoundaryProps, router } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { BackupFlow } from "@/features/backup/components/backup-flow";
import { StoreContext } from "@/services/services-context";

interface RouteErrorScreenProps extends ErrorBoundaryProps {
  hasTabBar?: boolean;
}

/** Renders the backup flow itself, because the error can have unmounted every navigator. */
export function RouteErrorScreen({ error, retry, hasTabBar = false }: RouteErrorScreenProps) {
  // Null in the root route's boundary, which renders outside StoreGate and the app lock.
  const store = use(StoreContext);
  const analytics = store?.analytics;
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  useEffect(() => {
    void analytics?.track("screen_crashed", 1);
  }, [analytics, error]);

  function openHome() {
    router.replace("/");
    void retry();
  }

  if (isBackupOpen) {
    return <BackupFlow hasTabBar={hasTabBar} onBack={() => setIsBackupOpen(false)} />;
  }
  return (
    <Screen
      hasHeader={false}
      hasTabBar={hasTabBar}
      footer={
        <>
          <Button label="Try again" onPress={() => void retry()} />
          {store && (
            <Button
              label="Make a backup"
              variant="secondary"
              onPress={() => setIsBackupOpen(true)}
            />
          )}
          {hasTabBar ? (
            <Button
              label="See periods"
              variant="plain"
              onPress={() => router.navigate("/periods")}
            />
          ) : (
            <Button label="Go to Home" variant="plain" onPress={openHome} />
          )}
        </>
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still on this phone."
      />
    </Screen>
  );
}

/** Replaces one tab's content, so the tab bar still opens the other tabs. */
export function TabErrorScreen(props: ErrorBoundaryProps) {
  return <RouteErrorScreen {...props} hasTabBar />;
}
