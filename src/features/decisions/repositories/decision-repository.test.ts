import { addDecision } from "@test/care-records";
import { createTestContext } from "@test/records";

import { getDecision, getDecisionPage } from "./decision-repository";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const readPage = (category, cursor = null) =>
  getDecisionPage(context.store, { periodId: context.periodId, category }, cursor);

describe("saveDecision", () => {
  test("accepts a rationale of 10 characters, and trims it", async () => {
    const { id } = await addDecision(context, { rationale: " Less pain. " });

    expect((await getDecision(context.store, id)).values.rationale).toBe("Less pain.");
  });

  test.each(["", "Less pain", "   Less pain   "])("refuses the rationale %j", async (rationale) => {
    await expect(addDecision(context, { rationale })).rejects.toThrow("at least 10 characters");
  });

  test.each(["", "dietary"])("refuses the category %j", async (category) => {
    await expect(addDecision(context, { category })).rejects.toThrow("Choose a category");
  });
});

describe("getDecisionPage", () => {
  test("filters by category, newest first", async () => {
    await addDecision(context, { category: "legal", date: "2026-05-01" });
    await addDecision(context, { category: "medical", date: "2026-04-01" });
    await addDecision(context, { category: "legal", date: "2026-03-01" });

    const { rows } = await readPage("legal");

    expect(rows.map((row) => row.date)).toEqual(["2026-05-01", "2026-03-01"]);
  });

  test("continues after the cursor among equal dates", async () => {
    for (let index = 1; index <= 27; index += 1) {
      await addDecision(context, { summary: `Decision ${index}` });
    }

    const { rows } = await readPage(null, (await readPage(null)).nextCursor);

    expect(rows.map((row) => row.summary)).toEqual(["Decision 2", "Decision 1"]);
  });
});
