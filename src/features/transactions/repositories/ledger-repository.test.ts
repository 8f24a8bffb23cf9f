import { addReceipt, createTestContext } from "@test/records";

import { getLedgerPage } from "./ledger-repository";

test("pages of equal dates list every row once, latest entry first", async () => {
  const context = await createTestContext();
  for (let amount = 1; amount <= 60; amount += 1)
    await addReceipt(context, { amount: String(amount) });

  const amounts = [];
  let cursor = null;
  do {
    const page = await getLedgerPage(
      context.store,
      { periodId: context.periodId, type: "receipt" },
      cursor,
    );
    amounts.push(...page.rows.map((row) => row.amountCents / 100));
    cursor = page.nextCursor;
  } while (cursor);

  expect(amounts).toEqual(Array.from({ length: 60 }, (_, index) => 60 - index));
});
