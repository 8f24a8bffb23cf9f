import type { ConditionFormValues } from "@/features/conditions/lib/condition-schema";
import { saveConditionEntry } from "@/features/conditions/repositories/condition-repository";
import type { DecisionFormValues } from "@/features/decisions/lib/decision-schema";
import { saveDecision } from "@/features/decisions/repositories/decision-repository";
import type { VisitFormValues } from "@/features/visits/lib/visit-schema";
import { saveVisit } from "@/features/visits/repositories/visit-repository";

import { type PeriodContext, addRecord } from "./records";

/** Saves an in-person visit and returns the input of saveVisit. */
export function addVisit(context: PeriodContext, values: Partial<VisitFormValues> = {}) {
  return addRecord<VisitFormValues>(context, saveVisit, {
    contactMethod: "inPerson",
    date: "2026-03-10",
    time: "14:30",
    location: "Maple Court",
    notes: "Ate lunch together.",
    durationMinutes: "",
    photos: [],
    ...values,
  });
}

/** Saves a medical decision and returns the input of saveDecision. */
export function addDecision(context: PeriodContext, values: Partial<DecisionFormValues> = {}) {
  return addRecord(context, saveDecision, {
    date: "2026-03-12",
    category: "medical",
    summary: "Approved cataract surgery",
    rationale: "Reading had become difficult.",
    consulted: "",
    ...values,
  });
}

/** Saves a stable physical entry and returns the input of saveConditionEntry. */
export function addConditionEntry(
  context: PeriodContext,
  values: Partial<ConditionFormValues> = {},
) {
  return addRecord(context, saveConditionEntry, {
    date: "2026-03-14",
    area: "physical",
    status: "stable",
    description: "No change at the annual exam.",
    ...values,
  });
}
