import { createHash } from "node:crypto";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import type { Manifest } from "@/features/backup/lib/backup-format";
import { createBackup } from "@/features/backup/repositories/backup-repository";
import { commitRestore, stageRestore } from "@/features/backup/repositories/restore-repository";
import type { PickedDocument } from "@/services/document-picker";
import { CACHE_DIRECTORY } from "@/services/file-store";
import type { Services } from "@/services/services";
import type { Store } from "@/services/store";

import { createTestServices } from "./records";

export const BACKUP_NAME = "Wardbook-backup-2026-06-15.zip";

type ArchiveEntries = Record<string, Uint8Array>;

export async function createBackupBytes(store: Store): Promise<Uint8Array> {
  return store.files.readBytes((await createBackup(store)).path);
}

export async function writePickedDocument(
  services: Services,
  bytes: Uint8Array,
  name = BACKUP_NAME,
): Promise<PickedDocument> {
  const path = `${CACHE_DIRECTORY}/picked/${services.createId()}`;
  await services.files.writeBytes(path, bytes);
  return { name, byteCount: bytes.length, path };
}

export async function restoreBytes(
  services: Services,
  bytes: Uint8Array,
  currentStore: Store | null,
): Promise<void> {
  const staged = await stageRestore(services, await writePickedDocument(services, bytes));
  await commitRestore(services, staged, currentStore);
}

export function readManifest(bytes: Uint8Array): Manifest {
  return JSON.parse(strFromU8(unzipSync(bytes)["wardbook-manifest.json"] ?? new Uint8Array()));
}

/** An entry whose value in `changes` is null is removed. */
export function replaceEntries(bytes: Uint8Array, changes: Record<string, Uint8Array | null>) {
  const entries = Object.entries({ ...unzipSync(bytes), ...changes }).filter(([, data]) => data);
  return zipSync(Object.fromEntries(entries) as ArchiveEntries, { level: 0 });
}

export function replaceManifest(bytes: Uint8Array, changes: Partial<Manifest>): Uint8Array {
  const manifestBytes = strToU8(JSON.stringify({ ...readManifest(bytes), ...changes }));
  return replaceEntries(bytes, { "wardbook-manifest.json": manifestBytes });
}

/** Runs `sql` on the archive's database and updates its checksum, so only its content is wrong. */
export async function modifyDatabase(bytes: Uint8Array, sql: string): Promise<Uint8Array> {
  const { files, sqlDriver } = createTestServices();
  await files.writeBytes("copy.db", unzipSync(bytes)["wardbook.db"] ?? new Uint8Array());
  const connection = await sqlDriver.open("copy.db");
  await connection.execute(sql);
  await connection.close();

  const databaseBytes = await files.readBytes("copy.db");
  const sha256 = createHash("sha256").update(databaseBytes).digest("hex");
  return replaceManifest(replaceEntries(bytes, { "wardbook.db": databaseBytes }), {
    files: readManifest(bytes).files.map((file) =>
      file.path === "wardbook.db" ? { ...file, sha256 } : file,
    ),
  });
}
