/** Saves a ledger through the real repositories and writes its worksheet. */
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

import { generateReport } from "@/features/report/lib/generate-report";
import { DEFAULT_SECTIONS } from "@/features/report/lib/worksheet";
import { openStore } from "@/features/startup/lib/open-store";

import { createNodeServices } from "@test/services/node-services";
import { removeTemporaryDirectories } from "@test/services/temporary-directories";

import { describeError, loadLedger } from "../sample/load-ledger";

async function writeSampleReport(): Promise<void> {
  // npm runs a script in the package's root; INIT_CWD is the directory that it was called from.
  const [ledgerPath, outputPath] = process.argv
    .slice(2)
    .map((path) => resolve(process.env.INIT_CWD ?? ".", path));
  if (!ledgerPath || !outputPath) {
    throw new Error("Usage: npm run report:sample -- LEDGER.json OUTPUT.pdf");
  }

  // TextDecoder drops a byte-order mark, which JSON.parse rejects.
  const json = new TextDecoder().decode(readFileSync(ledgerPath));
  const store = await openStore(createNodeServices());
  const periodId = await loadLedger(store, json);
  const { paths } = await generateReport(store, { periodId, sections: DEFAULT_SECTIONS });
  mkdirSync(dirname(outputPath), { recursive: true });
  // A worksheet without photos has one volume.
  for (const path of paths) writeFileSync(outputPath, await store.files.readBytes(path));
  console.log(`Wrote ${outputPath}`);
}

writeSampleReport()
  .catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  })
  .finally(removeTemporaryDirectories);
