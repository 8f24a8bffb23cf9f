import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { InfoRows } from "@/components/ui/info-rows";
import { Notice } from "@/components/ui/notice";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { formatDateRange } from "@/lib/dates";
import { getErrorMessage } from "@/lib/error-messages";

import { BankFileError, getRefusalMessage } from "../lib/bank-file-error";

function getFileErrorMessage(error: Error): string {
  return error instanceof BankFileError
    ? getRefusalMessage(error)
    : getErrorMessage(error, "That file couldn’t be opened. Download it again, or choose another.");
}

interface FileChooserProps {
  isBusy: boolean;
  error: Error | null;
  onChoose: () => void;
}

export function FileChooser({ isBusy, error, onChoose }: FileChooserProps) {
  const { period } = useSelectedPeriod();
  return (
    <Screen
      footer={
        <>
          {error && <Notice tone="error" message={getFileErrorMessage(error)} />}
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            isBusy={isBusy}
            onPress={onChoose}
          />
        </>
      }
    >
      <EmptyState
        icon="documents-outline"
        title="Find what is missing or mistyped"
        message="Wardbook checks each line of the bank’s file against your records."
      />
      <Card>
        <InfoRows
          rows={[
            {
              icon: "download-outline",
              title: "Download the transactions",
              detail: `On the bank’s website, choose ${formatDateRange(period)} and the format CSV, OFX or QFX (Quicken). A PDF won’t work.`,
            },
            {
              icon: "lock-closed-outline",
              title: "It stays private",
              detail:
                "The file is read on this phone, and Wardbook keeps no copy. Nothing changes unless you confirm it.",
            },
          ]}
        />
      </Card>
    </Screen>
  );
}
