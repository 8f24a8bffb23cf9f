import type { Settings } from "@/lib/db/schema";
import { formatAmount } from "@/lib/money";
import { useStoreValue } from "@/services/store-queries";

import { getSettings } from "../repositories/settings-repository";

export function useSettings(): Settings {
  return useStoreValue(["settings"], getSettings);
}

/** Returns a function that formats cents with the selected currency's symbol. */
export function useAmountFormatter(): (cents: number) => string {
  const { currency } = useSettings();
  return (cents) => formatAmount(cents, currency);
}
