import { formatDateRange } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { type Currency, formatAmount } from "@/lib/money";
import type { Confirmation } from "@/services/dialogs";

export function createCloseConfirmation(
  period: Period,
  differenceCents: number | null,
  currency: Currency,
): Confirmation {
  const lockMessage = `Closing locks the records for ${formatDateRange(period)}. You can reopen the period later.`;
  if (differenceCents === 0) {
    return { title: "Close this period?", message: lockMessage, confirmLabel: "Close period" };
  }
  const reason =
    differenceCents === null
      ? "No statement balance has been entered"
      : "Your records and the statement don’t agree";
  return {
    title: "Close without reconciling?",
    privateDetail:
      differenceCents === null
        ? undefined
        : `The difference is ${formatAmount(differenceCents, currency)}.`,
    message: `${reason}, so the worksheet will be marked unreconciled. ${lockMessage}`,
    confirmLabel: "Close anyway",
  };
}

export function createNextPeriodOffer(
  nextPeriod: Period | null,
  endingBalanceCents: number,
  currency: Currency,
): Confirmation {
  const offer = nextPeriod
    ? {
        message: `Switch to the next period, ${formatDateRange(nextPeriod)}?`,
        confirmLabel: "Switch period",
      }
    : {
        privateDetail: `It ended with ${formatAmount(endingBalanceCents, currency)}.`,
        message: "Start the next period with the ending balance carried over?",
        confirmLabel: "Start next period",
      };
  return { title: "Period closed", cancelLabel: "Not now", ...offer };
}
