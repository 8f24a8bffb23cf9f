import { readBankFile } from "@test/bank-files";

const HEADER = "Date,Description,Amount";

test("does not reverse a card's debit and credit columns to suit its balance, which is a debt", () => {
  const { amounts, questions } = readBankFile([
    "03/13/2026,PAYMENT - THANK YOU,,500.00,100.00",
    "03/16/2026,Shop,45.10,,145.10",
    "03/17/2026,Garage,20.00,,165.10",
  ]);

  expect([amounts, questions]).toEqual([[50_000, -4510, -2000], []]);
});

test("keeps the signs of a checking account that pays a card", () => {
  const { amounts, questions } = readBankFile([
    HEADER,
    "03/13/2026,SSA DEPOSIT,900.00",
    "03/16/2026,CARD PAYMENT THANK YOU,-45.10",
  ]);

  expect([amounts, questions]).toEqual([[90_000, -4510], []]);
});

test("does not ask about a savings account that has only interest", () => {
  const lines = [HEADER, "01/31/2026,Interest Paid,1.20", "02/28/2026,Interest Paid,1.30"];

  expect(readBankFile(lines).questions).toEqual([]);
});

test("asks when unexplained positive rows outnumber the negative ones", () => {
  const lines = [HEADER, "03/13/2026,A,-12.00", "03/16/2026,B,45.10", "03/17/2026,C,20.00"];

  expect(readBankFile(lines).questions).toEqual(["isSignReversed"]);
});

test("asks when only one of many positive rows is worded like a receipt", () => {
  const purchases = Array.from({ length: 6 }, () => "03/17/2026,Shop,20.00");
  const lines = [HEADER, "03/13/2026,A,-9.00", "03/16/2026,Benefit Cosmetics,4.00", ...purchases];

  expect(readBankFile(lines).questions).toEqual(["isSignReversed"]);
});

test("signs unsigned rows by the balance, and lists the oldest, which no balance precedes", () => {
  const { amounts, skips } = readBankFile([
    `${HEADER},Balance`,
    "03/17/2026,C,20.00,125.00",
    "03/16/2026,B,45.00,145.00",
    "03/13/2026,A,7.00,100.00",
  ]);

  expect([amounts, skips]).toEqual([[-2000, 4500], ["Line 4: unknownDirection"]]);
});

test("does not read the state code IN as a receipt", () => {
  const lines = [
    `${HEADER},State`,
    "03/13/2026,Purchase A,4.00,IN",
    "03/16/2026,Purchase B,5.00,IN",
  ];

  expect(readBankFile(lines).amounts).toEqual([-400, -500]);
});

test("does not sign an unknown type by a card's balance, which contradicts the known types", () => {
  const { amounts, skips } = readBankFile([
    `${HEADER},Type,Balance`,
    "03/13/2026,A,4.00,Purchase,104.00",
    "03/14/2026,B,5.00,Purchase,109.00",
    "03/15/2026,C,7.00,Adjustment,102.00",
  ]);

  expect([amounts, skips]).toEqual([[-400, -500], ["Line 4: unknownDirection"]]);
});
