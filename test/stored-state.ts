import { cpSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { getTableName, is, sql } from "drizzle-orm";
import { SQLiteTable } from "drizzle-orm/sqlite-core";

import { removeTemporaryFiles, removeUnreferencedFiles } from "@/features/startup/lib/file-cleanup";
import { openStore } from "@/features/startup/lib/open-store";
import * as schema from "@/lib/db/schema";
import { getPhotosDirectory } from "@/services/record-set";
import type { Services } from "@/services/services";
import type { Store } from "@/services/store";

import { type NodeServices, createNodeServices } from "./services/node-services";
import { createTemporaryDirectory } from "./services/temporary-directories";

const TABLES: SQLiteTable[] = Object.values(schema).filter((value) => is(value, SQLiteTable));

/** The storage steps of a launch, with the background cleanup awaited. */
export async function launchStore(services: Services): Promise<Store> {
  await removeTemporaryFiles(services.files);
  const store = await openStore(services);
  await removeUnreferencedFiles(store);
  return store;
}

/**
 * Services on a copy of the files as they are at this instant, in a new directory. The copy has
 * the journal of an open transaction, as the disk has after the process is killed.
 */
export function copyServices(services: NodeServices): NodeServices {
  const rootDirectory = createTemporaryDirectory();
  cpSync(services.rootDirectory, rootDirectory, { recursive: true });
  const copiedServices = createNodeServices(rootDirectory);
  copiedServices.clock.setNow(services.clock.now());
  return copiedServices;
}

/** The sorted paths of all files under `directory`, relative to it. */
export function listFiles({ rootDirectory }: NodeServices, directory = ""): string[] {
  const root = join(rootDirectory, directory);
  if (!statSync(root, { throwIfNoEntry: false })) return [];
  return readdirSync(root, { recursive: true, encoding: "utf8" })
    .filter((path) => statSync(join(root, path)).isFile())
    .sort();
}

/** The SHA-256 of each file under `directory`, by relative path. */
export async function computeChecksums(services: NodeServices, directory: string) {
  const checksums: Record<string, string> = {};
  for (const path of listFiles(services, directory)) {
    checksums[path] = await services.files.computeSha256(`${directory}/${path}`);
  }
  return checksums;
}

/** Every row of every table, and the SHA-256 of every photo file. */
export async function readStoredState({ database, files, recordSetDirectory }: Store) {
  const rowsByTable: Record<string, unknown[]> = {};
  await database.read(async (session) => {
    for (const table of TABLES) {
      rowsByTable[getTableName(table)] = await session.values(
        sql`SELECT * FROM ${table} ORDER BY rowid`,
      );
    }
  });

  const photosDirectory = getPhotosDirectory(recordSetDirectory);
  const photoChecksums: Record<string, string> = {};
  for (const fileName of await files.list(photosDirectory)) {
    photoChecksums[fileName] = await files.computeSha256(`${photosDirectory}/${fileName}`);
  }
  return { rowsByTable, photoChecksums };
}
