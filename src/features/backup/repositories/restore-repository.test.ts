import { strToU8, unzipSync, zipSync } from "fflate";

import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import {
  getSettings,
  updateSettings,
} from "@/features/preferences/repositories/settings-repository";
import { periods } from "@/lib/db/schema";

import {
  BACKUP_NAME,
  createBackupBytes,
  modifyDatabase,
  readManifest,
  replaceEntries,
  replaceManifest,
  restoreBytes,
  writePickedDocument,
} from "@test/backups";
import { addDisbursement, createPhoto, createTestContext } from "@test/records";
import { computeChecksums, launchStore, listFiles, readStoredState } from "@test/stored-state";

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

/** The backup's entries, each under `prefix`. */
function prefixEntries(prefix) {
  const entries = Object.entries(unzipSync(backup));
  return Object.fromEntries(entries.map(([path, data]) => [`${prefix}${path}`, data]));
}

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

  test("accepts a backup without photos", async () => {
    const { services, store } = await createTestContext();
    const document = await writePickedDocument(services, await createBackupBytes(store));

    expect((await stageRestore(services, document)).counts.photos).toBe(0);
  });

  const changeEntry = (path, data) => replaceEntries(backup, { [path]: data });
  const addManifestPath = (path) =>
    replaceManifest(backup, {
      files: [...readManifest(backup).files, { path, byteCount: 0, sha256: "" }],
    });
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
    ["an unlisted database", "alteredFile", () => replaceManifest(backup, { files: [] })],
    ["a listed parent path", "alteredFile", () => addManifestPath("photos/../../photo.jpg")],
    ["a zipped zip", "nestedBackup", () => zipSync({ [BACKUP_NAME]: backup })],
    [
      "two backups",
      "nestedBackup",
      () => zipSync({ ...prefixEntries("a/"), ...prefixEntries("b/") }),
    ],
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

  test.each([
    ["worksheet.pdf", "notBackup"],
    ["wardbook.db", "unzippedBackup"],
    ["wardbook-manifest.json", "unzippedBackup"],
  ])("rejects the file %s as %s", async (name, reason) => {
    const { services } = await createTestContext();
    const document = await writePickedDocument(services, TEXT, name);

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason });
  });

  test("rejects an oversized file without reading it", async () => {
    const { services } = await createTestContext();
    const document = { name: "large.zip", byteCount: 20_000_000_001, path: "cache/absent" };

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason: "tooLarge" });
  });

  test("rejects oversized contents without extracting them", async () => {
    const { services } = await createTestContext();
    services.zipArchiver.listEntries = async () => [
      { path: "wardbook-manifest.json", byteCount: 100 },
      { path: "wardbook.db", byteCount: 20_000_000_000 },
    ];
    const document = await writePickedDocument(services, backup);

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason: "tooLarge" });
  });

  test("rejects a backup that was zipped again with a password", async () => {
    const { services } = await createTestContext();
    services.zipArchiver.listEntries = async () => [
      { path: "wardbook-manifest.json", byteCount: 100, isEncrypted: true },
    ];
    const document = await writePickedDocument(services, backup);

    await expect(stageRestore(services, document)).rejects.toMatchObject({ reason: "encrypted" });
  });

  test("refuses before extracting when free space is short", async () => {
    const { services } = await createTestContext();
    services.files.getFreeByteCount = async () => 1000;
    const extract = jest.spyOn(services.zipArchiver, "extract");

    await expect(restoreBytes(services, backup, null)).rejects.toThrow("freeByteCount 1000");
    expect(extract).not.toHaveBeenCalled();
  });
});

test.each([
  ["Android's directory entry", "", { "photos/": new Uint8Array() }],
  ["an extra journal", "", { "wardbook.db-journal": TEXT }],
  ["Windows's metadata", "", { "desktop.ini": TEXT, "photos/Thumbs.db": TEXT }],
  [
    "macOS's wrapping directory and metadata",
    "Backup #2 (100%)/",
    {
      "Backup #2 (100%)/": new Uint8Array(),
      "Backup #2 (100%)/.DS_Store": TEXT,
      "Backup #2 (100%)/photos/.DS_Store": TEXT,
      "__MACOSX/Backup #2 (100%)/._wardbook-manifest.json": TEXT,
    },
  ],
])("an archive with %s restores only the records", async (_, prefix, extraEntries) => {
  const { services, store } = await createTestContext();

  await restoreBytes(services, zipSync({ ...prefixEntries(prefix), ...extraEntries }), store);
  await launchStore(services);

  expect(listFiles(services)).toEqual([
    `documents/records-2/${photoPath}`,
    "documents/records-2/wardbook.db",
  ]);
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
