import { execFileSync } from "node:child_process";

import type { NodeServices } from "./services/node-services";

/**
 * The text of each page, with every run of whitespace reduced to one space. It runs in a child
 * process, so that it also completes under Jest's fake timers.
 */
export function readPdfPages(pdf: Uint8Array): string[] {
  const output = execFileSync(process.execPath, [require.resolve("./extract-pdf-text.mjs")], {
    input: pdf,
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  return (JSON.parse(output) as string[]).map((text) => text.replace(/\s+/g, " "));
}

/** The pages of the file that was last passed to the share sheet. */
export async function readSharedPdfPages({ files, sharedPaths }: NodeServices): Promise<string[]> {
  const path = sharedPaths.at(-1);
  if (!path) throw new Error("shareSheet.share has not been called.");
  return readPdfPages(await files.readBytes(path));
}
