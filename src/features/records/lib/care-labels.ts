import type { ConditionEntry, Decision, Visit } from "@/lib/db/schema";

export const CONTACT_METHOD_LABELS: Record<Visit["contactMethod"], string> = {
  inPerson: "In person",
  phone: "Phone",
  video: "Video",
};

export const DECISION_CATEGORY_LABELS: Record<Decision["category"], string> = {
  medical: "Medical",
  residential: "Residential",
  financial: "Financial",
  legal: "Legal",
};

export const CONDITION_AREA_LABELS: Record<ConditionEntry["area"], string> = {
  physical: "Physical",
  cognitive: "Cognitive",
  emotional: "Emotional",
  social: "Social",
  living: "Living situation",
  other: "Other",
};

export const CONDITION_STATUS_LABELS: Record<ConditionEntry["status"], string> = {
  improved: "Improved",
  stable: "Stable",
  declined: "Declined",
  newConcern: "New concern",
};

/** "45 min", "1 hr", "1 hr 30 min" */
export function formatDuration(minutes: number): string {
  const hourCount = Math.floor(minutes / 60);
  const minuteCount = minutes % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} hr` : `${hourCount} hr ${minuteCount} min`;
}
