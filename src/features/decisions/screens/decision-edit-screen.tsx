import { useLocalSearchParams } from "expo-router";

import { ChoiceField } from "@/components/form/choice-field";
import { TextField } from "@/components/form/text-field";
import { toOptions } from "@/components/ui/chip";
import { RecordDateField } from "@/features/records/components/record-date-field";
import { RecordEditorFrame } from "@/features/records/components/record-editor-frame";
import { type EditorSession, RecordLoader } from "@/features/records/components/record-loader";
import { useRecordEditor } from "@/features/records/hooks/use-record-editor";
import { DECISION_CATEGORY_LABELS } from "@/features/records/lib/care-labels";

import { DECISION_DEFINITION } from "../lib/decision-definition";
import type { DecisionFormValues } from "../lib/decision-schema";

function DecisionForm({ session }: { session: EditorSession<DecisionFormValues> }) {
  const editor = useRecordEditor(session);
  const { control } = editor.form;

  return (
    <RecordEditorFrame editor={editor}>
      <RecordDateField control={control} name="date" period={session.period} />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={toOptions(DECISION_CATEGORY_LABELS)}
      />
      <TextField control={control} name="summary" label="Summary" placeholder="What you decided" />
      <TextField
        control={control}
        name="rationale"
        label="Rationale"
        placeholder="Why you decided this, and what your ward wanted"
        multiline
      />
      <TextField
        control={control}
        name="consulted"
        label="Others consulted (optional)"
        placeholder="A doctor, a relative, an attorney"
        isLast
      />
    </RecordEditorFrame>
  );
}

export function DecisionEditScreen() {
  const { category = "" } = useLocalSearchParams<{ category?: string }>();
  return (
    <RecordLoader
      definition={DECISION_DEFINITION}
      prefilledValues={{ category }}
      Form={DecisionForm}
    />
  );
}
