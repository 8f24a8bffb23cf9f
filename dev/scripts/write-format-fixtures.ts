/** Writes test/fixtures/format-<version>. A released format's fixtures are never regenerated. */
import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";

import { FORMAT_VERSION } from "@/features/backup/lib/backup-format";
import { createBackup } from "@/features/backup/repositories/backup-repository";
import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import { openStore } from "@/features/startup/lib/open-store";
import { toLocalDate } from "@/lib/dates";

import { createJpeg } from "@test/services/node-images";
import { createNodeServices } from "@test/services/node-services";
import { removeTemporaryDirectories } from "@test/services/temporary-directories";

import { loadSampleRecords } from "../sample/load-sample-records";

const OUTPUT_DIRECTORY = join(__dirname, `../../test/fixtures/format-${FORMAT_VERSION}`);
const PHOTO_SIZE = { width: 24, height: 32 };

async function writeFixtures(): Promise<void> {
  const services = createNodeServices();
  services.clock.setNow(toLocalDate("2027-01-15"));
  let idCount = 0;
  let photoCount = 0;
  const store = await openStore({ ...services, createId: () => `id-${(idCount += 1)}` });
  const periodId = await loadSampleRecords(store, {
    seed: 1,
    year: 2026,
    transactionCount: 8,
    visitCount: 4,
    decisionCount: 3,
    conditionCount: 3,
    visitPhotoCount: 2,
    createJpeg: async () => ({ ...PHOTO_SIZE, bytes: createJpeg(PHOTO_SIZE, (photoCount += 1)) }),
  });
  await saveStatement(store, periodId, {
    accounts: [{ name: "Checking", balance: "20,000.00" }],
    unclearedIds: ["transaction-8"],
  });
  await closePeriod(store, periodId);
  const backup = await createBackup(store);
  await store.database.close();

  const copyToOutput = (path: string, name: string) =>
    cpSync(join(services.rootDirectory, path), join(OUTPUT_DIRECTORY, name), { recursive: true });
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  copyToOutput("documents", "documents");
  copyToOutput(backup.path, "backup.zip");
  console.log(`Wrote ${OUTPUT_DIRECTORY}`);
}

void writeFixtures().finally(removeTemporaryDirectories);
