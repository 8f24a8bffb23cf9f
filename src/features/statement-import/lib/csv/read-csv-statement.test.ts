import { readBankFile } from "@test/bank-files";

const HEADER = "Date,Description,Amount";

describe("faults reported against other finance apps", () => {
  test("reads unescaped quotes in a description, and the rows after it", () => {
    const { rows } = readBankFile([
      HEADER,
      '03/02/2026,"Zelle to Aide for "food, taxi"; Conf# a1","-80.00"',
      '03/13/2026,"Pension fund","100.00"',
    ]);

    expect(rows).toEqual([
      ["2026-03-02", -8000, 'Zelle to Aide for "food, taxi"; Conf# a1'],
      ["2026-03-13", 10_000, "Pension fund"],
    ]);
  });

  test.each([
    ['"$2,400.00 "', 240_000],
    ['"$2,400 "', 240_000],
    ["($45.10)", -4510],
    ["$(45.10)", -4510],
    ["−45.10", -4510],
    ["45.10-", -4510],
  ])("reads the amount %s", (text, cents) => {
    expect(readBankFile([HEADER, `03/13/2026,Shop,${text}`]).amounts).toEqual([cents]);
  });
});

describe("a Windows-1252 file", () => {
  const encodeLatin1 = (lines: string[]) => Buffer.from(`${lines.join("\r\n")}\r\n`, "latin1");

  test("has the right amounts and dates", () => {
    const { amounts, dates } = readBankFile(
      encodeLatin1([
        "Date;Libellé;Débit;Crédit",
        "13.03.2026;Café;£4,50;",
        "14.03.2026;Rente;;1\xa0842,50 \x80",
      ]),
    );

    expect(amounts).toEqual([-450, 184_250]);
    expect(dates).toEqual(["2026-03-13", "2026-03-14"]);
  });

  test("does not read an undecoded dash as a receipt", () => {
    const result = readBankFile(
      encodeLatin1([HEADER, "03/13/2026,Pension,10.00", "03/14/2026,Shop,\x964.50"]),
    );

    expect([result.amounts, result.skips]).toEqual([[1000], ["Line 3: invalidAmount"]]);
  });
});

describe("rows that are left out", () => {
  test.each([
    ["02/30/2026,Shop,-1.00", "invalidDate"],
    [",Shop,-1.00", "invalidDate"],
    ["03/14/2026,Shop,abc", "invalidAmount"],
    ["03/14/2026,Shop,1.234", "invalidAmount"],
    ["03/14/2026,Shop,100000000.00", "invalidAmount"],
    ["03/14/2026,Shop,-1,200.00", "misaligned"],
    ['03/14/2026,"Shop,-1.00', "misaligned"],
    ["03/14/2026,Shop,", "noAmount"],
    ["Pending,Shop,-1.00", "notPosted"],
    ["03/14/2026,Ending balance,500.00", "summary"],
    [",Total,-9.00", "summary"],
  ])("lists %s as %s, and reads its neighbors", (line, reason) => {
    const result = readBankFile([HEADER, '03/13/2026,"A",-4.00', line, '03/15/2026,"B",-5.00']);

    expect([result.amounts, result.skips]).toEqual([[-400, -500], [`Line 3: ${reason}`]]);
  });

  test.each(["Pending", "Hold", "Memo Post", "Recurring Scheduled Transfer"])(
    "lists a row whose status is %s",
    (status) => {
      const { skips } = readBankFile([
        `${HEADER},Status`,
        `03/13/2026,A,-4.00,${status}`,
        "03/14/2026,B,-5.00,Posted",
      ]);

      expect(skips).toEqual(["Line 2: notPosted"]);
    },
  );

  test("lists a row with both a debit and a credit", () => {
    const { skips } = readBankFile([
      "Date,Payee,Debit,Credit",
      "03/13/2026,A,4.00,",
      "03/14/2026,B,1.00,2.00",
    ]);

    expect(skips).toEqual(["Line 3: unknownDirection"]);
  });

  test("lists a row whose amount is in a column that is not read", () => {
    const { skips } = readBankFile([`${HEADER},Fee`, "03/13/2026,A,-4.00,", "03/14/2026,B,0,1.50"]);

    expect(skips).toEqual(["Line 3: otherColumn"]);
  });

  test("lists the rows under a header with other columns", () => {
    const { skips } = readBankFile([
      "Date,Payee,Debit,Credit",
      "03/13/2026,A,4.00,",
      "Date,Payee,Credit,Debit",
      "03/14/2026,B,1.00,",
    ]);

    expect(skips).toEqual(["Line 4: misaligned"]);
  });

  test("keeps payees whose names start like a summary", () => {
    const { amounts } = readBankFile([
      HEADER,
      "03/13/2026,TOTAL WINE,-4.00",
      "03/14/2026,NEW BALANCE,-5.00",
      "03/15/2026,Daily balance fee,-6.00",
    ]);

    expect(amounts).toEqual([-400, -500, -600]);
  });
});

test("reads a line break inside a quoted cell", () => {
  const { rows } = readBankFile([HEADER, '03/13/2026,"Maple', 'Court",-4.00']);

  expect(rows).toEqual([["2026-03-13", -400, "Maple Court"]]);
});

test("reads a negative amount among positive debits as a reversal", () => {
  const lines = [
    "Date,Payee,Debit,Credit",
    "03/13/2026,A,4.00,",
    "03/14/2026,B,5.00,",
    "03/15/2026,B,-5.00,",
  ];

  expect(readBankFile(lines).amounts).toEqual([-400, -500, 500]);
});

test.each([
  ["91.00", false],
  ["89.50", true],
])("checks the amounts against a running balance that ends at %s", (balance, isMismatch) => {
  const { layout } = readBankFile([
    `${HEADER},Balance`,
    "03/13/2026,A,-4.00,96.00",
    `03/14/2026,B,-5.00,${balance}`,
  ]);

  expect(layout.hasBalanceMismatch).toBe(isMismatch);
});

test("takes check numbers from their column or from the description", () => {
  const { checkNumbers } = readBankFile([
    `${HEADER},Check #`,
    "03/13/2026,Maple Court,-1.00,001187",
    "03/14/2026,Check Paid #558,-1.00,",
    "03/15/2026,CHECKCARD 0312 SHOP,-1.00,0",
  ]);

  expect(checkNumbers).toEqual(["1187", "558", null]);
});

test("takes an unlabeled number as the check number only on a row that says Check", () => {
  const { checkNumbers } = readBankFile([
    `${HEADER},Reference No.`,
    "03/13/2026,CHECK,-20,1187",
    "03/14/2026,Shop,-20,4410",
  ]);

  expect(checkNumbers).toEqual(["1187", null]);
});

test("reads both of two exclusive columns whose names each suggest debits, and asks", () => {
  const result = readBankFile([
    "Date,Payee,Charges,Payments",
    "03/13/2026,A,4.00,",
    "03/14/2026,B,,9.00",
  ]);

  expect([result.amounts, result.questions]).toEqual([[-400, 900], ["columns"]]);
});

test("does not take a sparse price column beside a signed amount for a credit column", () => {
  const { amounts } = readBankFile([
    "2026-03-13,A,,12.00",
    "2026-03-14,B,,-8.00",
    "2026-03-15,C,,600.00",
    "2026-03-16,D,,3.00",
    "2026-03-17,E,2.50,-25.00",
  ]);

  expect(amounts).toEqual([1200, -800, 60_000, 300, -2500]);
});

describe("questions", () => {
  const AMBIGUOUS_DATES = [HEADER, "03/02/2026,Shop,-4.00"];
  const UNSIGNED = [HEADER, "03/13/2026,Shop,4.00"];
  const TWO_ACCOUNTS = [
    `Account,${HEADER}`,
    "Checking,03/13/2026,A,-4.00",
    "Savings,03/14/2026,B,-5.00",
  ];

  test.each([
    ["dateOrder", AMBIGUOUS_DATES],
    ["dateOrder", [HEADER, "13/02/2026,A,-4.00", "02/14/2026,B,-4.00", "02/03/2026,C,-4.00"]],
    ["isSignReversed", UNSIGNED],
    ["isSignReversed", ["03/13/2026,A,4.00,", "03/14/2026,B,,5.00"]],
    ["columns", ["03/13/2026,A,-4.00,-7.00", "03/14/2026,B,-5.00,-1.00"]],
    ["accountIndex", TWO_ACCOUNTS],
    [
      "accountIndex",
      ["Account 1111", HEADER, "03/13/2026,A,-4.00", "Account 2222", HEADER, "03/14/2026,B,-5.00"],
    ],
  ])("asks about %s in %j", (question, lines) => {
    expect(readBankFile(lines).questions).toEqual([question]);
  });

  test("proposes reversed signs for a card statement, and asks", () => {
    const result = readBankFile([
      HEADER,
      "03/13/2026,Shop,4.00",
      "03/14/2026,PAYMENT - THANK YOU,-9.00",
    ]);

    expect([result.amounts, result.questions]).toEqual([[-400, 900], ["isSignReversed"]]);
  });

  test("applies the answered date order", () => {
    expect(readBankFile(AMBIGUOUS_DATES, { dateOrder: "dayFirst" }).dates).toEqual(["2026-02-03"]);
  });

  test("applies the answered sign", () => {
    expect(readBankFile(UNSIGNED, { isSignReversed: true }).amounts).toEqual([-400]);
  });

  test("reads only the answered account", () => {
    expect(readBankFile(TWO_ACCOUNTS, { accountIndex: 1 }).amounts).toEqual([-500]);
  });
});
