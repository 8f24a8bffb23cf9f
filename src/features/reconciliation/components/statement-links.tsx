import type { Href } from "expo-router";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { formatCount } from "@/lib/text";

import type { StatementFormValues } from "../lib/statement-schema";

interface StatementLinksProps {
  statement: StatementFormValues;
  onOpen: (href: Href) => void;
}

export function StatementLinks({ statement, onOpen }: StatementLinksProps) {
  const { accounts, unclearedIds } = statement;
  const hasAccounts = accounts.length > 0;

  return (
    <>
      {hasAccounts && (
        <ListRow
          title="Not yet cleared"
          detail={
            unclearedIds.length > 0
              ? `${formatCount(unclearedIds.length, "entry", "entries")} ticked`
              : "Tick the entries that the statement doesn’t show yet."
          }
          leading={<IconTile name="checkbox-outline" />}
          onPress={() => onOpen("/reconcile/uncleared")}
        />
      )}
      <ListRow
        title={hasAccounts ? "Accounts" : "Accounts and uncleared checks"}
        detail={
          hasAccounts
            ? `${formatCount(accounts.length, "account")} listed`
            : "Work out the statement balance."
        }
        leading={<IconTile name="wallet-outline" />}
        onPress={() => onOpen("/reconcile/accounts")}
      />
      <ListRow
        title="Compare with a bank file"
        detail="Find what is missing or mistyped."
        leading={<IconTile name="document-attach-outline" />}
        onPress={() => onOpen("/compare")}
      />
    </>
  );
}
