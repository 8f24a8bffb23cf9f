/** Adds to each row the total up to and including it. `rows` start at the newest entry. */
export function addRunningTotals<Row extends { amountCents: number }>(
  rows: Row[],
  totalCents: number,
): (Row & { runningTotalCents: number })[] {
  let remainingCents = totalCents;
  return rows.map((row) => {
    const runningTotalCents = remainingCents;
    remainingCents -= row.amountCents;
    return { ...row, runningTotalCents };
  });
}
