import type { RecordDefinition } from "@/features/records/lib/record-types";

import { deleteDecision, getDecision, saveDecision } from "../repositories/decision-repository";
import { type DecisionFormValues, createDecisionSchema } from "./decision-schema";

export const DECISION_DEFINITION: RecordDefinition<DecisionFormValues> = {
  pathname: "/edit/decision",
  savedEventName: "decision_saved",
  getNoun: () => "decision",
  createSchema: createDecisionSchema,
  createValues: (date) => ({ date, category: "", summary: "", rationale: "", consulted: "" }),
  getRecord: getDecision,
  saveRecord: saveDecision,
  deleteRecord: deleteDecision,
};
