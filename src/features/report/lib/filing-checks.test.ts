import type { PeriodSummary } from "@/features/periods/repositories/period-summary-repository";
import { listMonths } from "@/lib/dates";

import { buildBenefitRows, buildTransactions } from "@test/transactions";

import { type FilingSource, listFailedChecks } from "./filing-checks";

const YEAR = { startDate: "2026-01-01", endDate: "2026-12-31" };

function buildSummary(fields = {}, periodFields = {}) {
  const period = { id: "period", status: "reconciled", ...YEAR, ...periodFields };
  return { period, beginningBalanceCents: 100_000, differenceCents: 0, ...fields } as PeriodSummary;
}

function runChecks(overrides: Partial<FilingSource>) {
  return listFailedChecks({
    summary: buildSummary(),
    previousSummary: buildSummary({ endingBalanceCents: 100_000 }),
    currency: "USD",
    today: "2027-01-15",
    transactions: [],
    visitDates: listMonths(YEAR).map((month) => `${month}-10`),
    ...overrides,
  });
}

function listLabels(overrides: Partial<FilingSource>) {
  return runChecks(overrides).flatMap(({ items }) => items.map(({ label }) => label));
}

test("a complete, reconciled period fails no check", () => {
  expect(runChecks({})).toEqual([]);
});

test.each([
  ["open", null, ["No statement balance has been entered."]],
  ["open", 0, ["It balances, but is not marked reconciled yet."]],
  ["closed", -450, ["The difference is −$4.50."]],
  ["closed", 0, []],
])("status %s with difference %s gives %j", (status, differenceCents, expected) => {
  expect(listLabels({ summary: buildSummary({ differenceCents }, { status }) })).toEqual(expected);
});

test("a differing beginning balance opens the period", () => {
  const [check] = runChecks({ previousSummary: buildSummary({ endingBalanceCents: 90_000 }) });

  expect(check?.items).toEqual([
    {
      label: "This period begins with $1,000.00. The previous one ended with $900.00.",
      route: { pathname: "/edit/period", params: { id: "period" } },
    },
  ]);
});

test("only a disbursement needs a purpose", () => {
  const transactions = buildTransactions([{}, { type: "receipt" }]);

  expect(runChecks({ transactions })).toMatchObject([
    { title: "1 payment without “What it was for”", items: [{ route: { params: { id: "t1" } } }] },
  ]);
});

test("a probable duplicate opens the later entry", () => {
  const transactions = buildTransactions([
    { description: "Prescriptions" },
    { description: "Prescriptions", date: "2026-03-06" },
  ]);

  expect(runChecks({ transactions })[0]?.items).toEqual([
    {
      label: "Corner Pharmacy, Mar 6: $45.10, also entered for Mar 5",
      route: { pathname: "/edit/transaction", params: { id: "t2" } },
    },
  ]);
});

test("a missing monthly receipt opens a pre-filled form, and future months are not missing", () => {
  const transactions = buildTransactions(buildBenefitRows([1, 2, 4, 5, 6]));

  expect(runChecks({ transactions, today: "2026-06-20" })[0]?.items).toMatchObject([
    {
      label: "Social Security: nothing for March 2026",
      route: { params: { type: "receipt", amount: "1,200.00", date: "2026-03-03" } },
    },
  ]);
});

test("only months that have ended can lack a visit", () => {
  expect(listLabels({ visitDates: ["2026-02-10"], today: "2026-04-30" })).toEqual([
    "January 2026",
    "March 2026",
  ]);
});

test("a month with only a few days in the period needs no visit", () => {
  const summary = buildSummary({}, { startDate: "2026-01-28", endDate: "2026-03-02" });

  expect(listLabels({ summary, visitDates: [] })).toEqual(["February 2026"]);
});
