import { readBankFile } from "@test/bank-files";

const HEADER = "Date,Description,Amount";
const BALANCE_HEADER = `${HEADER},Balance`;
const BALANCE_ROWS = [
  "2026-03-13,Pension fund,1842.50,2842.50",
  "2026-03-16,Corner Pharmacy,-45.10,2797.40",
  "2026-03-17,Maple Court,-2400.00,397.40",
];
const ROWS = BALANCE_ROWS.map((line) => line.replace(/,[^,]*$/, ""));
const EXPECTED_AMOUNTS = [184_250, -4510, -240_000];

// prettier-ignore
describe.each([
  ["a closing balance that restates the running balance", [BALANCE_HEADER, ...BALANCE_ROWS, "2026-03-31,Zostatok,397.40,397.40"], 1],
  ["a daily balance between transactions", [BALANCE_HEADER, BALANCE_ROWS[0], "2026-03-13,Zostatok,2842.50,2842.50", ...BALANCE_ROWS.slice(1)], 1],
  ["an opening balance worded like the closing balance", [BALANCE_HEADER, "2026-03-01,Stan na początek,1000.00,1000.00", ...BALANCE_ROWS, "2026-03-31,Stan na koniec,397.40,397.40"], 2],
  ["an opening balance with a word for balance", [BALANCE_HEADER, "2026-03-01,Prior period bal,1000.00,1000.00", ...BALANCE_ROWS], 1],
  ["an opening balance with an empty balance cell", [BALANCE_HEADER, "2026-03-01,Alkusaldo,1000.00,", ...BALANCE_ROWS], 1],
  ["two balances and no balance column", [HEADER, "2026-03-01,Stan na początek,1000.00", ...ROWS, "2026-03-31,Stan na koniec,397.40"], 2],
  ["a closing balance named like a shop", [HEADER, "2026-03-01,Previous balance,1000.00", ...ROWS, "2026-03-31,New Balance,397.40"], 2],
  ["a total in an unknown language", [HEADER, ...ROWS, "2026-03-31,Yhteensä,-602.60"], 1],
  ["a dated total", [HEADER, ...ROWS, "2026-03-31,TOTAL,-602.60"], 1],
  ["a total that does not move the running balance", [BALANCE_HEADER, ...BALANCE_ROWS, "2026-03-31,Total,-2445.10,397.40"], 1],
])("%s", (_name, lines, summaryCount) => {
  test("is listed as a summary", () => {
    const { amounts, statement } = readBankFile(lines);

    expect(amounts).toEqual(EXPECTED_AMOUNTS);
    expect(statement.skippedRows.map(({ reason }) => reason)).toEqual(Array(summaryCount).fill("summary"));
  });

  test("is left out of a newest-first file", () => {
    const [header, ...rows] = lines;

    expect(readBankFile([header, ...rows.reverse()]).amounts.reverse()).toEqual(EXPECTED_AMOUNTS);
  });
});

test("leaves out each month's total and the total of the file", () => {
  const { amounts } = readBankFile([
    HEADER,
    "2026-03-13,A,-4.00",
    "2026-03-14,B,-5.00",
    "2026-03-31,Total,-9.00",
    "2026-04-13,A,-1.00",
    "2026-04-14,B,-2.00",
    "2026-04-30,Total,-3.00",
    "2026-04-30,Total,-12.00",
  ]);

  expect(amounts).toEqual([-400, -500, -100, -200]);
});

test("lists a dated total of debits and credits as a summary", () => {
  const { skips } = readBankFile([
    "Date,Description,Debit,Credit",
    "2026-03-13,A,4.00,",
    "2026-03-14,B,,5.00",
    "2026-03-31,Total,4.00,5.00",
  ]);

  expect(skips).toEqual(["Line 4: summary"]);
});

test("leaves out a balance that is labeled in the type column", () => {
  const { amounts } = readBankFile([
    "Date,Type,Description,Amount",
    "2026-03-01,Opening Balance,,1000.00",
    "2026-03-13,POS,Shop,-4.00",
  ]);

  expect(amounts).toEqual([-400]);
});

test("signs unsigned amounts by the running balance after it leaves out the summaries", () => {
  const { amounts } = readBankFile([
    BALANCE_HEADER,
    "2026-03-01,Beginstand,1000.00,1000.00",
    ...BALANCE_ROWS.map((line) => line.replace(",-", ",")),
    "2026-03-31,Eindstand,397.40,397.40",
  ]);

  expect(amounts).toEqual(EXPECTED_AMOUNTS);
});

describe("an oldest row that equals its running balance", () => {
  const createLines = (description) => [
    BALANCE_HEADER,
    `2026-03-01,${description},1000.00,1000.00`,
    ...BALANCE_ROWS,
  ];

  test.each([
    ["Zostatok", ["isFirstRowBalance"]],
    ["Deposit", []],
    ["Opening balance", []],
  ])("with the wording %s has the questions %j", (description, expectedQuestions) => {
    expect(readBankFile(createLines(description)).questions).toEqual(expectedQuestions);
  });

  test("is listed as a summary when the answer says that it is a balance", () => {
    const { amounts, skips } = readBankFile(createLines("Zostatok"), { isFirstRowBalance: true });

    expect([amounts, skips]).toEqual([EXPECTED_AMOUNTS, ["Line 2: summary"]]);
  });
});

describe("transactions that resemble a summary", () => {
  test.each([
    "TOTAL",
    "Total Wine",
    "New Balance",
    "Balance Physical Therapy",
    "Balance on account",
  ])("reads the payee %s in every position", (payee) => {
    const lines = ROWS.map((line) => line.replace(/,.*,/, `,${payee},`));

    expect(readBankFile([HEADER, ...lines]).amounts).toEqual(EXPECTED_AMOUNTS);
  });

  test.each(["TOTAL", "BALANCE"])("reads %s when it moves the running balance", (payee) => {
    const { amounts } = readBankFile([
      BALANCE_HEADER,
      "2026-03-13,A,-10.00,90.00",
      "2026-03-14,B,-20.00,70.00",
      `2026-03-15,${payee},-30.00,40.00`,
    ]);

    expect(amounts).toEqual([-1000, -2000, -3000]);
  });

  test.each(["New Balance", "Balance Physical Therapy"])(
    "reads %s as the first row after a zero balance",
    (payee) => {
      const lines = [
        BALANCE_HEADER,
        `2026-03-13,${payee},-10.00,-10.00`,
        "2026-03-14,B,-20.00,-30.00",
      ];

      expect(readBankFile(lines).amounts).toEqual([-1000, -2000]);
    },
  );

  test("reads two equal purchases from TOTAL", () => {
    const lines = [HEADER, "2026-03-13,TOTAL,-20.00", "2026-03-14,TOTAL,-20.00"];

    expect(readBankFile(lines).amounts).toEqual([-2000, -2000]);
  });

  test("reads the first deposit of a new account", () => {
    const { amounts } = readBankFile([
      BALANCE_HEADER,
      "2026-03-01,Inheritance,1000.00,1000.00",
      ...BALANCE_ROWS,
      "2026-03-31,Closing balance,397.40,397.40",
    ]);

    expect(amounts).toEqual([100_000, ...EXPECTED_AMOUNTS]);
  });

  test("reads a round amount that is the sum of the others", () => {
    const lines = [10, 20, 30, 60].map((amount, index) => `2026-03-1${index},Shop,-${amount}.00`);

    expect(readBankFile([HEADER, ...lines]).amounts).toEqual([-1000, -2000, -3000, -6000]);
  });

  test("reads a deposit that equals a balance repeated on each row of the day", () => {
    const { amounts } = readBankFile([
      BALANCE_HEADER,
      "2026-03-13,A,-5.00,100.00",
      "2026-03-14,B,-100.00,100.00",
      "2026-03-14,C,100.00,100.00",
    ]);

    expect(amounts).toEqual([-500, -10_000, 10_000]);
  });

  test("lists an undated row of Total Wine as unreadable", () => {
    const { skips } = readBankFile([HEADER, ...ROWS, ",Total Wine,-4.00"]);

    expect(skips).toEqual(["Line 5: invalidDate"]);
  });
});
