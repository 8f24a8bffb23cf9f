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
      : `The difference is ${formatAmount(differenceCents, currency)}`;
  return {
    title: "Close without reconciling?",
    message: `${reason}, so the worksheet will be marked unreconciled. ${lockMessage}`,
    confirmLabel: "Close anyway",
  };
}

/** Contains no amount, because it is shown as a system alert. */
export function createNextPeriodOffer(nextPeriod: Period | null): Confirmation {
  const offer = nextPeriod
    ? {
        message: `Switch to the next period, ${formatDateRange(nextPeriod)}?`,
        confirmLabel: "Switch period",
      }
    : {
        message: "Start the next period with the ending balance carried over?",
        confirmLabel: "Start next period",
      };
  return { title: "Period closed", cancelLabel: "Not now", ...offer };
}
