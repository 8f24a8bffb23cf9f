import * as fs from "node:fs";
import { join } from "node:path";

import { Zip, ZipPassThrough } from "fflate";

import type { FileStore } from "@/services/file-store";
import type { ZipArchiver, ZipEntry } from "@/services/zip-archiver";

/** The sizes of the fixed parts of the records in PKWARE's zip specification. */
const END_RECORD_SIZE = 22;
const CENTRAL_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;

function readRange(path: string, position: number, length: number): Buffer {
  const buffer = Buffer.alloc(length);
  const descriptor = fs.openSync(path, "r");
  fs.readSync(descriptor, buffer, 0, length, position);
  fs.closeSync(descriptor);
  return buffer;
}

/** Supports only what `create` writes: uncompressed entries without extra fields or comments. */
function readCentralDirectory(archivePath: string): (ZipEntry & { dataOffset: number })[] {
  const end = readRange(
    archivePath,
    fs.statSync(archivePath).size - END_RECORD_SIZE,
    END_RECORD_SIZE,
  );
  const directory = readRange(archivePath, end.readUInt32LE(16), end.readUInt32LE(12));
  const entries = [];
  for (let offset = 0; offset < directory.length;) {
    const nameLength = directory.readUInt16LE(offset + 28);
    const nameOffset = offset + CENTRAL_HEADER_SIZE;
    entries.push({
      path: directory.toString("utf8", nameOffset, nameOffset + nameLength),
      byteCount: directory.readUInt32LE(offset + 24),
      isDirectory: false,
      dataOffset: directory.readUInt32LE(offset + 42) + LOCAL_HEADER_SIZE + nameLength,
    });
    offset = nameOffset + nameLength;
  }
  return entries;
}

/** Holds one file in memory at a time, like the phone's native archiver. For benchmarks. */
export function createStreamingZipArchiver(rootDirectory: string, files: FileStore): ZipArchiver {
  const resolvePath = (...segments: string[]) => join(rootDirectory, ...segments);

  return {
    async create(sourceDirectory, archivePath) {
      const descriptor = fs.openSync(resolvePath(archivePath), "wx");
      const archive = new Zip((error, chunk) => {
        if (error) throw error;
        fs.writeSync(descriptor, chunk);
      });
      const paths = fs.readdirSync(resolvePath(sourceDirectory), {
        recursive: true,
        encoding: "utf8",
      });
      for (const path of paths) {
        if (!fs.statSync(resolvePath(sourceDirectory, path)).isFile()) continue;
        const entry = new ZipPassThrough(path);
        archive.add(entry);
        entry.push(await files.readBytes(`${sourceDirectory}/${path}`), true);
      }
      archive.end();
      fs.closeSync(descriptor);
    },
    listEntries: async (archivePath) => readCentralDirectory(resolvePath(archivePath)),
    async extract(archivePath, targetDirectory) {
      const absolutePath = resolvePath(archivePath);
      for (const { path, byteCount, dataOffset } of readCentralDirectory(absolutePath)) {
        const bytes = readRange(absolutePath, dataOffset, byteCount);
        await files.writeBytes(`${targetDirectory}/${path}`, bytes);
      }
    },
  };
}
