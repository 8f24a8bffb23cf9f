import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { chooseBackupFile } from "../backup-steps";
import { captureScreen, captureState } from "../capture";
import { changePreviewState, openPreview, pressButton, test } from "../preview";

const BACKUP = readFileSync("test/fixtures/format-1/backup.zip");
const ENTRIES = unzipSync(BACKUP);
const TEXT = strToU8("text");

/** The backup with `changes` merged into its manifest, and TEXT as its database. */
function replaceDatabase(changes: object = {}): Uint8Array {
  const manifest = JSON.parse(strFromU8(ENTRIES["wardbook-manifest.json"] ?? TEXT));
  const manifestBytes = strToU8(JSON.stringify({ ...manifest, ...changes }));
  return zipSync({ ...ENTRIES, "wardbook-manifest.json": manifestBytes, "wardbook.db": TEXT });
}

const TEXT_AS_DATABASE = {
  path: "wardbook.db",
  byteCount: TEXT.length,
  sha256: createHash("sha256").update(TEXT).digest("hex"),
};

/** The screenshot's name, the picked file, and a part of the expected message. */
const REFUSALS: [string, Uint8Array, string][] = [
  ["truncated", BACKUP.subarray(0, 1000), "is incomplete"],
  ["not-backup", zipSync({ "notes.txt": TEXT }), "isn’t a Wardbook backup"],
  ["nested-backup", zipSync({ "Wardbook-backup.zip": BACKUP }), "backups inside it"],
  ["missing-file", zipSync({ "wardbook.db": TEXT }), "is missing"],
  ["altered-file", replaceDatabase(), "changed or damaged"],
  ["invalid-database", replaceDatabase({ files: [TEXT_AS_DATABASE] }), "can’t be read"],
  ["newer-format", replaceDatabase({ formatVersion: 2 }), "newer Wardbook"],
  ["unsafe-path", zipSync({ "../notes.txt": TEXT }), "isn’t safe to open"],
  ["too-large", zipSync({ "wardbook-manifest.json": new Uint8Array(20_000_001) }), "too large"],
];

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).first().waitFor();
}

test("restore refusals", async ({ page }) => {
  await openPreview(page, "empty", "/settings/backup");
  await pressButton(page, "Restore from a backup");
  for (const [name, bytes, message] of REFUSALS) {
    await chooseBackupFile(page, bytes);
    await waitForText(page, message);
    await captureState(page, `restore-refusal-${name}`);
  }

  await chooseBackupFile(page, TEXT, "wardbook.db");
  await waitForText(page, "was unzipped");
  await captureScreen(page, "restore-refusal-unzipped-backup");

  await page.evaluate(() => {
    window.preview.services.files.getFreeByteCount = async () => 1_000_000;
  });
  await chooseBackupFile(page, BACKUP);
  await waitForText(page, "more free space");
  await captureState(page, "restore-refusal-free-space");

  await page.evaluate(() => {
    window.preview.services.zipArchiver.listEntries = async () => [
      { path: "wardbook-manifest.json", byteCount: 100, isDirectory: false, isEncrypted: true },
    ];
  });
  await chooseBackupFile(page, BACKUP);
  await waitForText(page, "given a password");
  await captureState(page, "restore-refusal-encrypted");

  await changePreviewState(page, { isStorageFull: true });
  await chooseBackupFile(page, BACKUP);
  await waitForText(page, "storage is full");
  await captureState(page, "restore-refusal-storage-full");
});
