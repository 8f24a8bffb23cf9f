import { rmSync } from "node:fs";
import { join } from "node:path";

import type { Services } from "@/services/services";

import type { NodeServices } from "../services/node-services";
import { listFiles } from "../stored-state";

/**
 * "error": one call fails and the app continues.
 * "crash": the process is killed during that call, so no later call has any effect.
 */
export type FaultMode = "error" | "crash";

export interface FaultInjector {
  services: Services;
  /** Counts storage calls from now on, and fails the one at the zero-based `callIndex`. */
  arm(callIndex: number, mode: FaultMode): void;
  /** The name of the call that failed, or null if `callIndex` was never reached. */
  getFailedCallName(): string | null;
}

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** For each call that is not atomic, the effect that it leaves when it stops halfway. */
function createPartialEffects(services: NodeServices): Record<string, AsyncMethod | undefined> {
  const { files, rootDirectory, zipArchiver } = services;
  const writeFragment = (path: string) => files.writeBytes(path, new Uint8Array(7));

  async function removeFirstFile(directory: string) {
    if ((await files.list(directory)).length === 0) return;
    const [path] = listFiles(services, directory);
    if (path) rmSync(join(rootDirectory, directory, path));
  }

  return {
    remove: removeFirstFile,
    writeBytes: writeFragment,
    writeSnapshot: writeFragment,
    writeJpeg: ({ outputPath }: { outputPath: string }) => writeFragment(outputPath),
    copy: (_: string, targetPath: string) => writeFragment(targetPath),
    create: (_: string, archivePath: string) => writeFragment(archivePath),
    async extract(archivePath: string, targetDirectory: string) {
      await zipArchiver.extract(archivePath, targetDirectory);
      await removeFirstFile(targetDirectory);
    },
  };
}

/** Wraps every file, SQL, archive and image call of `services`. */
export function createFaultInjector(services: NodeServices): FaultInjector {
  const partialEffects = createPartialEffects(services);
  let remainingCallCount = Infinity;
  let faultMode: FaultMode = "error";
  let failedCallName: string | null = null;

  function wrapMethod(name: string, method: AsyncMethod): AsyncMethod {
    return async (...parameters) => {
      if (failedCallName && faultMode === "crash") throw new Error("The process was killed.");
      remainingCallCount -= 1;
      if (remainingCallCount !== -1) return method(...parameters);
      failedCallName = name;
      await partialEffects[name]?.(...parameters);
      throw new Error(`Injected failure in ${name}.`);
    };
  }

  function wrapMethods<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, fn]) => [name, wrapMethod(name, fn)]);
    return Object.fromEntries(entries);
  }

  return {
    services: {
      ...services,
      files: { ...wrapMethods(services.files), getUri: services.files.getUri },
      imageProcessor: wrapMethods(services.imageProcessor),
      zipArchiver: wrapMethods(services.zipArchiver),
      sqlDriver: wrapMethods({
        open: async (path: string) => wrapMethods(await services.sqlDriver.open(path)),
      }),
    },
    arm(callIndex, mode) {
      remainingCallCount = callIndex;
      faultMode = mode;
    },
    getFailedCallName: () => failedCallName,
  };
}
