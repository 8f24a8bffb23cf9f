import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { getErrorMessage } from "@/lib/error-messages";
import { formatCount } from "@/lib/text";

import type { GenerationState } from "../hooks/use-report-generation";
import type { GeneratedReport, PhotoProgress } from "../lib/generate-report";

const FAILURE_MESSAGE = "Couldn't create the PDF. Try without photos.";
/** The part of the progress bar that stands for printing the text pages. */
const PRINT_FRACTION = 0.2;

interface GenerationFooterProps {
  state: GenerationState;
  onStart: () => void;
  onCancel: () => void;
  onDismiss: () => void;
}

function describeProgress(progress: PhotoProgress | null): { text: string; fraction: number } {
  if (!progress) return { text: "Laying out the pages…", fraction: PRINT_FRACTION / 2 };
  const { addedCount, totalCount } = progress;
  if (addedCount === totalCount) return { text: "Finishing the PDF…", fraction: 1 };
  return {
    text: `Adding photo ${addedCount + 1} of ${totalCount}…`,
    fraction: PRINT_FRACTION + ((1 - PRINT_FRACTION) * addedCount) / totalCount,
  };
}

/** Empty when there is nothing to point out. */
function describeResult({ paths, missingPhotoCount }: GeneratedReport): string {
  const sentences = [
    paths.length > 1 && `This PDF has ${paths.length} volumes. Share each one under Latest PDF.`,
    missingPhotoCount > 0 &&
      `${formatCount(missingPhotoCount, "photo")} couldn’t be found. The PDF has a note instead.`,
  ];
  return sentences.filter(Boolean).join("\n");
}

export function GenerationFooter({ state, onStart, onCancel, onDismiss }: GenerationFooterProps) {
  useAnnouncement(state.status === "running" ? "Creating the PDF" : undefined);

  if (state.status === "running") {
    const { text, fraction } = describeProgress(state.progress);
    return (
      <>
        <View style={styles.status}>
          <Spinner />
          <AppText variant="bodyMedium" isNumeric style={styles.statusText}>
            {text}
          </AppText>
          <Button label="Cancel" variant="secondary" size="compact" onPress={onCancel} />
        </View>
        <ProgressBar label="Creating the PDF" fraction={fraction} />
      </>
    );
  }

  const resultMessage = state.status === "finished" ? describeResult(state.report) : "";
  return (
    <>
      {state.status === "failed" && (
        <Notice tone="error" message={getErrorMessage(state.error, FAILURE_MESSAGE)} />
      )}
      {resultMessage !== "" && (
        <Notice
          tone="warning"
          isAnnounced
          message={resultMessage}
          actions={[{ label: "Dismiss", onPress: onDismiss }]}
        />
      )}
      <Button label="Generate PDF" icon="share-outline" onPress={onStart} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
  statusText: { flex: 1 },
}));
