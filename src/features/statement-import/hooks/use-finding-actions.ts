import { router } from "expo-router";

import { showToast } from "@/components/ui/toast";
import { useConfirmationSheet } from "@/components/ui/use-confirmation-sheet";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { formatDate } from "@/lib/dates";
import type { Transaction } from "@/lib/db/schema";
import { useStoreMutation } from "@/services/store-queries";

import type { BankRow } from "../lib/bank-statement";
import { getEntryPrefill } from "../lib/entry-prefill";
import type { Pair } from "../lib/matching/compare-statement";
import { correctEntryAmount, setDismissals } from "../repositories/comparison-repository";

export type FindingActions = ReturnType<typeof useFindingActions>;

export function useFindingActions(periodId: string) {
  const { confirm, confirmationSheet } = useConfirmationSheet();
  const formatCents = useAmountFormatter();
  const dismissal = useStoreMutation(setDismissals);
  const correction = useStoreMutation(correctEntryAmount);

  async function changeKeys(keys: string[], isStored: boolean, toastMessage: string) {
    correction.reset();
    const { isSuccess } = await dismissal.run({ periodId, keys, isStored });
    if (isSuccess) showToast(toastMessage);
  }

  async function confirmAndCorrect({ entry, row }: Pair) {
    const amountCents = Math.abs(row.amountCents);
    const isConfirmed = await confirm({
      title: `Change the amount to ${formatCents(amountCents)}?`,
      message: `Your entry for ${entry.party} on ${formatDate(entry.date)} says ${formatCents(entry.amountCents)}.`,
      confirmLabel: "Change amount",
    });
    if (!isConfirmed) return;
    dismissal.reset();
    const { isSuccess } = await correction.run({ id: entry.id, amountCents });
    if (isSuccess) showToast("Amount corrected");
  }

  return {
    confirmationSheet,
    error: dismissal.error ?? correction.error,
    storeKeys: (keys: string[], toastMessage: string) => void changeKeys(keys, true, toastMessage),
    deleteKeys: (keys: string[]) => void changeKeys(keys, false, "Undone"),
    correctAmount: (pair: Pair) => void confirmAndCorrect(pair),
    openEntry: ({ id }: Transaction) =>
      router.navigate({ pathname: "/edit/transaction", params: { id } }),
    addEntry: (row: BankRow) =>
      router.navigate({ pathname: "/edit/transaction", params: getEntryPrefill(row) }),
  };
}
