import { getDraft } from "@/features/drafts/repositories/draft-repository";
import { isDateInRange, toCalendarDate } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { RecordNotFoundError } from "@/lib/errors";
import type { Store } from "@/services/store";
import type { Tone } from "@/styles/themes";

import type { RecordDefinition } from "./record-types";

export interface EditorNotice {
  tone: Tone;
  message: string;
}

export interface NewRecord<Values> {
  periodId: string;
  prefilledValues: Partial<Values>;
  notice?: EditorNotice;
}

/** An existing record or draft, or a new record with optional pre-filled values. */
export type EditorTarget<Values> =
  { isExisting: true; id: string } | ({ isExisting: false; id: string } & NewRecord<Values>);

export interface EditorState<Values> {
  id: string;
  periodId: string;
  isNew: boolean;
  savedValues: Values;
  /** `savedValues`, overlaid with the draft when there is one. */
  initialValues: Values;
  notice: EditorNotice | undefined;
}

export async function loadEditorState<Values>(
  store: Store,
  definition: RecordDefinition<Values>,
  target: EditorTarget<Values>,
  selectedPeriod: Period,
): Promise<EditorState<Values>> {
  const { id } = target;
  const now = store.clock.now();
  const today = toCalendarDate(now);
  const blankValues = definition.createValues(
    isDateInRange(today, selectedPeriod) ? today : "",
    now,
  );

  if (!target.isExisting) {
    const values = { ...blankValues, ...target.prefilledValues };
    const { periodId, notice } = target;
    return { id, periodId, isNew: true, savedValues: values, initialValues: values, notice };
  }

  const record = await definition.getRecord(store, id);
  const draft = await getDraft(store, id);
  const periodId = record?.periodId ?? draft?.periodId;
  if (!periodId) throw new RecordNotFoundError("drafts", id);

  const savedValues = record?.values ?? blankValues;
  return {
    id,
    periodId,
    isNew: record === null,
    savedValues,
    initialValues: { ...savedValues, ...draft?.formValues },
    notice: draft && { tone: "info", message: "Your unsaved changes are back. Save to keep them." },
  };
}
