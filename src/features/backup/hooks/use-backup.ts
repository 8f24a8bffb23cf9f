import { useEffect, useRef, useState } from "react";

import { useStoreMutation } from "@/services/store-queries";
import { useAppStateEffect } from "@/services/use-app-state-effect";

import { type Backup, createBackup, shareBackup } from "../repositories/backup-repository";
import { useProgress } from "./use-progress";

export function useBackup() {
  const [backup, setBackup] = useState<Backup | null>(null);
  const [progress, setProgress] = useProgress();
  const creation = useStoreMutation((store) => createBackup(store, setProgress), "backup_created");
  const sharing = useStoreMutation(shareBackup);
  // The share sheet cannot open from the background, and must not interrupt another screen.
  const hasUserLeftRef = useRef(false);

  useAppStateEffect(() => {
    hasUserLeftRef.current = true;
  });
  useEffect(
    () => () => {
      hasUserLeftRef.current = true;
    },
    [],
  );

  async function createAndShare() {
    hasUserLeftRef.current = false;
    setProgress(0);
    const outcome = await creation.run();
    if (!outcome.isSuccess) return;
    setBackup(outcome.result);
    if (!hasUserLeftRef.current) await sharing.run(outcome.result);
  }

  return { backup, progress, creation, sharing, createAndShare };
}
