import type { RecordDefinition } from "@/features/records/lib/record-types";
import { toClockTime } from "@/lib/dates";

import { deleteVisit, getVisit, saveVisit } from "../repositories/visit-repository";
import { type VisitFormValues, createVisitSchema } from "./visit-schema";

export const VISIT_DEFINITION: RecordDefinition<VisitFormValues> = {
  pathname: "/edit/visit",
  savedEventName: "visit_saved",
  getNoun: () => "visit",
  createSchema: createVisitSchema,
  createValues: (date, now) => ({
    contactMethod: "inPerson",
    date,
    time: toClockTime(now),
    location: "",
    notes: "",
    durationMinutes: "",
    photos: [],
  }),
  getRecord: getVisit,
  saveRecord: saveVisit,
  deleteRecord: deleteVisit,
};
