import { isDeepStrictEqual } from "node:util";

import { createBackup, shareBackup } from "@/features/backup/repositories/backup-repository";
import { eraseAllData } from "@/features/backup/repositories/erase-repository";
import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { selectPhotos } from "@/features/photos/repositories/photo-rows";
import { openStore } from "@/features/startup/lib/open-store";
import {
  deleteTransaction,
  saveTransaction,
} from "@/features/transactions/repositories/transaction-repository";
import { deleteVisit } from "@/features/visits/repositories/visit-repository";
import { transactions } from "@/lib/db/schema";

import { createBackupBytes, restoreBytes } from "@test/backups";
import { addConditionEntry, addDecision, addVisit } from "@test/care-records";
import { addDisbursement, createPhoto, createTestContext } from "@test/records";
import { copyServices, launchStore, listFiles, readStoredState } from "@test/stored-state";

import { createFaultInjector } from "./fault-injection";

let template;
let periodId;
let disbursement;
let visit;
let otherBackup;

beforeAll(async () => {
  const context = await createTestContext();
  ({ services: template, periodId } = context);
  disbursement = await addDisbursement(context);
  visit = await addVisit(context, { photos: [await createPhoto(context.store)] });

  const otherContext = await createTestContext();
  await addDisbursement(otherContext, { amount: "9.99" });
  otherBackup = await createBackupBytes(otherContext.store);
});

const OPERATIONS = {
  "saving a disbursement": (store) => addDisbursement({ store, periodId }),
  "replacing a voucher": async (store) =>
    saveTransaction(store, {
      ...disbursement,
      values: { ...disbursement.values, amount: "1.00", photos: [await createPhoto(store)] },
    }),
  "saving a visit": async (store) =>
    addVisit({ store, periodId }, { photos: [await createPhoto(store)] }),
  "saving a decision": (store) => addDecision({ store, periodId }),
  "saving a condition entry": (store) => addConditionEntry({ store, periodId }),
  "deleting a disbursement": (store) => deleteTransaction(store, disbursement.id),
  "deleting a visit": (store) => deleteVisit(store, visit.id),
  "closing a period": (store) => closePeriod(store, periodId),
  backup: async (store) => shareBackup(store, await createBackup(store)),
  async restore(store) {
    await restoreBytes(store, otherBackup, store);
    await launchStore(store);
  },
  async erase(store) {
    await eraseAllData(store);
    await launchStore(store);
  },
};

async function countMissingVouchers(store) {
  const rows = await store.database.read((session) => session.select().from(transactions));
  let missingCount = 0;
  for (const { id } of rows.filter(({ type }) => type === "disbursement")) {
    const [photo] = await store.database.read((session) => selectPhotos(session, id));
    const isPresent = photo && (await store.files.exists(getPhotoPath(store, photo.fileName)));
    if (!isPresent) missingCount += 1;
  }
  return missingCount;
}

/** Runs `operation` on a copy of the template with one fault, then launches the app again. */
async function runAndRestart(operation, callIndex, mode) {
  const services = copyServices(template);
  let idCount = 0;
  services.createId = () => `id-${(idCount += 1)}`;
  const injector = createFaultInjector(services);
  const store = await openStore(injector.services);

  injector.arm(callIndex, mode);
  const [{ status }] = await Promise.allSettled([operation(store)]);

  const restartedServices = copyServices(services);
  const restartedStore = await launchStore(restartedServices);
  const outcome = {
    failedCallName: injector.getFailedCallName(),
    isReportedSuccessful: status === "fulfilled",
    state: await readStoredState(restartedStore),
    missingVoucherCount: await countMissingVouchers(restartedStore),
    strayPaths: listFiles(restartedServices).filter(
      (path) => !path.startsWith(`${restartedStore.recordSetDirectory}/`),
    ),
  };
  await restartedStore.database.close();
  return outcome;
}

describe.each(["error", "crash"])("%s at each storage call, then a restart", (mode) => {
  test.each(Object.keys(OPERATIONS))("%s leaves the state from before or after", async (name) => {
    const operation = OPERATIONS[name];
    const before = await runAndRestart(async () => undefined, Infinity, mode);
    const after = await runAndRestart(operation, Infinity, mode);
    expect(after.state).not.toEqual(before.state);

    for (let callIndex = 0; ; callIndex += 1) {
      const outcome = await runAndRestart(operation, callIndex, mode);
      if (outcome.failedCallName === null) break;

      const isUnchanged = isDeepStrictEqual(outcome.state, before.state);
      const expectedState = isUnchanged && !outcome.isReportedSuccessful ? before : after;
      expect({ callIndex, ...outcome }).toEqual({
        callIndex,
        ...outcome,
        state: expectedState.state,
        missingVoucherCount: 0,
        strayPaths: [],
      });
    }
  });
});
