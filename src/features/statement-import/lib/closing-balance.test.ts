import { createOfxLines, createOfxStatement, readBankFile } from "@test/bank-files";

import { findClosingBalanceCents } from "./closing-balance";

function findBalance(lines: string[]) {
  return findClosingBalanceCents(readBankFile(lines).statement, "2026-12-31");
}

test.each([
  ["on the last day", "<BALAMT>500.25<DTASOF>20261231235959", 50_025],
  ["in March", "<BALAMT>500.25<DTASOF>20270315", null],
  ["before the last day", "<BALAMT>500.25<DTASOF>20261230", null],
  ["without an amount", "<BALAMT></BALAMT><DTASOF>20261231", null],
])("an OFX balance stated %s", (_name, balance, expectedCents) => {
  const statement = createOfxStatement(["<DTPOSTED>20261215<TRNAMT>-1"], { balance });

  expect(findBalance(createOfxLines(statement))).toBe(expectedCents);
});

describe("a running balance", () => {
  const HEADER = "Date,Description,Amount,Balance";
  const ROWS = ["2026-12-29,A,-1.00,99.00", "2026-12-29,B,-2.00,97.00", "2027-03-02,C,-4.00,93.00"];

  test("is the one after the last row of the period", () => {
    expect(findBalance([HEADER, ...ROWS])).toBe(9700);
  });

  test("is the same when the newest row comes first", () => {
    expect(findBalance([HEADER, ...[...ROWS].reverse()])).toBe(9700);
  });

  test("is not offered when the file stops before the last day", () => {
    expect(findBalance([HEADER, ...ROWS.slice(0, 2)])).toBeNull();
  });

  test("is not offered when the file starts after the last day", () => {
    expect(findBalance([HEADER, ...ROWS.slice(2), "2027-03-03,D,-1.00,92.00"])).toBeNull();
  });

  test("is not offered when the balances do not add up", () => {
    expect(findBalance([HEADER, ...ROWS, "2027-03-03,D,-1.00,50.00"])).toBeNull();
  });
});
