import { parseArgs } from "node:util";

import { type YearResult, evaluateYear } from "@dev/simulation/evaluate-year";
import { FAULT_KINDS } from "@dev/simulation/inject-fault";

const TARGET_ACCURACY = 0.99;

const { values: options } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    years: { type: "string", default: "1000" },
    failures: { type: "boolean" },
    check: { type: "boolean" },
  },
});

function parsePositiveInteger(name: "seed" | "years"): number {
  if (/^[1-9]\d*$/.test(options[name])) return Number(options[name]);
  throw new Error(`--${name} must be a positive integer, not "${options[name]}".`);
}

function getMedian(values: number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

function formatRow(label: string, results: YearResult[]): string {
  const formatShare = (count: number) => `${((100 * count) / results.length).toFixed(1)}%`;
  const ranks = results.map(({ hintRank }) => hintRank).filter((rank) => rank !== null);
  const cells = [
    label,
    results.length,
    formatShare(results.filter(({ isFaultFound }) => isFaultFound).length),
    formatShare(results.filter(({ isExact }) => isExact).length),
    formatShare(ranks.length),
    getMedian(ranks) ?? "none",
  ];
  return `| ${cells.join(" | ")} |`;
}

function printFailure({ kind, expectedFindings, actualFindings }: YearResult, seed: number): void {
  console.log(`Seed ${seed}, ${kind}`);
  for (const text of expectedFindings) {
    if (!actualFindings.includes(text)) console.log(`  expected: ${text}`);
  }
  for (const text of actualFindings) {
    if (!expectedFindings.includes(text)) console.log(`  reported: ${text}`);
  }
}

const firstSeed = parsePositiveInteger("seed");
const results = Array.from({ length: parsePositiveInteger("years") }, (_, index) => {
  const result = evaluateYear(firstSeed + index);
  if (options.failures && !result.isExact) printFailure(result, firstSeed + index);
  return result;
});

console.log(
  "| Fault | Years | Found | Found, and nothing else | Among the hints | Median hint rank |",
);
console.log("|---|---|---|---|---|---|");
for (const kind of FAULT_KINDS) {
  const kindResults = results.filter((result) => result.kind === kind);
  if (kindResults.length > 0) console.log(formatRow(kind, kindResults));
}
console.log(formatRow("All", results));
console.log(
  `\nMedian year: ${getMedian(results.map(({ entryCount }) => entryCount))} entries, ` +
    `${getMedian(results.map(({ suggestionCount }) => suggestionCount))} suggestions to confirm.`,
);
const exactCount = results.filter(({ isExact }) => isExact).length;
if (options.check && exactCount < TARGET_ACCURACY * results.length) process.exitCode = 1;
