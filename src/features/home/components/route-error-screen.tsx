import { type ErrorBoundaryProps } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function RouteErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
