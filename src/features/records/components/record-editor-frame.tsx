import type { ReactNode } from "react";

import { Stack } from "expo-router";
import type { FieldValues } from "react-hook-form";

import { FormScreen } from "@/components/form/form-screen";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ClosedPeriodNotice } from "@/features/periods/components/closed-period-notice";
import { hasPeriodEnded } from "@/features/periods/lib/period-status";
import { formatDate } from "@/lib/dates";
import { capitalize } from "@/lib/text";
import { useToday } from "@/services/use-today";

import type { RecordEditor } from "../hooks/use-record-editor";

interface RecordEditorFrameProps<Values extends FieldValues> {
  editor: RecordEditor<Values>;
  children: ReactNode;
}

export function RecordEditorFrame<Values extends FieldValues>({
  editor,
  children,
}: RecordEditorFrameProps<Values>) {
  const { session, noun, isReadOnly, isBusy } = editor;
  const hasEnded = hasPeriodEnded(session.period, useToday());

  return (
    <FormScreen
      isReadOnly={isReadOnly}
      error={editor.error}
      footer={
        !isReadOnly && <Button label={`Save ${noun}`} isBusy={isBusy} onPress={editor.save} />
      }
    >
      <Stack.Screen options={{ title: session.isNew ? `New ${noun}` : capitalize(noun) }} />
      {isReadOnly && <ClosedPeriodNotice periodId={session.period.id} />}
      {isReadOnly && editor.hasChanges && (
        <Notice
          tone="warning"
          message="This form shows changes that were never saved. Reopen the period to save them, or close the form to discard them."
        />
      )}
      {!isReadOnly && session.notice !== undefined && <Notice isAnnounced {...session.notice} />}
      {hasEnded && session.isNew && !isReadOnly && !session.notice && (
        <Notice
          icon="calendar"
          message={`This period ended on ${formatDate(session.period.endDate)}. For a later date, go back and use the next period.`}
        />
      )}
      {children}
      {!session.isNew && !isReadOnly && (
        <Button
          label={`Delete ${noun}`}
          icon="trash-outline"
          variant="destructive"
          isDisabled={isBusy}
          onPress={() => void editor.confirmAndDelete()}
        />
      )}
    </FormScreen>
  );
}
