import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { sql } from "drizzle-orm";

import { getSelectedPeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { getTransaction } from "@/features/transactions/repositories/transaction-repository";
import { getVisit } from "@/features/visits/repositories/visit-repository";

import { restoreBytes } from "@test/backups";
import { createTestServices } from "@test/records";
import { launchStore, readStoredState } from "@test/stored-state";

// Every later version must pass these tests on these files, as they are.
const FIXTURE_DIRECTORY = join(__dirname, "../fixtures/format-1");

async function openDatabaseFixture() {
  const services = createTestServices();
  cpSync(join(FIXTURE_DIRECTORY, "documents"), join(services.rootDirectory, "documents"), {
    recursive: true,
  });
  return launchStore(services);
}

async function restoreBackupFixture() {
  const services = createTestServices();
  const bytes = new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, "backup.zip")));
  await restoreBytes(services, bytes, await launchStore(services));
  return launchStore(services);
}

function readSchema({ database }) {
  return database.read((session) =>
    session.values(sql`SELECT name, sql FROM sqlite_schema ORDER BY name`),
  );
}

describe.each([
  ["database", openDatabaseFixture],
  ["backup", restoreBackupFixture],
])("the format 1 %s", (_, openFixture) => {
  test("migrates to the schema of a new database", async () => {
    const expectedSchema = await readSchema(await launchStore(createTestServices()));

    expect(await readSchema(await openFixture())).toEqual(expectedSchema);
  });

  test("has its closed period and balances", async () => {
    expect(await getSelectedPeriodSummary(await openFixture())).toMatchObject({
      period: { startDate: "2026-01-01", status: "closed" },
      receiptCents: 922_300,
      disbursementCents: 819_640,
      endingBalanceCents: 2_252_660,
      statementBalanceCents: 1_985_180,
    });
  });

  test("has all of its records and photos", async () => {
    const { rowsByTable, photoChecksums } = await readStoredState(await openFixture());

    const tableNames = ["wards", "transactions", "visits", "decisions", "condition_entries"];
    expect(tableNames.map((name) => rowsByTable[name].length)).toEqual([1, 8, 4, 3, 3]);
    expect(Object.keys(photoChecksums)).toHaveLength(6);
  });

  test("opens a visit", async () => {
    const { values } = await getVisit(await openFixture(), "visit-1");

    expect(values.notes).toBe("Care plan meeting with the head nurse.");
  });

  test("resolves a voucher to its original bytes", async () => {
    const store = await openFixture();
    const { values } = await getTransaction(store, "transaction-3");

    const bytes = await store.files.readBytes(getPhotoPath(store, values.photos[0].fileName));

    const fixturePath = "documents/records-1/photos/transaction-3-photo-1.jpg";
    expect(bytes).toEqual(new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fixturePath))));
  });
});
