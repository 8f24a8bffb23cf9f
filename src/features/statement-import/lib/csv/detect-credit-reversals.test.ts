import { readBankFile } from "@test/bank-files";

const createLines = (description, balances = ["", "", ""]) => [
  "Date,Description,Debit,Credit,Balance",
  `2026-03-13,Shop,4.00,,${balances[0]}`,
  `2026-03-14,Garage,5.00,,${balances[1]}`,
  `2026-03-15,${description},,-20.00,${balances[2]}`,
];

// prettier-ignore
test.each([
  ["a falling balance", createLines("Pension fund", ["96.00", "91.00", "71.00"]), -2000, []],
  ["a rising balance", createLines("Return", ["96.00", "91.00", "111.00"]), 2000, []],
  ["a card's falling debt", createLines("Return", ["104.00", "109.00", "89.00"]), 2000, []],
  ["the wording of a receipt", createLines("Payment - thank you"), 2000, []],
  ["the wording of a reversal", createLines("Deposit reversal"), -2000, ["areCreditsReversals"]],
  ["unknown wording", createLines("Item 12"), 2000, ["areCreditsReversals"]],
])("signs a column of negative credits by %s", (_name, lines, expectedCents, expectedQuestions) => {
  const { amounts, questions } = readBankFile(lines);

  expect([amounts, questions]).toEqual([[-400, -500, expectedCents], expectedQuestions]);
});

test("the answer changes the negative credits, and not a reversed debit", () => {
  const lines = [...createLines("Item 12"), "2026-03-16,Shop,-4.00,-,"];

  const { amounts, questions } = readBankFile(lines, { areCreditsReversals: true });

  expect([amounts, questions]).toEqual([[-400, -500, -2000, 400], []]);
});
