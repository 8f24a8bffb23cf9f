/** The typed view of the tables. Constraints and indexes are declared in migrations/. */
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { CURRENCIES } from "@/lib/money";

export const GUARDIAN_ROLES = ["guardian", "conservator", "both"] as const;
export const CONTACT_METHODS = ["inPerson", "phone", "video"] as const;
export const DECISION_CATEGORIES = ["medical", "residential", "financial", "legal"] as const;
export const CONDITION_AREAS = [
  "physical",
  "cognitive",
  "emotional",
  "social",
  "living",
  "other",
] as const;
export const CONDITION_STATUSES = ["improved", "stable", "declined", "newConcern"] as const;
export const TRANSACTION_TYPES = ["receipt", "disbursement"] as const;

export const settings = sqliteTable("settings", {
  id: integer().primaryKey(),
  disclaimerAcceptedAt: text(),
  analyticsEnabled: integer({ mode: "boolean" }).notNull(),
  currency: text({ enum: CURRENCIES }).notNull(),
  selectedPeriodId: text(),
  appLockEnabled: integer({ mode: "boolean" }).notNull(),
  /** Incremented by every change to the ward, a period or a record. */
  recordsRevision: integer().notNull(),
  lastBackupAt: text(),
  lastBackupRevision: integer(),
  backupNoticeDismissedAt: text(),
});

export const wards = sqliteTable("wards", {
  id: text().primaryKey(),
  name: text().notNull(),
  dateOfBirth: text(),
  caseNumber: text(),
  courtName: text(),
  guardianName: text().notNull(),
  guardianRole: text({ enum: GUARDIAN_ROLES }).notNull(),
  disclaimerAcceptedAt: text().notNull(),
  createdAt: text().notNull(),
});

export const periods = sqliteTable("periods", {
  id: text().primaryKey(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  dueDate: text().notNull(),
  beginningBalanceCents: integer().notNull(),
  /** The typed figure. It is null while the period has rows in statement_accounts. */
  statementBalanceCents: integer(),
  statementDate: text(),
  status: text({ enum: ["open", "reconciled", "closed"] }).notNull(),
  reminderDaysBefore: integer(),
  reminderTime: text(),
  reminderNotificationId: text(),
  closedAt: text(),
  summaryAndPlans: text(),
  /** Incremented by every change to the period or to one of its records. */
  revision: integer().notNull().default(0),
});

/** `sequence` is the order of entry, which breaks ties between equal dates. */
function createRecordColumns() {
  return {
    sequence: integer().primaryKey(),
    id: text().notNull(),
    periodId: text().notNull(),
    date: text().notNull(),
    updatedAt: text().notNull(),
  };
}

export const visits = sqliteTable("visits", {
  ...createRecordColumns(),
  time: text().notNull(),
  contactMethod: text({ enum: CONTACT_METHODS }).notNull(),
  durationMinutes: integer(),
  location: text(),
  notes: text().notNull(),
  createdAt: text().notNull(),
});

export const decisions = sqliteTable("decisions", {
  ...createRecordColumns(),
  category: text({ enum: DECISION_CATEGORIES }).notNull(),
  summary: text().notNull(),
  rationale: text().notNull(),
  consulted: text(),
});

export const conditionEntries = sqliteTable("condition_entries", {
  ...createRecordColumns(),
  area: text({ enum: CONDITION_AREAS }).notNull(),
  status: text({ enum: CONDITION_STATUSES }).notNull(),
  description: text().notNull(),
});

export const transactions = sqliteTable("transactions", {
  ...createRecordColumns(),
  type: text({ enum: TRANSACTION_TYPES }).notNull(),
  amountCents: integer().notNull(),
  party: text().notNull(),
  category: text().notNull(),
  description: text(),
  reference: text(),
});

export const customCategories = sqliteTable("custom_categories", {
  type: text({ enum: TRANSACTION_TYPES }).notNull(),
  name: text().notNull(),
});

export const photos = sqliteTable("photos", {
  id: text().primaryKey(),
  ownerType: text({ enum: ["visit", "voucher"] }).notNull(),
  ownerId: text().notNull(),
  position: integer().notNull(),
  fileName: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  takenAt: text().notNull(),
});

export const statementAccounts = sqliteTable("statement_accounts", {
  periodId: text().notNull(),
  position: integer().notNull(),
  name: text().notNull(),
  balanceCents: integer().notNull(),
});

/** `transactionId` can belong to an earlier period than `periodId`. */
export const unclearedEntries = sqliteTable("uncleared_entries", {
  periodId: text().notNull(),
  transactionId: text().notNull(),
});

/** Bank rows and entries that the guardian excluded from the bank file comparison. */
export const comparisonDismissals = sqliteTable("comparison_dismissals", {
  periodId: text().notNull(),
  key: text().notNull(),
});

/** The latest generated PDF of each period. */
export const reports = sqliteTable("reports", {
  periodId: text().primaryKey(),
  createdAt: text().notNull(),
  /** Identifies the state of the records that the PDF was generated from. */
  sourceKey: text().notNull(),
  filePaths: text({ mode: "json" }).$type<string[]>().notNull(),
});

/** The values of forms that were neither saved nor discarded. */
export const drafts = sqliteTable("drafts", {
  id: text().primaryKey(),
  periodId: text(),
  label: text().notNull(),
  /** The route, with its parameters, that reopens the form. */
  href: text().notNull(),
  formValues: text({ mode: "json" }).$type<Record<string, unknown>>().notNull(),
  updatedAt: text().notNull(),
});

export const analyticsEvents = sqliteTable("analytics_events", {
  sequence: integer().primaryKey(),
  name: text().notNull(),
  count: integer().notNull(),
  createdAt: text().notNull(),
});

export type Settings = typeof settings.$inferSelect;
export type Ward = typeof wards.$inferSelect;
export type Period = typeof periods.$inferSelect;
export type Visit = typeof visits.$inferSelect;
export type Decision = typeof decisions.$inferSelect;
export type ConditionEntry = typeof conditionEntries.$inferSelect;
export type Transaction = typeof transactions.$inferSelect;
export type TransactionType = Transaction["type"];
export type Photo = typeof photos.$inferSelect;
export type Draft = typeof drafts.$inferSelect;
