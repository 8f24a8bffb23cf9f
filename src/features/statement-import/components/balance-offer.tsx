import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { useConfirmationSheet } from "@/components/ui/use-confirmation-sheet";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { getStatement } from "@/features/reconciliation/repositories/statement-repository";
import { formatDate } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { formatAmountInput, parseAmountCents } from "@/lib/money";
import { useStoreMutation, useStoreQuery } from "@/services/store-queries";

import { maskAccountNumber } from "../lib/bank-text";
import { findClosingBalanceCents } from "../lib/closing-balance";
import type { StatementReading } from "../lib/statement-reading";
import { type FileBalance, applyFileBalance } from "../repositories/comparison-repository";

/** Renders nothing unless the file establishes the account's balance on the period's last day. */
export function BalanceOffer({ reading, period }: { reading: StatementReading; period: Period }) {
  const { confirm, confirmationSheet } = useConfirmationSheet();
  const formatCents = useAmountFormatter();
  const application = useStoreMutation(applyFileBalance);
  const { data: stored } = useStoreQuery(["comparison-statement", period.id], (store) =>
    getStatement(store, period.id),
  );
  const balanceCents = findClosingBalanceCents(reading.statement, period.endDate);
  if (balanceCents === null || !stored) return null;

  const amountText = formatCents(balanceCents);
  const fileAccountName = maskAccountNumber(reading.accountNames[reading.accountIndex] ?? "");
  const newAccountName = fileAccountName || `Account ${stored.accounts.length + 1}`;

  function describeReplacement(balance: string): string {
    const replacedCents = parseAmountCents(balance);
    return replacedCents === null ? "" : `, in place of ${formatCents(replacedCents)}`;
  }

  const createAction = (label: string, message: string, account: FileBalance["account"]) => {
    async function confirmAndApply(cents: number) {
      const confirmation = { title: `Use ${amountText}?`, message, confirmLabel: "Use balance" };
      if (!(await confirm(confirmation))) return;
      const { isSuccess } = await application.run({ period, balanceCents: cents, account });
      if (isSuccess) showToast("Statement balance saved");
    }
    return { label, onPress: () => void confirmAndApply(balanceCents) };
  };

  const hasSeveralAccounts = stored.accounts.length > 0 || reading.accountNames.length > 1;
  const actions = hasSeveralAccounts
    ? [
        ...stored.accounts.map(({ name, balance }, index) =>
          createAction(
            `Use for ${name}`,
            `It becomes the closing balance of ${name}${describeReplacement(balance)}. The other accounts keep theirs.`,
            { index },
          ),
        ),
        createAction(
          "List as a new account",
          `It is listed as ${newAccountName}. The statement balance is then worked out from the listed accounts, so list each of the ward’s accounts.`,
          { name: newAccountName },
        ),
      ]
    : [
        createAction(
          "Use as the statement balance",
          `It becomes the statement balance${describeReplacement(stored.balance)}. If the ward has other accounts, list each one in Reconcile instead.`,
          null,
        ),
      ];
  const isApplied = [stored, ...stored.accounts].some(
    ({ balance }) => balance === formatAmountInput(balanceCents),
  );
  const accountText = fileAccountName && ` in ${fileAccountName}`;

  return (
    <>
      <Notice
        tone={isApplied ? "success" : "info"}
        message={`The bank shows ${amountText}${accountText} on ${formatDate(period.endDate)}, the period’s last day.${isApplied ? " Reconcile has this balance." : ""}`}
        actions={period.status === "closed" || (isApplied && !hasSeveralAccounts) ? [] : actions}
      />
      <ErrorNotice error={application.error} />
      {confirmationSheet}
    </>
  );
}
