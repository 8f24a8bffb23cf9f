import { createPeriod } from "@/features/periods/repositories/period-repository";
import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";
import { getWorksheetSource } from "@/features/report/repositories/worksheet-repository";
import { periods, wards } from "@/lib/db/schema";

import { addConditionEntry, addDecision, addVisit } from "@test/care-records";
import { type TestContext, addDisbursement, addReceipt, createTestContext } from "@test/records";

import { DEFAULT_SECTIONS } from "../worksheet";
import { renderWorksheetHtml } from "./worksheet-html";

async function renderMarkup({ store, periodId }: TestContext, sections = DEFAULT_SECTIONS) {
  const { worksheet } = await getWorksheetSource(store, periodId, sections);
  return renderWorksheetHtml(worksheet, sections);
}

async function renderText(context: TestContext, sections = DEFAULT_SECTIONS) {
  const markup = await renderMarkup(context, sections);
  return markup
    .replace(/<\/?span[^>]*>/g, "")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ");
}

test("escapes user text in every field", async () => {
  const text = '<img src="x">&';
  const context = await createTestContext();
  const fields = { party: text, category: text, description: text, reference: text };
  await addReceipt(context, fields);
  await addReceipt(context, fields);
  const { id } = await addDisbursement(context, fields);
  await addVisit(context, { date: "2026-02-01", location: text, notes: text });
  await addDecision(context, { summary: text, rationale: text, consulted: text });
  await addConditionEntry(context, { date: "2026-02-01", description: text });
  await saveStatement(context.store, context.periodId, {
    accounts: [{ name: text, balance: "1" }],
    unclearedIds: [id],
  });
  await context.store.database.write(async (session) => {
    await session.update(periods).set({ summaryAndPlans: text });
    await session
      .update(wards)
      .set({ name: text, caseNumber: text, courtName: text, guardianName: text });
  });

  const markup = await renderMarkup(context);

  expect(markup).toContain("&lt;img src=&quot;x&quot;&gt;&amp;");
  expect(markup).not.toContain("<img");
});

test("an empty schedule says None", async () => {
  expect(await renderText(await createTestContext())).toContain("Amount None Total receipts $0.00");
});

test("leaves out the sections that are switched off", async () => {
  const sections = { ...DEFAULT_SECTIONS, care: false, receipts: false, reconciliation: false };

  const text = await renderText(await createTestContext(), sections);

  expect(text).toContain("Schedule B: Disbursements");
  expect(text).not.toMatch(/Schedule A|In-person visits|Ending balance/);
});

test("numbers equal dates in order of entry", async () => {
  const context = await createTestContext();
  await addDisbursement(context, { party: "Zebra Taxi" });
  await addDisbursement(context, { party: "Acme Taxi" });

  expect(await renderText(context)).toMatch(/B-1 03\/05\/2026 Zebra.*B-2 03\/05\/2026 Acme/);
});

test("a category lists its vouchers and its repeated amounts", async () => {
  const context = await createTestContext();
  const rent = { party: "Maple Court", category: "Care facility", amount: "2,769.00" };
  await addDisbursement(context, { ...rent, date: "2026-01-02" });
  await addDisbursement(context, { date: "2026-01-09" });
  await addDisbursement(context, { ...rent, date: "2026-02-02" });

  expect(await renderText(context)).toContain(
    "Care facility Maple Court: 2 × $2,769.00 = $5,538.00 B-1, B-3 $5,538.00 Medical B-2 $175.50",
  );
});

test("a category with many repeated amounts continues in a row without a subtotal", async () => {
  const context = await createTestContext();
  for (let index = 0; index < 22; index += 1) {
    await addReceipt(context, { amount: String(1 + (index % 11)) });
  }

  expect(await renderText(context)).toContain(
    "A-22 $132.00 Pension, continued Pension fund: 2 × $11.00 = $22.00 Total receipts $132.00",
  );
});

test.each([
  ["a right-to-left name", "שלום", "\u2068שלום\u2069"],
  ["Arabic presentation forms", "\ufee3\ufeae", "\u2068\ufee3\ufeae\u2069"],
  ["an unterminated direction override", "\u202eBank", "Bank"],
])("%s cannot reorder the figures beside it", async (_, party, expectedName) => {
  const context = await createTestContext();
  await addReceipt(context, { party });
  await addReceipt(context, { party });

  expect(await renderText(context)).toContain(`Pension ${expectedName}: 2 × $250.00`);
});

test("compares each category with the previous period", async () => {
  const previous = await createTestContext();
  await addDisbursement(previous, { amount: "100.00" });
  await addDisbursement(previous, { amount: "30.00", category: "Taxes" });
  const periodId = await createPeriod(previous.store, {
    startDate: "2027-01-01",
    endDate: "2027-12-31",
    dueDate: "2028-03-01",
    beginningBalance: "870.00",
  });
  const context = { ...previous, periodId };
  await addDisbursement(context, { amount: "125.00", date: "2027-03-05" });

  expect(await renderText(context)).toContain(
    "Medical $100.00 $125.00 +$25.00 Taxes $30.00 $0.00 −$30.00 " +
      "Total disbursements $130.00 $125.00 −$5.00",
  );
});

test("states the fees and disbursements plus ending balance apart", async () => {
  const context = await createTestContext();
  await addDisbursement(context, { amount: "60.00", category: "Guardian fees" });

  expect(await renderText(context)).toContain(
    "Disbursements plus ending balance $1,000.00 Guardian fees, included in disbursements $60.00 " +
      "Attorney fees, included in disbursements $0.00",
  );
});

test("prints the worked-out statement balance", async () => {
  const context = await createTestContext({ beginningBalance: "19,253.96" });
  const { id } = await addDisbursement(context, { amount: "30.00", reference: "1187" });
  await saveStatement(context.store, context.periodId, {
    accounts: [{ name: "Checking", balance: "19,253.96" }],
    unclearedIds: [id],
  });

  expect(await renderText(context)).toContain(
    "Checking Closing balance $19,253.96 Less disbursement not yet cleared " +
      "B-1 · 03/05/2026 · Corner Pharmacy · No. 1187 −$30.00 Statement balance $19,223.96",
  );
});

test.each([
  ["2026-12-31", "Statement date 12/31/2026 Statement balance $1,000.00"],
  ["2027-01-15", "Statement date 01/15/2027 Statement balance on 12/31/2026 $1,000.00"],
])("says which day's balance a statement dated %s gives", async (date, expectedText) => {
  const context = await createTestContext();
  await saveStatement(context.store, context.periodId, { balance: "1,000.00", date });

  expect(await renderText(context)).toContain(expectedText);
});

describe("the banner", () => {
  test("says when no statement balance is entered", async () => {
    expect(await renderText(await createTestContext())).toContain(
      "UNRECONCILED – no statement balance entered",
    );
  });

  test("is absent from a closed period that balances", async () => {
    const context = await createTestContext();
    await saveStatement(context.store, context.periodId, { balance: "1,000.00" });
    await closePeriod(context.store, context.periodId);

    expect(await renderText(context)).not.toContain("UNRECONCILED");
  });
});

describe("the care report", () => {
  test("counts contact methods apart and averages the timed in-person visits", async () => {
    const context = await createTestContext();
    await addVisit(context, { date: "2026-02-01", durationMinutes: "45" });
    await addVisit(context, { date: "2026-03-01" });
    await addVisit(context, { date: "2026-01-01", durationMinutes: "90" });
    await addVisit(context, { date: "2026-04-01", contactMethod: "phone", durationMinutes: "5" });

    expect(await renderText(context)).toContain(
      "In-person visits 3 Last in-person visit 03/01/2026 Average length of an in-person visit " +
        "1 hr 8 min (2 visits timed) Phone contacts 1 Video contacts 0",
    );
  });

  test("gives the latest status of an area", async () => {
    const context = await createTestContext();
    await addConditionEntry(context, { date: "2026-05-01", status: "improved" });
    await addConditionEntry(context, { date: "2026-02-01", status: "declined" });

    expect(await renderText(context)).toContain("Physical Improved, 05/01/2026");
  });

  test("lists decisions by category, with the rationale and who was consulted", async () => {
    const context = await createTestContext();
    await addDecision(context, { category: "legal", summary: "Renewed the bond" });
    await addDecision(context, { consulted: "The surgeon" });

    expect(await renderText(context)).toContain(
      "Medical 03/12/2026 Approved cataract surgery Rationale: Reading had become difficult. " +
        "Consulted: The surgeon Legal 03/12/2026 Renewed the bond",
    );
  });
});
