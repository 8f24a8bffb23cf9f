import { useState } from "react";
import { Keyboard } from "react-native";

import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "expo-router";
import { useForm, useWatch } from "react-hook-form";

import { useServices } from "@/services/services-context";
import { useStoreMutation } from "@/services/store-queries";
import { useAppStateEffect } from "@/services/use-app-state-effect";

import { type TypedStatementValues, createStatementSchema } from "../lib/statement-schema";
import type { ReconciliationData } from "../repositories/reconciliation-repository";
import { saveStatement } from "../repositories/statement-repository";

/**
 * The statement balance and date. They have no Save button: they are saved before each action,
 * on leaving the screen and on leaving the app. Saving each keystroke would store partial amounts.
 */
export function useStatementForm({ summary, statement }: ReconciliationData) {
  const { period } = summary;
  const { dialogs } = useServices();
  const [isLeaving, setIsLeaving] = useState(false);
  const schema = createStatementSchema(period).pick({ balance: true, date: true });
  const form = useForm<TypedStatementValues>({
    mode: "onChange",
    // The form resets whenever these change, as when the bank file comparison stores a balance.
    values: { balance: statement.balance, date: statement.date },
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
  const [balanceText, dateText] = useWatch({ control: form.control, name: ["balance", "date"] });
  const saving = useStoreMutation((store, values: TypedStatementValues) =>
    saveStatement(store, period.id, values),
  );

  const balance = schema.shape.balance.safeParse(balanceText);
  const hasChanges = balance.data !== period.statementBalanceCents || dateText !== statement.date;

  /** Resolves with false when a field is invalid or the write fails. */
  async function saveChanges(): Promise<boolean> {
    if (!hasChanges) return true;
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return false;
    return (await saving.run(form.getValues())).isSuccess;
  }

  async function saveAndLeave(repeatNavigation: () => void) {
    const canLeave =
      (await saveChanges()) ||
      (await dialogs.confirm({
        title: "Leave without saving?",
        message: "The statement balance and date you entered couldn’t be saved.",
        confirmLabel: "Leave",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (!canLeave) return;
    setIsLeaving(true);
    repeatNavigation();
  }

  usePreventRemove(hasChanges && !isLeaving, ({ repeat }) => void saveAndLeave(repeat));

  useAppStateEffect(() => void saveChanges());

  return {
    control: form.control,
    /** Null while the typed balance is empty or invalid. */
    balanceCents:
      statement.accounts.length > 0 ? summary.statementBalanceCents : (balance.data ?? null),
    date: dateText || null,
    saveError: saving.error,
    /** Calls `action` once the fields are stored. */
    runAfterSave(action: () => unknown) {
      Keyboard.dismiss();
      void saveChanges().then((isSaved) => isSaved && action());
    },
  };
}
