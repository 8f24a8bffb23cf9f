import fc from "fast-check";

import { createAssignment } from "./assignment";

/** The best total over every one-to-one pairing; a score of 0 means that there is no edge. */
function findBestTotal([scores, ...otherScores]: number[][], usedRows: number[] = []): number {
  if (!scores) return 0;
  const totals = scores.map((score, row) =>
    usedRows.includes(row) ? 0 : score + findBestTotal(otherScores, [...usedRows, row]),
  );
  return Math.max(findBestTotal(otherScores, usedRows), ...totals);
}

test("finds the same total as an exhaustive search, and uses each row once", () => {
  const matrix = fc.array(fc.array(fc.nat(9), { maxLength: 5 }), { maxLength: 5 });

  const property = fc.property(matrix, (scores) => {
    const assignment = createAssignment();
    scores.forEach((entryScores, entry) =>
      assignment.addEntry(
        entry,
        entryScores.map((score, row) => ({ entry, row, score })),
      ),
    );
    const edges = assignment.listEdges();

    expect(edges.reduce((total, { score }) => total + score, 0)).toBe(findBestTotal(scores));
    expect(new Set(edges.map(({ row }) => row)).size).toBe(edges.length);
  });

  fc.assert(property, { seed: 6, numRuns: 500 });
});
