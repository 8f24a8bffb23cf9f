import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { createPeriod } from "@/features/periods/repositories/period-repository";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { acceptDisclaimer } from "@/features/preferences/repositories/settings-repository";
import { saveWard } from "@/features/ward/repositories/ward-repository";
import type { CalendarDate } from "@/lib/dates";
import type { Session } from "@/lib/db/database";
import {
  type Photo,
  conditionEntries,
  decisions,
  photos,
  transactions,
  visits,
} from "@/lib/db/schema";
import type { ImageSize } from "@/services/image-processor";
import { type Store, getTimestamp } from "@/services/store";

import { type RecordCounts, generateRecords } from "./generate-records";

export type PhotoSubject =
  | { ownerType: "voucher"; party: string; date: CalendarDate; amountCents: number }
  | { ownerType: "visit"; date: CalendarDate };

export interface SampleOptions extends RecordCounts {
  seed: number;
  /** The period is this calendar year. */
  year: number;
  visitPhotoCount: number;
  createJpeg: (subject: PhotoSubject) => Promise<ImageSize & { bytes: Uint8Array }>;
}

const INSERT_BATCH_SIZE = 200;

async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await session.insert(table).values(rows.slice(index, index + INSERT_BATCH_SIZE));
  }
}

/** Fills an empty store with a ward and one year of records, and returns the period's id. */
export async function loadSampleRecords(store: Store, options: SampleOptions): Promise<string> {
  const range = { startDate: `${options.year}-01-01`, endDate: `${options.year}-12-31` };
  await acceptDisclaimer(store);
  await saveWard(store, {
    name: "Sample Ward",
    dateOfBirth: "1941-04-18",
    caseNumber: "26-GC-00000",
    courtName: "Sample County Probate Court",
    guardianName: "Sample Guardian",
    guardianRole: "both",
  });
  const periodId = await createPeriod(store, {
    ...range,
    dueDate: `${options.year + 1}-03-01`,
    beginningBalance: "21,500.00",
  });
  const timestamp = getTimestamp(store);
  const records = generateRecords({ ...options, periodId, range, timestamp });

  const photoRows: Photo[] = [];
  async function addPhoto(ownerId: string, position: number, subject: PhotoSubject) {
    const id = `${ownerId}-photo-${position + 1}`;
    const fileName = `${id}.jpg`;
    const { bytes, ...size } = await options.createJpeg(subject);
    await store.files.writeBytes(getPhotoPath(store, fileName), bytes);
    const { ownerType } = subject;
    photoRows.push({ id, ownerType, ownerId, position, fileName, ...size, takenAt: timestamp });
  }

  for (const { id, type, party, date, amountCents } of records.transactions) {
    if (type === "receipt") continue;
    await addPhoto(id, 0, { ownerType: "voucher", party, date, amountCents });
  }
  const photographedVisits = records.visits.filter(
    ({ contactMethod }, index) => contactMethod === "inPerson" && index % 2 === 0,
  );
  for (let index = 0; index < options.visitPhotoCount; index += 1) {
    const visit = photographedVisits[index % photographedVisits.length];
    const position = Math.floor(index / photographedVisits.length);
    if (visit) await addPhoto(visit.id, position, { ownerType: "visit", date: visit.date });
  }

  await store.database.write(async (session) => {
    await insertRows(session, transactions, records.transactions);
    await insertRows(session, visits, records.visits);
    await insertRows(session, decisions, records.decisions);
    await insertRows(session, conditionEntries, records.conditionEntries);
    await insertRows(session, photos, photoRows);
  });
  return periodId;
}
