import { strFromU8, unzipSync } from "fflate";

import { saveDraft } from "@/features/drafts/repositories/draft-repository";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { getSettings } from "@/features/preferences/repositories/settings-repository";

import { createBackupBytes, readManifest } from "@test/backups";
import { addDisbursement, addReceipt, createPhoto, createTestContext } from "@test/records";
import { listFiles } from "@test/stored-state";

import { hasChangesSinceBackup } from "../lib/backup-suggestion";
import { createBackup, shareBackup } from "./backup-repository";

async function createContextWithVoucher() {
  const context = await createTestContext();
  const photo = await createPhoto(context.store);
  await addDisbursement(context, { photos: [photo] });
  return { ...context, photo };
}

describe("createBackup", () => {
  test("archives the manifest, the database and each photo", async () => {
    const { store, photo } = await createContextWithVoucher();

    const entryPaths = Object.keys(unzipSync(await createBackupBytes(store))).sort();

    expect(entryPaths).toEqual([
      `photos/${photo.fileName}`,
      "wardbook-manifest.json",
      "wardbook.db",
    ]);
  });

  test("writes the format version, the counts and a checksum for each file", async () => {
    const { store, photo } = await createContextWithVoucher();

    expect(readManifest(await createBackupBytes(store))).toMatchObject({
      formatVersion: 1,
      counts: { periods: 1, transactions: 1, visits: 0, photos: 1 },
      files: [
        { path: "wardbook.db", sha256: expect.stringMatching(/^[0-9a-f]{64}$/) },
        { sha256: await store.files.computeSha256(getPhotoPath(store, photo.fileName)) },
      ],
    });
  });

  test("leaves only the archive in the cache, under a name without the ward's", async () => {
    const { store, services } = await createContextWithVoucher();

    await createBackup(store);

    expect(listFiles(services, "cache")).toEqual([
      expect.stringMatching(/\/Wardbook-backup-2026-06-15\.zip$/),
    ]);
  });

  test("omits a draft's text and photos", async () => {
    const { store, periodId } = await createTestContext();
    const formValues = { notes: "Unsaved remark", photos: [await createPhoto(store)] };
    await saveDraft(store, { id: "d", periodId, label: "visit", href: "/", formValues });

    const entries = unzipSync(await createBackupBytes(store));

    expect(Object.keys(entries)).toHaveLength(2);
    expect(strFromU8(entries["wardbook.db"], true)).not.toContain("Unsaved remark");
  });

  test("counts a missing photo file and still succeeds", async () => {
    const { store, photo } = await createContextWithVoucher();
    await store.files.remove(getPhotoPath(store, photo.fileName));

    expect(await createBackup(store)).toMatchObject({ missingPhotoCount: 1 });
  });

  test("rejects and deletes an archive whose photo was truncated while copying", async () => {
    const { store, services } = await createContextWithVoucher();
    store.files.copy = (_, targetPath) => store.files.writeBytes(targetPath, new Uint8Array(9));

    await expect(createBackup(store)).rejects.toMatchObject({ reason: "alteredFile" });
    expect(listFiles(services, "cache")).toEqual([]);
  });

  test("refuses before copying photos when free space is short", async () => {
    const { store } = await createContextWithVoucher();
    store.files.getFreeByteCount = async () => 1000;
    const copy = jest.spyOn(store.files, "copy");

    await expect(createBackup(store)).rejects.toThrow("exceeds freeByteCount 1000");
    expect(copy).not.toHaveBeenCalled();
  });
});

describe("shareBackup", () => {
  test("is what records the last backup", async () => {
    const { store } = await createTestContext();
    const backup = await createBackup(store);
    expect((await getSettings(store)).lastBackupAt).toBeNull();

    await shareBackup(store, backup);

    expect((await getSettings(store)).lastBackupAt).toBe(store.clock.now().toISOString());
  });

  test("counts a record saved after the snapshot as a change", async () => {
    const context = await createTestContext();
    const backup = await createBackup(context.store);
    await addReceipt(context);

    await shareBackup(context.store, backup);

    expect(hasChangesSinceBackup(await getSettings(context.store))).toBe(true);
  });
});
