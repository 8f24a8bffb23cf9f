import { ZodError } from "zod";

import {
  DatabaseVersionError,
  ImageUnreadableError,
  PeriodClosedError,
  PeriodNotBalancedError,
  PeriodNotEmptyError,
  RecordNotFoundError,
  UnclearedInClosedPeriodError,
  isStorageFullError,
} from "./errors";

const MESSAGES_BY_ERROR_CLASS = [
  [DatabaseVersionError, "These records come from a newer Wardbook. Update the app to open them."],
  [RecordNotFoundError, "This record has been deleted."],
  [PeriodClosedError, "This period is closed. Reopen it to make changes."],
  [PeriodNotBalancedError, "The difference must be zero before the period is marked reconciled."],
  [PeriodNotEmptyError, "This period has records, so it can’t be deleted."],
  [
    UnclearedInClosedPeriodError,
    "A later, closed period lists this entry as not yet cleared. Reopen that period first.",
  ],
  [ImageUnreadableError, "That picture couldn’t be read. Try another, or take a new photo."],
] as const;

/** Maps an error to the user's wording. Technical messages can contain record values. */
export function getErrorMessage(
  error: unknown,
  defaultMessage = "That didn’t work, and nothing was changed. Please try again.",
): string {
  if (isStorageFullError(error)) {
    return "Your phone’s storage is full. Free up some space, then try again.";
  }
  if (error instanceof ZodError) return error.issues[0]?.message ?? defaultMessage;
  const match = MESSAGES_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass);
  return match?.[1] ?? defaultMessage;
}
