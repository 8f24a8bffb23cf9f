import {
  CONDITION_AREA_LABELS,
  CONDITION_STATUS_LABELS,
  DECISION_CATEGORY_LABELS,
} from "@/features/records/lib/care-labels";
import { formatVisitTitle } from "@/features/visits/lib/visit-title";
import type { CalendarDate } from "@/lib/dates";
import type { ConditionEntry, Decision, Transaction, Visit } from "@/lib/db/schema";
import { capitalize, joinDetails } from "@/lib/text";

import { toSearchKey } from "./search-key";

/** A record of any type, reduced to what Search matches and shows. */
export interface RecordSummary {
  recordType: "visit" | "decision" | "condition" | "transaction";
  id: string;
  date: CalendarDate;
  title: string;
  typeLabel: string;
  /** The record's other texts, the most descriptive first. */
  texts: string[];
  amountCents: number | null;
}

export interface SearchDocument extends RecordSummary {
  /** The search key of `title`, `typeLabel` and `texts`. */
  key: string;
}

export function addSearchKey(summary: RecordSummary): SearchDocument {
  const { recordType, id, date, title, typeLabel, texts, amountCents } = summary;
  const key = toSearchKey([title, typeLabel, ...texts].join("\n"));
  return { key, amountCents, recordType, id, date, title, typeLabel, texts };
}

function createDocument(
  recordType: RecordSummary["recordType"],
  { id, date, amountCents }: { id: string; date: CalendarDate; amountCents?: number },
  { title, typeLabel, texts }: Pick<RecordSummary, "title" | "typeLabel" | "texts">,
): RecordSummary {
  return { recordType, id, date, title, typeLabel, texts, amountCents: amountCents ?? null };
}

export function toVisitDocument(visit: Visit): RecordSummary {
  return createDocument("visit", visit, {
    title: formatVisitTitle(visit),
    typeLabel: "Visit",
    texts: [visit.notes],
  });
}

export function toDecisionDocument(decision: Decision): RecordSummary {
  const { summary, category, rationale, consulted } = decision;
  return createDocument("decision", decision, {
    title: summary,
    typeLabel: `${DECISION_CATEGORY_LABELS[category]} decision`,
    texts: consulted ? [rationale, `Consulted: ${consulted}`] : [rationale],
  });
}

export function toConditionDocument(entry: ConditionEntry): RecordSummary {
  return createDocument("condition", entry, {
    title: `${CONDITION_AREA_LABELS[entry.area]}: ${CONDITION_STATUS_LABELS[entry.status]}`,
    typeLabel: "Condition",
    texts: [entry.description],
  });
}

export function toTransactionDocument(transaction: Transaction): RecordSummary {
  const { party, type, category, reference, description } = transaction;
  return createDocument("transaction", transaction, {
    title: party,
    typeLabel: capitalize(type),
    texts: [joinDetails([category, reference && `#${reference}`, description])],
  });
}
