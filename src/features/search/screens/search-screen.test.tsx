import { screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import { addConditionEntry, addDecision, addVisit } from "@test/care-records";
import { addDisbursement, createTestContext } from "@test/records";
import { fillField, flushUpdates, press, renderApp } from "@test/render-app";

let context;

beforeEach(async () => {
  context = await createTestContext();
  await addVisit(context);
  await addDecision(context, { consulted: "Dr. O’Brien" });
  await addConditionEntry(context);
  await addDisbursement(context, { amount: "45.10" });
});

async function searchRecords(queryText) {
  await renderApp(context.services, "/care");
  await press("Search");
  await fillField("Search records", queryText);
  await flushUpdates();
}

test.each([
  ["lunch", /Maple Court/, "Save visit"],
  ["o'brien", /Consulted: Dr. O’Brien/, "Save decision"],
  ["annual exam", /Physical: Stable/, "Save condition entry"],
  ["45,10", /Corner Pharmacy.*\$45\.10/, "Save disbursement"],
])("the result for %s opens its editor", async (queryText, resultName, saveLabel) => {
  await searchRecords(queryText);
  expect(screen.getByText("1 result")).toBeOnTheScreen();

  await press(resultName);

  expect(screen.getByRole("button", { name: saveLabel })).toBeOnTheScreen();
});

test("refreshes the results after an edit", async () => {
  await searchRecords("lunch");

  await press(/Maple Court/);
  await fillField("Notes", "Ate dinner together.");
  await press("Save visit");

  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
});

test("clearing the query returns to the initial state", async () => {
  await searchRecords("lunch");

  await press("Clear search");

  expect(screen.getByText("Search this period")).toBeOnTheScreen();
});

test("a failed read can be retried", async () => {
  const runSql = (query) => context.store.database.write((session) => session.run(query));
  await renderApp(context.services, "/care");
  await runSql(sql`ALTER TABLE decisions RENAME TO unavailable`);
  await press("Search");
  await fillField("Search records", "lunch");
  await runSql(sql`ALTER TABLE unavailable RENAME TO decisions`);

  await press("Try again");

  expect(screen.getByText("1 result")).toBeOnTheScreen();
});
