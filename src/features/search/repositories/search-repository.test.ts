import { createPeriod } from "@/features/periods/repositories/period-repository";

import { addConditionEntry, addDecision, addVisit } from "@test/care-records";
import { addDisbursement, addReceipt, createTestContext } from "@test/records";

import { filterDocuments, parseSearchTerms } from "../lib/search-terms";
import { listSearchDocuments } from "./search-repository";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function searchTitles(queryText) {
  const documents = await listSearchDocuments(context.store, context.periodId);
  return filterDocuments(documents, parseSearchTerms(queryText)).map(({ title }) => title);
}

test("finds every type of record, newest first", async () => {
  await addVisit(context, { date: "2026-02-01", notes: "Tried a walker." });
  await addDecision(context, { date: "2026-04-01", rationale: "A walker is not enough." });
  await addConditionEntry(context, { date: "2026-01-01", description: "Needs a walker." });
  await addDisbursement(context, { date: "2026-03-01", description: "Walker" });
  await addReceipt(context);

  expect(await searchTitles("walker")).toEqual([
    "Approved cataract surgery",
    "Corner Pharmacy",
    "Maple Court",
    "Physical: Stable",
  ]);
});

test("excludes other periods", async () => {
  const periodId = await createPeriod(context.store, {
    startDate: "2027-01-01",
    endDate: "2027-12-31",
    dueDate: "2028-03-01",
    beginningBalance: "0",
  });
  const laterContext = { store: context.store, periodId };
  for (const addRecord of [addVisit, addDecision, addConditionEntry, addReceipt]) {
    await addRecord(laterContext, { date: "2027-02-01" });
  }

  expect(await listSearchDocuments(context.store, context.periodId)).toEqual([]);
});

test("requires every word, in any order and any field", async () => {
  await addVisit(context, { location: "Riverside Park", notes: "Short walk." });
  await addVisit(context, { location: "Maple Court", notes: "Short walk." });

  expect(await searchTitles("  walk   river ")).toEqual(["Riverside Park"]);
});

test.each([
  ["o'brien", "O’Brien Pharmacy"],
  ["O’BRIEN", "O'Brien Pharmacy"],
  ["100%", "100% Care"],
  ["_", "care_fund"],
  ["(*", "Fund (*)"],
  ["ÉLAN", "élan salon"],
  ["nguyen", "NGUYỄN Clinic"],
  ["Café", "Cafe\u0301 Nord"],
  ["аптека", "АПТЕКА"],
  ["ΟΔΟΣ", "Οδός"],
  ["护理", "示例护理中心"],
])("%s finds only %s", async (queryText, party) => {
  await addReceipt(context, { party });
  await addReceipt(context, { party: "1000 Oaks" });

  expect(await searchTitles(queryText)).toEqual([party]);
});

test.each([
  ["45.10", ["Pharmacy"]],
  ["$45.10", ["Pharmacy"]],
  ["$ 45.10", ["Pharmacy"]],
  ["45,10", ["Pharmacy"]],
  ["-45.1", ["Pharmacy"]],
  ["45", ["Pharmacy", "Salon"]],
  ["45 salon", ["Salon"]],
  ["45.00", []],
  ["1,074.50", ["Clinic"]],
  ["1074.5", ["Clinic"]],
  ["1,074", ["Clinic"]],
  ["1187", ["Clinic"]],
  ["#1187", ["Clinic"]],
])("the number %s finds %j", async (queryText, expectedTitles) => {
  await addReceipt(context, { party: "Pharmacy", amount: "45.10" });
  await addReceipt(context, { party: "Salon", amount: "45.99" });
  await addReceipt(context, { party: "Clinic", amount: "1,074.50", reference: "1187" });

  expect(await searchTitles(queryText)).toEqual(expectedTitles);
});
