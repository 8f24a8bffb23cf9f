import { useLocalSearchParams } from "expo-router";

import { ChoiceField } from "@/components/form/choice-field";
import { TextField } from "@/components/form/text-field";
import { toOptions } from "@/components/ui/chip";
import { RecordDateField } from "@/features/records/components/record-date-field";
import { RecordEditorFrame } from "@/features/records/components/record-editor-frame";
import { type EditorSession, RecordLoader } from "@/features/records/components/record-loader";
import { useRecordEditor } from "@/features/records/hooks/use-record-editor";
import { CONDITION_AREA_LABELS, CONDITION_STATUS_LABELS } from "@/features/records/lib/care-labels";

import { CONDITION_DEFINITION } from "../lib/condition-definition";
import type { ConditionFormValues } from "../lib/condition-schema";

function ConditionForm({ session }: { session: EditorSession<ConditionFormValues> }) {
  const editor = useRecordEditor(session);
  const { control } = editor.form;

  return (
    <RecordEditorFrame editor={editor}>
      <RecordDateField control={control} name="date" period={session.period} />
      <ChoiceField
        control={control}
        name="area"
        label="Area"
        options={toOptions(CONDITION_AREA_LABELS)}
      />
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        options={toOptions(CONDITION_STATUS_LABELS)}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What you noticed, or what a doctor or caregiver told you"
        multiline
      />
    </RecordEditorFrame>
  );
}

export function ConditionEditScreen() {
  const { area = "" } = useLocalSearchParams<{ area?: string }>();
  return (
    <RecordLoader
      definition={CONDITION_DEFINITION}
      prefilledValues={{ area }}
      Form={ConditionForm}
    />
  );
}
