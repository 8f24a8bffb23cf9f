import type { RecordDefinition } from "@/features/records/lib/record-types";

import {
  deleteConditionEntry,
  getConditionEntry,
  saveConditionEntry,
} from "../repositories/condition-repository";
import { type ConditionFormValues, createConditionSchema } from "./condition-schema";

export const CONDITION_DEFINITION: RecordDefinition<ConditionFormValues> = {
  pathname: "/edit/condition",
  savedEventName: "condition_saved",
  getNoun: () => "condition entry",
  createSchema: createConditionSchema,
  createValues: (date) => ({ date, area: "", status: "", description: "" }),
  getRecord: getConditionEntry,
  saveRecord: saveConditionEntry,
  deleteRecord: deleteConditionEntry,
};
