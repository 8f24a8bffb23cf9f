import { useOptionalSelectedPeriod } from "@/features/periods/hooks/use-selected-period";
import { useSettings } from "@/features/preferences/hooks/use-settings";
import { useWard } from "@/features/ward/hooks/use-ward";

export type SetupStep = "disclaimer" | "ward-setup" | "period-setup" | "complete";

/** Derived from the stored records, so an interrupted setup resumes at the right step. */
export function useSetupStep(): SetupStep {
  const { disclaimerAcceptedAt } = useSettings();
  const ward = useWard();
  const selectedPeriod = useOptionalSelectedPeriod();

  if (!disclaimerAcceptedAt) return "disclaimer";
  if (!ward) return "ward-setup";
  return selectedPeriod ? "complete" : "period-setup";
}
