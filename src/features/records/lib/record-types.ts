import type { ZodType } from "zod";

import type { CalendarDate } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import type { AnalyticsEventName } from "@/services/analytics";
import type { Store } from "@/services/store";

/** A stored record, as the values of its form. */
export interface StoredRecord<Values> {
  periodId: string;
  values: Values;
}

/** The caller generates `id`, so saving the same input twice stores one record. */
export interface RecordInput<Values> extends StoredRecord<Values> {
  id: string;
}

/** What the shared editor frame needs to know about one type of record. */
export interface RecordDefinition<Values> {
  /** The editor's route, through which a draft is reopened. */
  pathname: string;
  savedEventName: AnalyticsEventName;
  /** The lowercase noun in titles and buttons: "visit". */
  getNoun: (values: Values) => string;
  createSchema: (period: Period) => ZodType<unknown, Values>;
  /** `date` is today when today is inside the period, and empty otherwise. */
  createValues: (date: CalendarDate, now: Date) => Values;
  getRecord: (store: Store, id: string) => Promise<StoredRecord<Values> | null>;
  saveRecord: (store: Store, input: RecordInput<Values>) => Promise<void>;
  deleteRecord: (store: Store, id: string) => Promise<void>;
}
