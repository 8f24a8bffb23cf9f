import { showToast } from "@/components/ui/toast";
import { formatDateRange } from "@/lib/dates";
import type { Period } from "@/lib/db/schema";
import { useStoreMutation } from "@/services/store-queries";

import { setSelectedPeriod } from "../repositories/period-repository";

export function useSwitchPeriod() {
  const selection = useStoreMutation(setSelectedPeriod);

  /** Resolves with false when the write fails. */
  async function switchPeriod(period: Period): Promise<boolean> {
    const { isSuccess } = await selection.run(period.id);
    if (isSuccess) showToast(`Showing ${formatDateRange(period)}`);
    return isSuccess;
  }

  return { switchPeriod, error: selection.error };
}
