import { router, useLocalSearchParams } from "expo-router";

import { Screen } from "@/components/navigation/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { useAmountFormatter } from "@/features/preferences/hooks/use-settings";
import { capitalize } from "@/lib/text";

import { ListScreen } from "../components/list-screen";
import { ReconciliationLoader } from "../components/reconciliation-loader";
import { describeHint } from "../lib/describe-hint";
import { findHints } from "../lib/find-hints";
import { toHintInput } from "../lib/to-hint-input";
import type { ReconciliationData } from "../repositories/reconciliation-repository";

/** Shown when the hint stops applying, usually because one of its entries was corrected. */
function ResolvedState({ isBalanced }: { isBalanced: boolean }) {
  return (
    <Screen>
      <EmptyState
        icon={isBalanced ? "checkmark-circle-outline" : "search-outline"}
        tone={isBalanced ? "success" : "info"}
        title={isBalanced ? "That balances" : "Nothing to check here"}
        message={
          isBalanced
            ? "The bank and your records now agree."
            : "No entry explains the difference in this way."
        }
      >
        <Button label="Back to Reconcile" onPress={() => router.dismissTo("/reconcile")} />
      </EmptyState>
    </Screen>
  );
}

function HintList({ data }: { data: ReconciliationData }) {
  const { cause } = useLocalSearchParams();
  const formatCents = useAmountFormatter();
  const { period, differenceCents } = data.summary;
  if (differenceCents === null) return <ResolvedState isBalanced={false} />;

  const hint = findHints(toHintInput(data, differenceCents)).find((item) => item.cause === cause);
  if (!hint) return <ResolvedState isBalanced={differenceCents === 0} />;

  const { question, advice, items } = describeHint(hint, { period, differenceCents, formatCents });
  return (
    <ListScreen
      heading={question}
      introduction={advice}
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={({ item }) => (
        <ListRow
          title={item.title}
          detail={capitalize(item.detail)}
          onPress={() => router.navigate(item.href)}
        />
      )}
    />
  );
}

export function HintScreen() {
  return <ReconciliationLoader title="Worth a look" Content={HintList} />;
}
