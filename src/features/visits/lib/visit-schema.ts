import { z } from "zod";

import { type PhotoValue, photoListSchema } from "@/features/photos/lib/photo-schema";
import type { DateRange } from "@/lib/dates";
import { CONTACT_METHODS, type Visit } from "@/lib/db/schema";
import {
  MAX_NOTES_LENGTH,
  createDateInPeriodSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "@/lib/field-schemas";

const MAX_DURATION_MINUTES = 24 * 60;
const DURATION_MESSAGE = "Type whole minutes from 1 to 1440, like 45";

/** Parses text into minutes, and outputs null for empty text. */
const durationSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, DURATION_MESSAGE)
  .transform((text) => (text === "" ? null : Number(text)))
  .pipe(
    z
      .number(DURATION_MESSAGE)
      .min(1, DURATION_MESSAGE)
      .max(MAX_DURATION_MINUTES, DURATION_MESSAGE)
      .nullable(),
  );

export function createVisitSchema(period: DateRange) {
  return z.object({
    contactMethod: z.enum(CONTACT_METHODS),
    date: createDateInPeriodSchema(period),
    time: z.iso.time({ precision: -1, error: "Choose a time" }),
    location: createOptionalTextSchema(),
    notes: createRequiredTextSchema("Write a few words about the visit", MAX_NOTES_LENGTH),
    durationMinutes: durationSchema,
    photos: photoListSchema,
  });
}

export type VisitFormValues = z.input<ReturnType<typeof createVisitSchema>>;

export function toVisitFormValues(visit: Visit, photos: PhotoValue[]): VisitFormValues {
  return {
    contactMethod: visit.contactMethod,
    date: visit.date,
    time: visit.time,
    location: visit.location ?? "",
    notes: visit.notes,
    durationMinutes: visit.durationMinutes?.toString() ?? "",
    photos,
  };
}
