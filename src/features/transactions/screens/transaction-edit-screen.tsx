import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";

import { FieldPair } from "@/components/form/field-pair";
import { TextField } from "@/components/form/text-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { PhotoField } from "@/features/photos/components/photo-field";
import { RecordDateField } from "@/features/records/components/record-date-field";
import { RecordEditorFrame } from "@/features/records/components/record-editor-frame";
import { type EditorSession, RecordLoader } from "@/features/records/components/record-loader";
import { useRecordEditor } from "@/features/records/hooks/use-record-editor";

import { AmountField } from "../components/amount-field";
import { CategoryField } from "../components/category-field";
import { PartyField } from "../components/party-field";
import { RepeatActions } from "../components/repeat-actions";
import { TypeField } from "../components/type-field";
import { parsePrefillParams } from "../lib/prefill-params";
import { TRANSACTION_DEFINITION } from "../lib/transaction-definition";
import type { TransactionFormValues } from "../lib/transaction-schema";

const VOUCHER_HINT =
  "A photo of the bill or proof of payment. No bill? Photograph the check, the statement line or a signed note.";

function TransactionForm({ session }: { session: EditorSession<TransactionFormValues> }) {
  const editor = useRecordEditor(session);
  const { form } = editor;
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const hasPhotos = useWatch({ control, name: "photos" }).length > 0;

  function saveAndAddAnother() {
    editor.save(({ party, date }) =>
      session.startNewRecord({
        periodId: session.periodId,
        prefilledValues: { type, date },
        notice: { tone: "success", message: `Saved: ${party.trim()}. Here is a new form.` },
      }),
    );
  }

  return (
    <RecordEditorFrame editor={editor}>
      {!session.isNew && !editor.isReadOnly && <RepeatActions editor={editor} />}
      <TypeField form={form} />
      <AmountField control={control} />
      <PartyField form={form} type={type} />
      <FieldPair>
        <RecordDateField control={control} name="date" period={session.period} />
        <CategoryField control={control} type={type} />
      </FieldPair>
      {type === "disbursement" && (
        <PhotoField
          control={control}
          name="photos"
          label="Voucher photo"
          hint={hasPhotos ? "For a long bill, add a photo of each page." : VOUCHER_HINT}
          deniedConsequence="this disbursement can’t be saved without its voucher photo"
          onBeforePick={editor.writeDraft}
        />
      )}
      <TextField control={control} name="description" label="What it was for (optional)" />
      <TextField
        control={control}
        name="reference"
        label="Check or reference no. (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        isLast
      />
      {session.isNew && !editor.isReadOnly && (
        <>
          <Button
            label="Save and add another"
            variant="secondary"
            isDisabled={editor.isBusy}
            onPress={saveAndAddAnother}
          />
          <AppText variant="secondary" color="textMuted">
            A refund is a receipt. Money moved between the ward’s own accounts is neither a receipt
            nor a disbursement, so leave it out.
          </AppText>
        </>
      )}
    </RecordEditorFrame>
  );
}

export function TransactionEditScreen() {
  const prefilledValues = parsePrefillParams(useLocalSearchParams());
  return (
    <RecordLoader
      definition={TRANSACTION_DEFINITION}
      prefilledValues={prefilledValues}
      Form={TransactionForm}
    />
  );
}
