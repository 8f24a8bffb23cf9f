import { openStore } from "@/features/startup/lib/open-store";
import { addCalendarMonths, toCalendarDate } from "@/lib/dates";
import { CACHE_DIRECTORY, DOCUMENTS_DIRECTORY } from "@/services/file-store";
import type { Services } from "@/services/services";

import { applyLongestValues } from "../sample/apply-longest-values";
import { loadSampleRecords } from "../sample/load-sample-records";
import { drawSamplePhoto } from "./sample-photos";

const NO_RECORDS = {
  transactionCount: 0,
  visitCount: 0,
  decisionCount: 0,
  conditionCount: 0,
  visitPhotoCount: 0,
};
const YEAR_RECORDS = {
  transactionCount: 120,
  visitCount: 41,
  decisionCount: 5,
  conditionCount: 8,
  visitPhotoCount: 24,
};

const SAMPLE_COUNTS = {
  /** A fresh install. */
  none: null,
  /** A ward and a period without records. */
  empty: NO_RECORDS,
  year: YEAR_RECORDS,
  /** The year, with the longest names and the largest amounts. */
  longest: YEAR_RECORDS,
  large: {
    transactionCount: 6000,
    visitCount: 1000,
    decisionCount: 300,
    conditionCount: 400,
    visitPhotoCount: 0,
  },
};

export type SampleName = keyof typeof SAMPLE_COUNTS;

export function isSampleName(name: string | null): name is SampleName {
  return name !== null && name in SAMPLE_COUNTS;
}

/** Replaces all records with the sample. It must run before the app opens its database. */
export async function loadSample(services: Services, name: SampleName): Promise<void> {
  await services.files.remove(DOCUMENTS_DIRECTORY);
  await services.files.remove(CACHE_DIRECTORY);
  const counts = SAMPLE_COUNTS[name];
  if (!counts) return;

  const store = await openStore(services);
  const sharedPhoto =
    name === "large" ? await drawSamplePhoto({ ownerType: "visit", date: "2026-01-01" }) : null;
  await loadSampleRecords(store, {
    ...counts,
    seed: 1,
    // The latest year that has reached December.
    year: Number(addCalendarMonths(toCalendarDate(services.clock.now()), -11).slice(0, 4)),
    createJpeg: async (subject) => sharedPhoto ?? drawSamplePhoto(subject),
  });
  if (name === "longest") await applyLongestValues(store);
  await store.database.close();
}
