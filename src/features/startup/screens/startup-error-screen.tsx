import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { getErrorMessage } from "@/lib/error-messages";

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="Couldn’t open your records"
        message={getErrorMessage(error, "Nothing has been deleted. Please try again.")}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
