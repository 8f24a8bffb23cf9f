import { getErrorMessage } from "@/lib/error-messages";

import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_FILE_COUNT } from "./backup-format";
import { formatByteCount } from "./backup-text";

const LIMIT_TEXT = `${formatByteCount(MAX_BACKUP_BYTE_COUNT)} and ${MAX_BACKUP_FILE_COUNT.toLocaleString("en-US")} files`;

const RESTORE_MESSAGES = {
  truncated:
    "This file is incomplete. It may not have finished downloading. Download it again, or choose another backup.",
  notBackup:
    "This file isn’t a Wardbook backup. Look for a zip file whose name starts with “Wardbook-backup”.",
  unzippedBackup:
    "This is one piece of a backup that was unzipped. Choose the zip file itself. If that’s gone, zip the whole folder again and choose the new zip file.",
  nestedBackup:
    "This zip file has one or more backups inside it. Unzip it, then choose the backup you want.",
  encrypted:
    "This backup has been given a password. Unzip it on a computer, then zip the folder again without one.",
  missingFile: "Part of this backup is missing. Choose another copy, or an earlier backup.",
  alteredFile:
    "This backup was changed or damaged after it was created. Choose another copy, or an earlier backup.",
  invalidDatabase: "The records in this backup can’t be read. Choose an earlier backup.",
  newerFormat: "This backup comes from a newer Wardbook. Update the app, then try again.",
  unsafePath:
    "This file isn’t safe to open: it would put files outside Wardbook’s records. Choose another backup.",
  tooLarge: `This file is too large. A backup holds up to ${LIMIT_TEXT}.`,
};

export type InvalidBackupReason = keyof typeof RESTORE_MESSAGES;

export class InvalidBackupError extends Error {
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, options?: ErrorOptions) {
    super(`The backup archive was rejected with reason "${reason}".`, options);
    this.reason = reason;
  }
}

export class InsufficientSpaceError extends Error {
  readonly missingByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    super(`requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}.`);
    this.missingByteCount = requiredByteCount - freeByteCount;
  }
}

function getSpaceMessage({ missingByteCount }: InsufficientSpaceError): string {
  return `Your phone needs about ${formatByteCount(missingByteCount)} more free space. Free up some space, then try again.`;
}

export function getRestoreErrorMessage(error: unknown): string {
  if (error instanceof InvalidBackupError) return RESTORE_MESSAGES[error.reason];
  if (error instanceof InsufficientSpaceError) return getSpaceMessage(error);
  return getErrorMessage(error, "Couldn’t restore from that file. Please try again.");
}

export function getBackupErrorMessage(error: unknown): string {
  if (error instanceof InsufficientSpaceError) return getSpaceMessage(error);
  if (error instanceof InvalidBackupError && error.reason === "tooLarge") {
    return `These records are too large for a backup, which holds up to ${LIMIT_TEXT}.`;
  }
  return getErrorMessage(
    error,
    "Couldn’t create the backup. Your records are unchanged. Please try again.",
  );
}
