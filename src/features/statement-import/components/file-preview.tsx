import { useState } from "react";

import { AmountRow } from "@/components/ui/amount-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { type DateRange, formatDate, formatDateRange } from "@/lib/dates";
import { formatCount, joinDetails } from "@/lib/text";

import { sumBankRows } from "../lib/bank-statement";
import { maskAccountNumber } from "../lib/bank-text";
import { listColumnSettings, listMappingSettings } from "../lib/mapping-settings";
import { type Answers, type StatementReading, listOpenQuestions } from "../lib/statement-reading";
import { FindingRow } from "./finding-row";
import { QuestionCard, SettingsCard } from "./mapping-controls";
import { SectionList, createSection } from "./section-list";
import { createOtherLinesSection, createUnreadableSection } from "./skipped-rows-section";

const COLUMNS_QUESTION = {
  prompt:
    "More than one column could hold the amounts. Check the columns below, and change any that is wrong.",
  options: [{ label: "The columns are right", answers: { columns: {} } }],
};

function formatFileDates(range: DateRange): string {
  return range.startDate === range.endDate ? formatDate(range.startDate) : formatDateRange(range);
}

interface FilePreviewProps {
  fileName: string;
  reading: StatementReading;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
  onCompare: () => void;
  onDiscard: () => void;
}

export function FilePreview(props: FilePreviewProps) {
  const { fileName, reading, answers, onAnswer } = props;
  const { rows, skippedRows, dateRange, balances } = reading.statement;
  const formatCents = useAmountFormatter();
  const [isEditing, setIsEditing] = useState(reading.isAmbiguous.columns || rows.length === 0);

  const settings = [
    ...listMappingSettings(reading, formatCents),
    ...(reading.layout ? listColumnSettings(reading.layout) : []),
  ];
  const [openQuestion] = listOpenQuestions(reading, answers);
  const question =
    openQuestion === "columns"
      ? COLUMNS_QUESTION
      : settings.find((setting) => setting.question === openQuestion);
  const { receiptTotalCents, disbursementTotalCents } = sumBankRows(rows);

  const header = (
    <>
      {question && <QuestionCard {...question} onAnswer={onAnswer} />}
      <Card>
        <ListRow
          leading={<IconTile name="document-text-outline" />}
          title={fileName}
          detail={joinDetails([
            maskAccountNumber(reading.accountNames[reading.accountIndex] ?? ""),
            formatCount(rows.length, "transaction"),
            dateRange && formatFileDates(dateRange),
          ])}
          maxLineCount={3}
        />
        <AmountRow label="Money received" amountText={formatCents(receiptTotalCents)} />
        <AmountRow label="Money paid out" amountText={formatCents(disbursementTotalCents)} />
      </Card>
      {rows.length === 0 && !question && (
        <Notice
          tone="warning"
          message={
            reading.layout
              ? "No transactions could be read. Check the columns below, or choose another file."
              : "This account has no transactions in the file."
          }
        />
      )}
      {reading.layout?.hasBalanceMismatch && !question && (
        <Notice
          tone="warning"
          message="The file’s running balance doesn’t follow from these amounts. Check the two totals against your statement."
        />
      )}
      {settings.length > 0 &&
        (isEditing ? (
          <SettingsCard settings={settings} onAnswer={onAnswer} />
        ) : (
          <Button
            variant="secondary"
            icon="options-outline"
            label="Change how the file is read"
            onPress={() => setIsEditing(true)}
          />
        ))}
    </>
  );

  return (
    <SectionList
      header={header}
      sections={[
        createUnreadableSection(skippedRows),
        createOtherLinesSection(skippedRows),
        createSection(rows, (row) => <FindingRow row={row} />, {
          title: "Transactions in the file",
        }),
      ]}
      footer={
        <>
          <Button
            label="Compare with my records"
            isDisabled={question !== undefined || rows.length + balances.length === 0}
            onPress={props.onCompare}
          />
          <Button
            variant="plain"
            size="compact"
            label="Choose another file"
            onPress={props.onDiscard}
          />
        </>
      }
    />
  );
}
