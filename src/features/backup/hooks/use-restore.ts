import { useEffect, useEffectEvent, useRef, useState } from "react";

import { showToast } from "@/components/ui/toast";
import { useServices } from "@/services/services-context";
import type { Store } from "@/services/store";

import { MAX_BACKUP_BYTE_COUNT } from "../lib/backup-format";
import {
  type StagedRestore,
  commitRestore,
  discardRestore,
  stageRestore,
} from "../repositories/restore-repository";
import { useProgress } from "./use-progress";
import { useReopenStore } from "./use-reopen-store";

type RestoreState =
  | { status: "idle" | "picking" | "checking" }
  | { status: "failed"; error: unknown }
  | { status: "staged" | "committing"; staged: StagedRestore };

/** Uses no query client, because the start-up retry screen has none. */
export function useRestore(currentStore: Store | null) {
  const services = useServices();
  const reopenStore = useReopenStore();
  const [state, setState] = useState<RestoreState>({ status: "idle" });
  const [progress, setProgress] = useProgress();
  // Taken exactly once, by a commit or a discard: a deletion must never run during the commit.
  const stagingRef = useRef<Promise<StagedRestore | null>>(null);

  /** Waits for a staging that is still in progress. One that failed has already been deleted. */
  function discardStaging() {
    stagingRef.current?.then(
      (staged) => staged && discardRestore(services, staged),
      () => undefined,
    );
    stagingRef.current = null;
  }

  const handleUnmount = useEffectEvent(discardStaging);
  useEffect(() => () => handleUnmount(), []);

  async function pickAndStage(): Promise<StagedRestore | null> {
    const document = await services.documentPicker.pick(MAX_BACKUP_BYTE_COUNT);
    if (!document) return null;
    setProgress(0);
    setState({ status: "checking" });
    return stageRestore(services, document, setProgress);
  }

  function chooseFile() {
    discardStaging();
    setState({ status: "picking" });
    stagingRef.current = pickAndStage();
    stagingRef.current.then(
      (staged) => setState(staged ? { status: "staged", staged } : { status: "idle" }),
      (error) => setState({ status: "failed", error }),
    );
  }

  function commit(staged: StagedRestore) {
    if (!stagingRef.current) return;
    stagingRef.current = null;
    setState({ status: "committing", staged });
    commitRestore(services, staged, currentStore).then(
      () => {
        reopenStore();
        showToast("Records restored");
      },
      (error) => setState({ status: "failed", error }),
    );
  }

  return { state, progress, chooseFile, commit };
}
