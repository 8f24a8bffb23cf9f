import { strToU8, zipSync } from "fflate";

import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import {
  getSettings,
  updateSettings,
} from "@/features/preferences/repositories/settings-repository";
import { periods } from "@/lib/db/schema";

import {
  createBackupBytes,
  modifyDatabase,
  readManifest,
  replaceEntries,
  replaceManifest,
  restoreBytes,
  writePickedDocument,
} from "@test/backups";
import { addDisbursement, createPhoto, createTestContext } from "@test/records";
import { computeChecksums, launchStore, readStoredState } from "@test/stored-state";

import { stageRestore } from "./restore-repository";

const TEXT = strToU8("text");
let backup;
let photoPath;

beforeAll(async () => {
  const context = await createTestContext();
  await addDisbursement(context);
  backup = await createBackupBytes(context.store);
  photoPath = readManifest(backup).files[1].path;
});

describe("stageRestore", () => {
  test("reports what the backup holds", async () => {
    const { services } = await createTestContext();

    expect(await stageRestore(services, await writePickedDocument(services, backup))).toMatchObject(
      {
        wardName: "Sample Ward",
        createdAt: services.clock.now().toISOString(),
        periodRanges: [{ startDate: "2026-01-01", endDate: "2026-12-31" }],
        counts: { transactions: 1, photos: 1 },
        missingPhotoCount: 0,
      },
    );
  });

  test("accepts a backup whose photo was missing when it was created", async () => {
    const { services, store, periodId } = await createTestContext();
    const photo = await createPhoto(store);
    await addDisbursement({ store, periodId }, { photos: [photo] });
    await store.files.remove(getPhotoPath(store, photo.fileName));
    const document = await writePickedDocument(services, await createBackupBytes(store));

    expect(await stageRestore(services, document)).toMatchObject({ missingPhotoCount: 1 });
  });

  test("accepts the directory entry that Android's archiver writes", async () => {
    const { services } = await createTestContext();
    const bytes = replaceEntries(backup, { "photos/": new Uint8Array() });

    const staged = await stageRestore(services, await writePickedDocument(services, bytes));

    expect(staged.counts.photos).toBe(1);
  });

  const changeEntry = (path, data) => replaceEntries(backup, { [path]: data });
  const changeRows = (sql) => modifyDatabase(backup, `PRAGMA foreign_keys = OFF; ${sql}`);

  test.each([
    ["a truncated zip", "truncated", () => backup.slice(0, backup.length / 2)],
    ["an empty file", "truncated", () => new Uint8Array()],
    ["another app's zip", "notBackup", () => zipSync({ "manifest.json": TEXT })],
    ["a missing photo", "missingFile", () => changeEntry(photoPath, null)],
    ["a missing database", "missingFile", () => changeEntry("wardbook.db", null)],
    ["a missing manifest", "missingFile", () => changeEntry("wardbook-manifest.json", null)],
    ["an altered photo", "alteredFile", () => changeEntry(photoPath, TEXT)],
    ["an altered database", "alteredFile", () => changeEntry("wardbook.db", TEXT)],
    ["a malformed manifest", "alteredFile", () => changeEntry("wardbook-manifest.json", TEXT)],
    ["an extra file", "alteredFile", () => changeEntry("wardbook.db-journal", TEXT)],
    ["counts that differ", "alteredFile", () => changeRows("DELETE FROM transactions")],
    ["a newer format", "newerFormat", () => replaceManifest(backup, { formatVersion: 2 })],
    ["a newer database", "newerFormat", () => changeRows("PRAGMA user_version = 99")],
    ["a parent path", "unsafePath", () => changeEntry("photos/../../records-1/wardbook.db", TEXT)],
    ["a backslash path", "unsafePath", () => changeEntry("..\\photo.jpg", TEXT)],
    ["an absolute path", "unsafePath", () => changeEntry("/photo.jpg", TEXT)],
    ["a path in a photo row", "unsafePath", () => changeRows("UPDATE photos SET file_name = '..'")],
    ["no ward", "invalidDatabase", () => changeRows("DELETE FROM wards")],
    ["a missing table", "invalidDatabase", () => changeRows("DROP TABLE visits")],
    ["a broken foreign key", "invalidDatabase", () => changeRows("DELETE FROM periods")],
  ])("rejects %s as %s and changes no file", async (_, reason, createBytes) => {
    const { services } = await createTestContext();
    const expectedChecksums = await computeChecksums(services, ".");
    const document = await writePickedDocument(services, await createBytes());

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason });
    expect(await computeChecksums(services, ".")).toEqual(expectedChecksums);
  });

  test("rejects a file of another type as notBackup", async () => {
    const { services } = await createTestContext();
    const document = await writePickedDocument(services, TEXT, "worksheet.pdf");

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason: "notBackup" });
  });

  test("rejects an oversized file without reading it", async () => {
    const { services } = await createTestContext();
    const document = { name: "large.zip", byteCount: 20_000_000_001, path: "cache/absent" };

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason: "tooLarge" });
  });

  test("rejects oversized contents without extracting them", async () => {
    const { services } = await createTestContext();
    services.zipArchiver.listEntries = async () => [
      { path: "wardbook-manifest.json", byteCount: 100, isDirectory: false },
      { path: "wardbook.db", byteCount: 20_000_000_000, isDirectory: false },
    ];
    const document = await writePickedDocument(services, backup);

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason: "tooLarge" });
  });

  test("refuses before extracting when free space is short", async () => {
    const { services } = await createTestContext();
    services.files.getFreeByteCount = async () => 1000;
    const extract = jest.spyOn(services.zipArchiver, "extract");

    await expect(restoreBytes(services, backup, null)).rejects.toThrow("freeByteCount 1000");
    expect(extract).not.toHaveBeenCalled();
  });
});

describe("commitRestore", () => {
  test("drops the other phone's reports, drafts, analytics and notification ids", async () => {
    const { services, store } = await createTestContext();
    const bytes = await modifyDatabase(
      backup,
      `INSERT INTO reports (period_id, created_at, source_key, file_paths)
         SELECT id, '', '', '[]' FROM periods;
       INSERT INTO drafts VALUES ('d', NULL, 'visit', '/', '{}', '');
       INSERT INTO analytics_events VALUES (1, 'app_opened', 1, '');
       UPDATE periods SET reminder_notification_id = 'other-phone'`,
    );

    await restoreBytes(services, bytes, store);

    const restoredStore = await launchStore(services);
    const { rowsByTable } = await readStoredState(restoredStore);
    expect(rowsByTable).toMatchObject({ reports: [], drafts: [], analytics_events: [] });
    expect(await restoredStore.database.read((session) => session.select().from(periods))).toEqual([
      expect.objectContaining({ reminderNotificationId: null }),
    ]);
  });

  test("keeps this phone's app lock on and its analytics off", async () => {
    const { services, store } = await createTestContext();
    await updateSettings(store, { appLockEnabled: true, analyticsEnabled: false });

    await restoreBytes(services, backup, store);

    expect(await getSettings(await launchStore(services))).toMatchObject({
      appLockEnabled: true,
      analyticsEnabled: false,
    });
  });

  test("adopts the backup's app lock and analytics opt-out", async () => {
    const { services, store } = await createTestContext();
    const sql = "UPDATE settings SET app_lock_enabled = 1, analytics_enabled = 0";

    await restoreBytes(services, await modifyDatabase(backup, sql), store);

    expect(await getSettings(await launchStore(services))).toMatchObject({
      appLockEnabled: true,
      analyticsEnabled: false,
    });
  });

  test("turns analytics off when this phone's settings are unreadable", async () => {
    const { services } = await createTestContext();

    await restoreBytes(services, backup, null);

    expect((await getSettings(await launchStore(services))).analyticsEnabled).toBe(false);
  });

  test("keeps the old records active when the rename leaves a partial copy", async () => {
    const { services, store } = await createTestContext();
    services.files.move = async (_, targetPath) => {
      await services.files.writeBytes(`${targetPath}/wardbook.db`, TEXT);
      throw new Error("ENOSPC");
    };

    await expect(restoreBytes(services, backup, store)).rejects.toThrow("ENOSPC");

    expect((await launchStore(services)).recordSetDirectory).toBe("documents/records-1");
  });

  test("cancels the reminders of the replaced records", async () => {
    const { services, store } = await createTestContext();

    await restoreBytes(services, backup, store);

    expect(services.reminders.calls.at(-1)).toEqual(["cancelAll"]);
  });
});
