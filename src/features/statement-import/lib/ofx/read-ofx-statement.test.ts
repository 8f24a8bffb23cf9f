import { createOfxLines, createOfxStatement, readBankFile } from "@test/bank-files";

const PAYMENT = "<DTPOSTED>20260302<TRNAMT>-60.00";

function readTransactions(...transactions: string[]) {
  return readBankFile(createOfxLines(createOfxStatement(transactions)));
}

test("keeps both rows that share a FITID", () => {
  const { amounts } = readTransactions(
    `${PAYMENT}<FITID>7`,
    "<DTPOSTED>20260302<TRNAMT>-1.80<FITID>7",
  );

  expect(amounts).toEqual([-6000, -180]);
});

test.each(["20260101000000", "20260101000000.000[0:GMT]", "20260101235959[-8:PST]"])(
  "reads %s as the day written, in any time zone",
  (timestamp) => {
    expect(readTransactions(`<DTPOSTED>${timestamp}<TRNAMT>-1`).dates).toEqual(["2026-01-01"]);
  },
);

test("lists a balance that is written as a transaction", () => {
  const { amounts, skips } = readTransactions(
    "<DTPOSTED>20260301<TRNAMT>1000.00<NAME>Beginning Balance",
    `${PAYMENT}<NAME>TOTAL`,
  );

  expect([amounts, skips]).toEqual([[-6000], ["Transaction 1: summary"]]);
});

test("reads a bare ampersand, an empty MEMO and a root tag with a space", () => {
  const lines = ["<OFX >", createOfxStatement([`${PAYMENT}<NAME>AT&T<MEMO>`]), "</OFX >"];

  expect(readBankFile(lines).rows).toEqual([["2026-03-02", -6000, "AT&T"]]);
});

test.each([
  ["<NAME>A &amp; B &amp;lt;C&#62;", "A & B <C>"],
  ["<NAME><![CDATA[A <B> &amp; C ]]></NAME>", "A <B> &amp; C"],
  ["<NAME>CORNER PHA<MEMO>CORNER PHARMACY 12", "CORNER PHARMACY 12"],
  ["<NAME>0000<MEMO>WATER", "WATER"],
  ["<!-- <NAME>Old --><name>Shop</name>", "Shop"],
])("reads the description in %s", (tags, description) => {
  expect(readTransactions(PAYMENT + tags).rows).toEqual([["2026-03-02", -6000, description]]);
});

test.each([
  ["-12.500", -1250],
  ["-12,5", -1250],
  ["-12,500", -1250],
  ["+0000012.5000", 1250],
])("reads the amount %s", (text, cents) => {
  expect(readTransactions(`<DTPOSTED>20260302<TRNAMT>${text}`).amounts).toEqual([cents]);
});

test("treats CHECKNUM 0 as no check", () => {
  const { checkNumbers } = readTransactions(`${PAYMENT}<CHECKNUM>0`, `${PAYMENT}<CHECKNUM>0319`);

  expect(checkNumbers).toEqual([null, "319"]);
});

test("lists the transactions that it cannot read", () => {
  const { skips } = readTransactions(
    "<TRNAMT>-1.00",
    "<DTPOSTED>20260302<TRNAMT>abc",
    `${PAYMENT}<CURRENCY><CURRATE>1.3<CURSYM>EUR</CURRENCY>`,
  );

  expect(skips).toEqual([
    "Transaction 1: invalidDate",
    "Transaction 2: invalidAmount",
    "Transaction 3: foreignCurrency",
  ]);
});

test("signs unsigned amounts by their type, and asks", () => {
  const { amounts, questions } = readTransactions(
    "<TRNTYPE>DEBIT<DTPOSTED>20260302<TRNAMT>4.00",
    "<TRNTYPE>CREDIT<DTPOSTED>20260302<TRNAMT>5.00",
  );

  expect([amounts, questions]).toEqual([[-400, 500], ["isSignReversed"]]);
});

test("proposes reversed signs when every amount contradicts its type, and asks", () => {
  const { amounts, questions } = readTransactions(
    "<TRNTYPE>DEBIT<DTPOSTED>20260302<TRNAMT>4.00",
    "<TRNTYPE>CREDIT<DTPOSTED>20260302<TRNAMT>-5.00",
  );

  expect([amounts, questions]).toEqual([[-400, 500], ["isSignReversed"]]);
});

test("covers the dates that the file states", () => {
  const dates = "<DTSTART>20260101<DTEND>20261231";
  const { statement } = readBankFile(createOfxLines(createOfxStatement([PAYMENT], { dates })));

  expect(statement.dateRange).toEqual({ startDate: "2026-01-01", endDate: "2026-12-31" });
});

describe("a file with two accounts", () => {
  const LINES = createOfxLines(
    createOfxStatement([`${PAYMENT}<BANKACCTTO><ACCTID>22</BANKACCTTO>`], {
      balance: "<BALAMT>111<DTASOF>20261231",
    }),
    createOfxStatement([], {
      account: "<ACCTID>22<ACCTTYPE>SAVINGS",
      balance: "<BALAMT>222<DTASOF>20261231",
    }),
  );

  test("asks which one", () => {
    const { questions, accountNames } = readBankFile(LINES);

    expect([questions, accountNames]).toEqual([
      ["accountIndex"],
      ["Checking 000123456789", "Savings 22"],
    ]);
  });

  test("has only the rows and the balance of the chosen one", () => {
    expect(readBankFile(LINES, { accountIndex: 1 }).statement).toMatchObject({
      rows: [],
      balances: [{ date: "2026-12-31", balanceCents: 22_200 }],
    });
  });
});
