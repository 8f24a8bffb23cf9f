export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super("The device has no free storage.", options);
  }
}

export class DatabaseVersionError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} exceeds the supported version ${supportedVersion}.`);
  }
}

export class RecordNotFoundError extends Error {
  constructor(tableName: string, id: string) {
    super(`Table ${tableName} has no row with id ${id}.`);
  }
}

export class PeriodClosedError extends Error {
  constructor(periodId: string) {
    super(`Period ${periodId} is closed and refuses writes.`);
  }
}

export class PeriodNotBalancedError extends Error {
  constructor(periodId: string) {
    super(`Period ${periodId} has no statement balance or a non-zero difference.`);
  }
}

export class PeriodNotEmptyError extends Error {
  constructor(periodId: string) {
    super(`Period ${periodId} has records and cannot be deleted.`);
  }
}

export class UnclearedInClosedPeriodError extends Error {
  constructor(transactionId: string) {
    super(`Transaction ${transactionId} is part of the statement balance of a closed period.`);
  }
}

export class ImageUnreadableError extends Error {
  constructor(options?: ErrorOptions) {
    super("The source image could not be decoded.", options);
  }
}

/** Native modules report a full disk only in the message text. */
const STORAGE_FULL_PATTERN = /disk is full|Error code 13\b|ENOSPC|No space left|enough space/i;

/** Searches the `cause` chain, because Drizzle wraps every driver error. */
export function isStorageFullError(error: unknown): boolean {
  if (error instanceof StorageFullError) return true;
  if (typeof error !== "object" || error === null) return false;
  // The message of a wrapping Drizzle error contains bound user text, so only the root is matched.
  if ("cause" in error && error.cause) return isStorageFullError(error.cause);
  return "message" in error && STORAGE_FULL_PATTERN.test(String(error.message));
}
