import { useState } from "react";

import type { ProgressListener } from "../repositories/backup-archive";

/** Rounds to whole percents, so that thousands of files cause at most 100 renders. */
export function useProgress(): [number, ProgressListener] {
  const [fraction, setFraction] = useState(0);
  return [fraction, (nextFraction) => setFraction(Math.floor(nextFraction * 100) / 100)];
}
