import { readBankFile } from "@test/bank-files";

const HEADER = "Date,Amount,Description";

test("reads an unquoted comma in the last column", () => {
  const { rows } = readBankFile([HEADER, "03/13/2026,-4.00,Shop", "03/14/2026,-5.00,Maple, Inc"]);

  expect(rows[1]).toEqual(["2026-03-14", -500, "Maple, Inc"]);
});

test.each(["-1,200.00", "-45,10"])("lists a row with the unquoted amount %s", (amount) => {
  const { skips } = readBankFile([HEADER, "03/13/2026,-4.00,Shop", `03/14/2026,${amount},Maple`]);

  expect(skips).toEqual(["Line 3: misaligned"]);
});

test("lists a row whose extra comma may be in an earlier column of text", () => {
  const { skips } = readBankFile([
    "Date,Payee,Check,Amount,Memo",
    "03/13/2026,Shop,,-4.00,Soap",
    "03/14/2026,Maple, Inc,1187,-5.00,Rent",
  ]);

  expect(skips).toEqual(["Line 3: misaligned"]);
});
