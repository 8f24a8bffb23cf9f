import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";

import type { FileStore } from "@/services/file-store";

/** Real files under `rootDirectory`. The calls are synchronous, so fake timers cannot outrun them. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);

  function createParents(path: string): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function prepareNewPath(path: string): string {
    if (fs.existsSync(resolvePath(path))) throw new Error(`targetPath ${path} already exists.`);
    return createParents(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    exists: async (path) => fs.existsSync(resolvePath(path)),
    async list(directory) {
      const stats = fs.statSync(resolvePath(directory), { throwIfNoEntry: false });
      return stats?.isDirectory() ? fs.readdirSync(resolvePath(directory)) : [];
    },
    getByteCount: async (path) => fs.statSync(resolvePath(path)).size,
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    computeSha256: async (path) =>
      createHash("sha256")
        .update(fs.readFileSync(resolvePath(path)))
        .digest("hex"),
    readBytes: async (path) => new Uint8Array(fs.readFileSync(resolvePath(path))),
    writeBytes: async (path, bytes) => fs.writeFileSync(createParents(path), bytes),
    async createDirectory(path) {
      fs.mkdirSync(resolvePath(path), { recursive: true });
    },
    copy: async (source, target) => fs.copyFileSync(resolvePath(source), prepareNewPath(target)),
    move: async (source, target) => fs.renameSync(resolvePath(source), prepareNewPath(target)),
    remove: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
  };
}
