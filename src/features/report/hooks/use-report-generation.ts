import { useEffect, useRef, useState } from "react";

import { useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";

import { showToast } from "@/components/ui/toast";
import { useStore } from "@/services/services-context";
import { useAppStateEffect } from "@/services/use-app-state-effect";

import { GenerationCancelledError } from "../lib/cancellation";
import { type GeneratedReport, type PhotoProgress, generateReport } from "../lib/generate-report";
import { offerReconciliation } from "../lib/offer-reconciliation";
import type { WorksheetSections } from "../lib/worksheet";

export type GenerationState =
  | { status: "idle" }
  | { status: "running"; progress: PhotoProgress | null }
  | { status: "failed"; error: unknown }
  | { status: "finished"; report: GeneratedReport };

const IDLE_STATE: GenerationState = { status: "idle" };

/**
 * Runs one generation at a time. It is not a mutation, because the record editors disable Save
 * while any mutation is pending, and a PDF with photos can take minutes.
 */
export function useReportGeneration(periodId: string, sharePdf: (path: string) => void) {
  const store = useStore();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const [state, setState] = useState(IDLE_STATE);
  const [startedPeriodId, setStartedPeriodId] = useState(periodId);
  const controllerRef = useRef<AbortController | null>(null);
  const hasLeftAppRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);
  useAppStateEffect(() => {
    hasLeftAppRef.current = true;
  });

  async function runGeneration(sections: WorksheetSections, signal: AbortSignal) {
    if (await offerReconciliation(store, periodId)) await queryClient.invalidateQueries();
    hasLeftAppRef.current = false;
    setState({ status: "running", progress: null });
    const report = await generateReport(store, {
      periodId,
      sections,
      signal,
      onProgress: (progress) => setState({ status: "running", progress }),
    });
    void store.analytics.track("pdf_generated", 1);
    setState({ status: "finished", report });

    // The share sheet must not open in the background, or over another screen or the app lock.
    const [firstPath] = report.paths;
    if (firstPath && navigation.isFocused() && !hasLeftAppRef.current) sharePdf(firstPath);
    else showToast("Your PDF is ready on the Report tab");
  }

  function start(sections: WorksheetSections) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setStartedPeriodId(periodId);
    void runGeneration(sections, controllerRef.current.signal)
      .catch((error: unknown) => {
        const isCancelled = error instanceof GenerationCancelledError;
        setState(isCancelled ? IDLE_STATE : { status: "failed", error });
      })
      .finally(() => {
        controllerRef.current = null;
        void queryClient.invalidateQueries();
      });
  }

  // The outcome of a generation is shown only under its own period.
  const isVisible = state.status === "running" || startedPeriodId === periodId;
  return {
    state: isVisible ? state : IDLE_STATE,
    start,
    cancel: () => controllerRef.current?.abort(),
    dismiss: () => setState(IDLE_STATE),
  };
}
