import { createBackup, shareBackup } from "@/features/backup/repositories/backup-repository";
import { eraseAllData } from "@/features/backup/repositories/erase-repository";
import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";

import { loadSampleRecords } from "@dev/sample/load-sample-records";
import { createRandom } from "@dev/sample/random";
import { restoreBytes } from "@test/backups";
import { addReceipt, createTestServices } from "@test/records";
import { launchStore, listFiles, readStoredState } from "@test/stored-state";

async function loadRandomRecords(store, seed) {
  const { pickInteger } = createRandom(seed);
  const periodId = await loadSampleRecords(store, {
    seed,
    year: 2026,
    transactionCount: pickInteger(1, 90),
    visitCount: pickInteger(4, 20),
    decisionCount: pickInteger(0, 10),
    conditionCount: pickInteger(0, 10),
    visitPhotoCount: pickInteger(0, 10),
    createJpeg: async () => ({
      width: 48,
      height: 64,
      bytes: Uint8Array.from({ length: pickInteger(1, 2000) }, () => pickInteger(0, 255)),
    }),
  });
  const receipt = await addReceipt(
    { store, periodId },
    { amount: "99,999,999.99", party: "Nguyễn 李 🙂 '; --", category: "Royalties" },
  );
  await saveStatement(store, periodId, {
    accounts: [{ name: "Checking", balance: String(pickInteger(-900, 9000)) }],
    unclearedIds: [receipt.id],
  });
  if (seed % 2 === 0) await closePeriod(store, periodId);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "backup, erase and restore give identical rows and photo bytes for seed %d",
  async (seed) => {
    const services = createTestServices();
    const store = await launchStore(services);
    await loadRandomRecords(store, seed);
    const backup = await createBackup(store);
    await shareBackup(store, backup);
    const backupBytes = await services.files.readBytes(backup.path);
    const expectedState = await readStoredState(store);

    await eraseAllData(store);
    expect(listFiles(services)).toEqual([]);
    await restoreBytes(services, backupBytes, await launchStore(services));

    expect(await readStoredState(await launchStore(services))).toEqual(expectedState);
  },
);
