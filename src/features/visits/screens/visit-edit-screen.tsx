import { useLocalSearchParams } from "expo-router";

import { ChoiceField } from "@/components/form/choice-field";
import { FieldPair } from "@/components/form/field-pair";
import { SuggestingTextField } from "@/components/form/suggesting-text-field";
import { TextField } from "@/components/form/text-field";
import { TimeField } from "@/components/form/time-field";
import { toOptions } from "@/components/ui/chip";
import { PhotoField } from "@/features/photos/components/photo-field";
import { RecordDateField } from "@/features/records/components/record-date-field";
import { RecordEditorFrame } from "@/features/records/components/record-editor-frame";
import { type EditorSession, RecordLoader } from "@/features/records/components/record-loader";
import { useRecordEditor } from "@/features/records/hooks/use-record-editor";
import { CONTACT_METHOD_LABELS } from "@/features/records/lib/care-labels";
import type { CalendarDate } from "@/lib/dates";
import { createDateSchema } from "@/lib/field-schemas";
import { useStoreQuery } from "@/services/store-queries";

import { VISIT_DEFINITION } from "../lib/visit-definition";
import type { VisitFormValues } from "../lib/visit-schema";
import { listLocations } from "../repositories/visit-list-repository";

/** The first day of the month that the `month` parameter names, for a visit that is entered late. */
function useMonthStartParam(): CalendarDate | undefined {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return createDateSchema().safeParse(`${month}-01`).data;
}

function VisitForm({ session }: { session: EditorSession<VisitFormValues> }) {
  const editor = useRecordEditor(session);
  const { control } = editor.form;
  const { data: locations = [] } = useStoreQuery(["locations"], listLocations);
  const monthStart = useMonthStartParam();

  return (
    <RecordEditorFrame editor={editor}>
      <ChoiceField
        control={control}
        name="contactMethod"
        label="Type of visit"
        options={toOptions(CONTACT_METHOD_LABELS)}
      />
      <FieldPair>
        <RecordDateField
          control={control}
          name="date"
          period={session.period}
          initialDate={monthStart}
        />
        <TimeField control={control} name="time" label="Time" />
      </FieldPair>
      <SuggestingTextField
        control={control}
        name="location"
        label="Location (optional)"
        suggestions={locations}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="How were they? What did you see, do or talk about?"
        multiline
      />
      <TextField
        control={control}
        name="durationMinutes"
        label="Length in minutes (optional)"
        keyboardType="number-pad"
        isLast
      />
      <PhotoField
        control={control}
        name="photos"
        label="Photos (optional)"
        deniedConsequence="photos can’t be added to this visit"
        onBeforePick={editor.writeDraft}
      />
    </RecordEditorFrame>
  );
}

export function VisitEditScreen() {
  // Today is not in that month, so the date starts empty.
  const prefilledValues = useMonthStartParam() ? { date: "" } : {};
  return (
    <RecordLoader
      definition={VISIT_DEFINITION}
      prefilledValues={prefilledValues}
      Form={VisitForm}
    />
  );
}
