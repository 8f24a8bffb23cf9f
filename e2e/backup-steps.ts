import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { pressButton } from "./preview";

export async function downloadBackup(page: Page): Promise<Buffer> {
  const download = page.waitForEvent("download");
  await pressButton(page, "Create backup");
  return readFile(await (await download).path());
}

export async function chooseBackupFile(
  page: Page,
  bytes: Uint8Array,
  name = "Wardbook-backup.zip",
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose backup file");
  const file = { name, mimeType: "application/zip", buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}
