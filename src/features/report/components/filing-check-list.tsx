import { useState } from "react";
import { View } from "react-native";

import { type Href, router } from "expo-router";

import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeading } from "@/components/ui/section-heading";
import { Sheet } from "@/components/ui/sheet";

import type { FilingCheck, FilingItem } from "../lib/filing-checks";

/** The sheet is not virtualized, so it lists no more items than this. */
const MAX_LISTED_COUNT = 50;

const ICONS: Record<FilingCheck["kind"], IconName> = {
  unreconciled: "scale-outline",
  balance: "swap-horizontal-outline",
  purpose: "create-outline",
  duplicate: "copy-outline",
  receipt: "calendar-outline",
  visit: "heart-outline",
};

function describeItems([firstItem, ...otherItems]: FilingItem[]): string | undefined {
  return otherItems.length > 0
    ? `${firstItem?.label}, and ${otherItems.length} more`
    : firstItem?.label;
}

/** "Before you file". A check with one item opens its screen; one with several lists them first. */
export function FilingCheckList({ checks }: { checks: FilingCheck[] }) {
  const [openCheck, setOpenCheck] = useState<FilingCheck | null>(null);

  function openItem({ route }: FilingItem) {
    setOpenCheck(null);
    router.navigate(route as Href);
  }

  function handleCheckPress(check: FilingCheck) {
    const [firstItem] = check.items;
    if (firstItem && check.items.length === 1) openItem(firstItem);
    else setOpenCheck(check);
  }

  return (
    <View>
      <SectionHeading title="Before you file" />
      {checks.length === 0 && (
        <ListRow
          title="Nothing stands out in these records."
          leading={<IconTile name="checkmark" tone="success" />}
        />
      )}
      {checks.map((check) => (
        <ListRow
          key={check.kind}
          title={check.title}
          detail={describeItems(check.items)}
          leading={<IconTile name={ICONS[check.kind]} tone="warning" />}
          onPress={() => handleCheckPress(check)}
        />
      ))}
      {openCheck && (
        <Sheet title={openCheck.title} onClose={() => setOpenCheck(null)}>
          <View>
            {openCheck.items.slice(0, MAX_LISTED_COUNT).map((item, index) => (
              <ListRow key={index} title={item.label} onPress={() => openItem(item)} />
            ))}
          </View>
          {openCheck.items.length > MAX_LISTED_COUNT && (
            <AppText variant="secondary" color="textMuted">
              These are the first {MAX_LISTED_COUNT}. The rest appear as you work through them.
            </AppText>
          )}
        </Sheet>
      )}
    </View>
  );
}
