import { useState } from "react";

import { AppText } from "@/components/ui/app-text";
import { ErrorNotice } from "@/components/ui/error-notice";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { OptionList } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import { updateSettings } from "@/features/preferences/repositories/settings-repository";
import { CURRENCIES, CURRENCY_SYMBOLS, type Currency } from "@/lib/money";
import { useStoreMutation } from "@/services/store-queries";

const CURRENCY_NAMES: Record<Currency, string> = {
  USD: "US dollar",
  CAD: "Canadian dollar",
  AUD: "Australian dollar",
  NZD: "New Zealand dollar",
  GBP: "British pound",
  EUR: "Euro",
};

function formatCurrency(currency: Currency): string {
  return `${CURRENCY_NAMES[currency]} (${CURRENCY_SYMBOLS[currency]})`;
}

export function CurrencyRow() {
  const { currency } = useSettings();
  const update = useStoreMutation(updateSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet() {
    setIsSheetOpen(false);
    update.reset();
  }

  async function selectCurrency(selectedCurrency: Currency) {
    const outcome = await update.run({ currency: selectedCurrency });
    if (outcome.isSuccess) closeSheet();
  }

  return (
    <>
      <ListRow
        leading={<IconTile name="cash-outline" />}
        title="Currency"
        detail={formatCurrency(currency)}
        hasDivider={false}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Currency" onClose={closeSheet}>
          <AppText color="textMuted">Only the symbol changes. Amounts are not converted.</AppText>
          <ErrorNotice error={update.error} />
          <OptionList
            label="Currency"
            options={CURRENCIES.map((value) => ({ value, label: formatCurrency(value) }))}
            selectedValue={currency}
            onSelect={(value) => void selectCurrency(value)}
          />
        </Sheet>
      )}
    </>
  );
}
