import { addConditionEntry } from "@test/care-records";
import { createTestContext } from "@test/records";

import { getTimelinePage } from "./timeline-repository";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const readPage = (area, cursor = null) =>
  getTimelinePage(context.store, { periodId: context.periodId, area }, cursor);
const formatRows = ({ rows }) => rows.map((row) => `${row.area} ${row.date}`);

async function addEntries(count, values) {
  for (let index = 0; index < count; index += 1) await addConditionEntry(context, values);
}

test("sorts by the order of the areas, then newest first", async () => {
  await addEntries(1, { area: "living", date: "2026-06-01" });
  await addEntries(1, { area: "physical", date: "2026-02-01" });
  await addEntries(1, { area: "social", date: "2026-05-01" });
  await addEntries(1, { area: "physical", date: "2026-03-01" });

  expect(formatRows(await readPage(null))).toEqual([
    "physical 2026-03-01",
    "physical 2026-02-01",
    "social 2026-05-01",
    "living 2026-06-01",
  ]);
});

test("filters by area", async () => {
  await addEntries(1, { area: "physical", date: "2026-02-01" });
  await addEntries(1, { area: "social", date: "2026-05-01" });

  expect(formatRows(await readPage("social"))).toEqual(["social 2026-05-01"]);
});

test("continues inside an area, then reads the next area from its newest entry", async () => {
  await addEntries(20, { area: "physical", date: "2026-01-01" });
  await addEntries(6, { area: "cognitive", date: "2026-02-01" });
  await addEntries(1, { area: "other", date: "2026-09-01" });

  const secondPage = await readPage(null, (await readPage(null)).nextCursor);

  expect(formatRows(secondPage)).toEqual(["cognitive 2026-02-01", "other 2026-09-01"]);
  expect(secondPage.nextCursor).toBeNull();
});
