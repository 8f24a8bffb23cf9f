import { getSettings } from "@/features/preferences/repositories/settings-repository";
import { setAsideRecords } from "@/features/startup/lib/set-aside-records";

import { addDisbursement, createTestContext } from "@test/records";
import { launchStore, listFiles } from "@test/stored-state";

import { eraseAllData } from "./erase-repository";

describe("eraseAllData", () => {
  test("deletes the database, photos, PDFs and caches", async () => {
    const context = await createTestContext();
    const { services, store } = context;
    await addDisbursement(context);
    for (const path of ["documents/records-1/reports/a.pdf", "cache/Print/b.pdf"]) {
      await services.files.writeBytes(path, new Uint8Array(1));
    }

    await eraseAllData(store);

    expect(listFiles(services)).toEqual([]);
  });

  test("deletes record sets that were set aside", async () => {
    const { services } = await createTestContext();
    await setAsideRecords(services);

    await eraseAllData(await launchStore(services));

    expect(await services.files.list("documents")).toEqual(["records-3"]);
  });

  test("cancels notifications", async () => {
    const { services, store } = await createTestContext();

    await eraseAllData(store);

    expect(services.reminders.calls.at(-1)).toEqual(["cancelAll"]);
  });

  test("requires the disclaimer again", async () => {
    const { services, store } = await createTestContext();

    await eraseAllData(store);

    expect((await getSettings(await launchStore(services))).disclaimerAcceptedAt).toBeNull();
  });
});
