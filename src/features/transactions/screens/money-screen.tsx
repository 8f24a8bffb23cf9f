import { router } from "expo-router";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { useSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { RecordList } from "@/features/records/components/record-list";
import { formatMonth, toCalendarMonth } from "@/lib/dates";
import { useStorePages } from "@/services/store-queries";

import { BalanceSummary } from "../components/balance-summary";
import { LedgerListRow } from "../components/ledger-list-row";
import { useLedgerType } from "../hooks/use-ledger-type";
import { addRunningTotals } from "../lib/running-totals";
import { getLedgerPage } from "../repositories/ledger-repository";

const EMPTY_STATES = {
  receipt: {
    icon: "arrow-down-circle-outline",
    title: "No receipts yet",
    message: "Receipts are money received for the ward, such as a pension, benefits or interest.",
  },
  disbursement: {
    icon: "arrow-up-circle-outline",
    title: "No disbursements yet",
    message: "Disbursements are money paid out. Each needs a photo of the bill or check.",
  },
} as const;

export function MoneyScreen() {
  const { period, endingBalanceCents, receiptCents, disbursementCents } = useSelectedPeriod();
  const formatCents = useAmountFormatter();
  const [type, setType] = useLedgerType();
  const pages = useStorePages(["ledger", period.id, type], (store, cursor) =>
    getLedgerPage(store, { periodId: period.id, type }, cursor),
  );
  const totalCents = type === "receipt" ? receiptCents : disbursementCents;

  return (
    <RecordList
      title="Money"
      pages={{ ...pages, rows: pages.rows && addRunningTotals(pages.rows, totalCents) }}
      getHeading={(row) => ({
        title: formatMonth(toCalendarMonth(row.date)),
        detail: "Amount · running total",
      })}
      renderRow={(row) => <LedgerListRow row={row} />}
      emptyState={EMPTY_STATES[type]}
      addLabel={`Add ${type}`}
      onAdd={() => router.navigate({ pathname: "/edit/transaction", params: { type } })}
    >
      <BalanceSummary balanceText={formatCents(endingBalanceCents)} />
      <SegmentedControl
        label="Ledger"
        options={[
          { value: "receipt", label: "Receipts", detail: `${formatCents(receiptCents)} in` },
          {
            value: "disbursement",
            label: "Disbursements",
            detail: `${formatCents(disbursementCents)} out`,
          },
        ]}
        selectedValue={type}
        onSelect={setType}
      />
    </RecordList>
  );
}
