import { setAsideRecords } from "@/features/startup/lib/set-aside-records";

import { createBackupBytes, restoreBytes } from "@test/backups";
import { addDisbursement, createTestContext, createTestServices } from "@test/records";
import { computeChecksums, copyServices, launchStore } from "@test/stored-state";

const RECORD_SET_DIRECTORY = "documents/records-1";
const DATABASE_PATH = `${RECORD_SET_DIRECTORY}/wardbook.db`;

async function readNewDatabase() {
  const services = createTestServices();
  await launchStore(services);
  return services.files.readBytes(DATABASE_PATH);
}

const DAMAGE_CASES = {
  corrupt: ({ files }) => files.writeBytes(DATABASE_PATH, new Uint8Array(4096).fill(7)),
  truncated: async ({ files }) =>
    files.writeBytes(DATABASE_PATH, (await files.readBytes(DATABASE_PATH)).slice(0, 5000)),
  empty: ({ files }) => files.writeBytes(DATABASE_PATH, new Uint8Array()),
  missing: ({ files }) => files.remove(DATABASE_PATH),
  recreated: async ({ files }) => files.writeBytes(DATABASE_PATH, await readNewDatabase()),
  newer: async ({ sqlDriver }) =>
    (await sqlDriver.open(DATABASE_PATH)).execute("PRAGMA user_version = 99"),
};

describe.each(Object.entries(DAMAGE_CASES))("a database that is %s", (_, damageDatabase) => {
  let services;
  let backup;
  let expectedChecksums;

  beforeEach(async () => {
    const context = await createTestContext();
    await addDisbursement(context);
    backup = await createBackupBytes(context.store);
    services = copyServices(context.services);
    await damageDatabase(services);
    expectedChecksums = await computeChecksums(services, RECORD_SET_DIRECTORY);
  });

  test("fails every launch and changes no file", async () => {
    await expect(launchStore(services)).rejects.toBeDefined();
    await expect(launchStore(services)).rejects.toBeDefined();

    expect(await computeChecksums(services, RECORD_SET_DIRECTORY)).toEqual(expectedChecksums);
  });

  test("is kept with its photos through two restores", async () => {
    await restoreBytes(services, backup, null);
    await restoreBytes(services, backup, await launchStore(services));
    await launchStore(services);

    expect(await services.files.list("documents")).toEqual(["records-1", "records-3"]);
    expect(await computeChecksums(services, RECORD_SET_DIRECTORY)).toEqual(expectedChecksums);
  });

  test("is kept with its photos after it is set aside", async () => {
    await setAsideRecords(services);
    await launchStore(services);

    expect(await computeChecksums(services, RECORD_SET_DIRECTORY)).toEqual(expectedChecksums);
  });
});
