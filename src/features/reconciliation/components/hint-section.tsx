import { View } from "react-native";

import type { Href } from "expo-router";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeading } from "@/components/ui/section-heading";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import type { CalendarDate } from "@/lib/dates";

import { describeHint } from "../lib/describe-hint";
import { findHints } from "../lib/find-hints";
import { toHintInput } from "../lib/to-hint-input";
import type { ReconciliationData } from "../repositories/reconciliation-repository";

const MAX_HINT_COUNT = 3;

interface HintSectionProps {
  data: ReconciliationData;
  differenceCents: number;
  statementDate: CalendarDate | null;
  onOpen: (href: Href) => void;
}

export function HintSection({ data, differenceCents, statementDate, onOpen }: HintSectionProps) {
  const formatCents = useAmountFormatter();
  const hints = findHints(toHintInput(data, differenceCents, statementDate))
    .slice(0, MAX_HINT_COUNT)
    .map((hint) =>
      describeHint(hint, { period: data.summary.period, differenceCents, formatCents }),
    );
  const likelyOmissions =
    differenceCents < 0
      ? "a bank fee or an automatic payment"
      : "interest, a refund or a direct deposit";

  return (
    <View>
      <SectionHeading title="Worth a look" />
      {hints.map(({ cause, icon, question, summary, href }) => (
        <ListRow
          key={cause}
          title={question}
          detail={summary}
          leading={<IconTile name={icon} />}
          onPress={() => onOpen(href)}
        />
      ))}
      {hints.length === 0 && (
        <ListRow
          title="No single entry explains it"
          detail={`Look on the statements for ${likelyOmissions} that you haven’t entered. Then check the beginning balance, and that every account is counted.`}
          leading={<IconTile name="search-outline" />}
        />
      )}
    </View>
  );
}
