import { useState } from "react";

import { useMutation } from "@tanstack/react-query";
import { Stack } from "expo-router";

import { useStore } from "@/services/services-context";

import { ComparisonResults } from "../components/comparison-results";
import { FileChooser } from "../components/file-chooser";
import { FilePreview } from "../components/file-preview";
import { readStatement } from "../lib/bank-file";
import { mergeAnswers } from "../lib/mapping-settings";
import type { Answers } from "../lib/statement-reading";
import { type PickedBankFile, pickBankFile } from "../repositories/bank-file-repository";

function FileComparison({ picked, onDiscard }: { picked: PickedBankFile; onDiscard: () => void }) {
  const { analytics } = useStore();
  const [answers, setAnswers] = useState<Answers>({});
  const [isComparing, setIsComparing] = useState(false);
  const reading = readStatement(picked.file, answers);

  function startComparison() {
    setIsComparing(true);
    void analytics.track("bank_file_compared", 1);
  }

  return isComparing ? (
    <ComparisonResults reading={reading} onShowPreview={() => setIsComparing(false)} />
  ) : (
    <FilePreview
      fileName={picked.name}
      reading={reading}
      answers={answers}
      onAnswer={(change) => setAnswers(mergeAnswers(answers, change))}
      onCompare={startComparison}
      onDiscard={onDiscard}
    />
  );
}

export function CompareScreen() {
  const store = useStore();
  // With gcTime 0, the file's contents leave memory with this screen.
  const picking = useMutation({ mutationFn: () => pickBankFile(store), gcTime: 0 });

  return (
    <>
      <Stack.Screen options={{ title: "Compare with a bank file" }} />
      {picking.data ? (
        <FileComparison picked={picking.data} onDiscard={picking.reset} />
      ) : (
        <FileChooser
          isBusy={picking.isPending}
          error={picking.error}
          onChoose={() => picking.mutate()}
        />
      )}
    </>
  );
}
