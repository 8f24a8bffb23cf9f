import { use, useEffect } from "react";

import { type ErrorBoundaryProps, router } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StoreContext } from "@/services/services-context";

export function RouteErrorScreen({ error, retry }: ErrorBoundaryProps) {
  // Undefined in the root route's boundary, which renders outside StoreGate.
  const analytics = use(StoreContext)?.analytics;
  useEffect(() => {
    void analytics?.track("screen_crashed", 1);
  }, [analytics, error]);

  function openHome() {
    router.replace("/");
    void retry();
  }

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <Button label="Try again" onPress={() => void retry()} />
          <Button label="Go to Home" variant="secondary" onPress={openHome} />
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
