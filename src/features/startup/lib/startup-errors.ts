import { getErrorMessage } from "@/lib/error-messages";
import { DatabaseVersionError, isStorageFullError } from "@/lib/errors";

export class DatabaseMissingError extends Error {
  constructor(recordSetDirectory: string) {
    super(`Record set ${recordSetDirectory} has photos, but its database is missing or empty.`);
  }
}

export function getStartupErrorMessage(error: unknown): string {
  if (error instanceof DatabaseMissingError) {
    return "The file that holds your records is missing. Your photos are still on this phone.";
  }
  return getErrorMessage(error, "Nothing has been deleted. Please try again.");
}

/** False when an app update or free space would make the same records open again. */
export function canSetAsideRecords(error: unknown): boolean {
  return !(error instanceof DatabaseVersionError) && !isStorageFullError(error);
}
