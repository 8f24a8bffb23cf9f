import fc from "fast-check";

import { createOfxLines, createOfxStatement, encodeLines, readBankFile } from "@test/bank-files";

import { BankFileError } from "./bank-file-error";

const HEADER = "Date,Description,Amount";
const CSV_TEXT = `${HEADER}\n03/13/2026,A,-4.00\n03/14/2026,B,-5.00\n03/15/2026,C,-6.00\n03/16/2026,"Maple Court",-2400.00\n`;
const OFX_TRANSACTION = "<DTPOSTED>20260302<TRNAMT>-60.00<NAME><![CDATA[Shop]]>";
const OFX_TEXT = createOfxLines(createOfxStatement([OFX_TRANSACTION])).join("\n");

function findRefusal(content: string | Uint8Array) {
  try {
    readBankFile(typeof content === "string" ? new TextEncoder().encode(content) : content);
    return null;
  } catch (error) {
    if (error instanceof BankFileError) return error.reason;
    throw error;
  }
}

describe("refusals", () => {
  test.each([
    ["empty", ""],
    ["empty", "\ufeff \r\n"],
    ["pdf", "%PDF-1.7\n"],
    ["archive", "PK\x03\x04"],
    ["webPage", "<!DOCTYPE html><html>Sign in</html>"],
    ["qif", "!Type:Bank\nD03/02/2026"],
    ["utf16", Buffer.from(`\ufeff${CSV_TEXT}`, "utf16le")],
    ["binary", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10)],
    ["noTransactions", `${HEADER}\n`],
    ["noTransactions", "<OFX><SONRS><STATUS><CODE>2000</STATUS></SONRS></OFX>"],
    ["noDates", "Dear customer,\nthank you.\n"],
    ["unknownMonthNames", `${HEADER}\n13 maart 2026,Shop,-4.00\n`],
    ["noAmounts", "03/13/2026,Visit\n"],
  ])("names the cause %s", (reason, content) => {
    expect(findRefusal(content)).toBe(reason);
  });

  test.each(["03/16/20", "03/16/2026,", '"Maple Co', ",-24", ",-2400.0"])(
    "refuses a CSV download that stops after %s",
    (ending) => {
      const text = CSV_TEXT.slice(0, CSV_TEXT.indexOf(ending) + ending.length);

      expect(findRefusal(text)).toBe("truncated");
    },
  );

  test("accepts a last row with the only debit and no final line break", () => {
    const credits = "03/13/2026,Interest,,1.20\n".repeat(3);

    expect(findRefusal(`Date,Payee,Debit,Credit\n${credits}03/14/2026,Shop,4.00,`)).toBeNull();
  });

  test("refuses an OFX download that stops anywhere", () => {
    const lengths = Array.from({ length: OFX_TEXT.length - 9 }, (_, index) => index + 9);

    expect(new Set(lengths.map((length) => findRefusal(OFX_TEXT.slice(0, length))))).toEqual(
      new Set(["truncated"]),
    );
  });

  test("refuses a file over 10 MB", () => {
    expect(findRefusal(new Uint8Array(10 * 1024 * 1024 + 1))).toBe("tooLarge");
  });

  test("reads 50,000 rows, and refuses one more", () => {
    const rows = Array(50_000).fill("03/13/2026,A,-4.00");

    expect(readBankFile([HEADER, ...rows]).rows).toHaveLength(50_000);
    expect(findRefusal(encodeLines([HEADER, ...rows, rows[0]]))).toBe("tooManyRows");
  });

  test("refuses more than 50,000 OFX transactions", () => {
    const statement = createOfxStatement(Array(50_001).fill(OFX_TRANSACTION));

    expect(findRefusal(encodeLines(createOfxLines(statement)))).toBe("tooManyRows");
  });
});

describe("no input crashes or hangs a parser", () => {
  const OPTIONS = { seed: 6, numRuns: 500 };
  // prettier-ignore
  const fragment = fc.oneof(
    fc.constantFrom(",", ";", "\t", '"', "\n", "\r", "-", "(", "1,200.00", "03/02/2026", "Debit", "Balance", "<", ">", "&#999999;", "&#xFFFFF;", "<STMTTRN>", "</STMTTRN>", "<STMTRS>", "<LEDGERBAL>", "<![CDATA[", "<!--", "</OFX>"),
    fc.string({ unit: "binary", maxLength: 6 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(8), fragment), { maxLength: 10 });

  test("arbitrary bytes", () => {
    fc.assert(
      fc.property(fc.uint8Array({ size: "large" }), (bytes) => void findRefusal(bytes)),
      OPTIONS,
    );
  });

  test.each([
    ["CSV", CSV_TEXT],
    ["headerless CSV", CSV_TEXT.replace(HEADER, "")],
    ["OFX", OFX_TEXT],
  ])("random edits of a %s file", (_format, original) => {
    const property = fc.property(edits, (changes) => {
      const text = changes.reduce((current, [position, length, insertion]) => {
        const index = position % (current.length + 1);
        return current.slice(0, index) + insertion + current.slice(index + length);
      }, original);
      findRefusal(text);
    });

    fc.assert(property, OPTIONS);
  });

  test.each(['"', '""', ",", " ", "9", '"a\n', "<", "<a ", "<!--", "&amp;", "<![CDATA[]]>"])(
    "a long run of %j",
    (unit) => {
      const run = unit.repeat(40_000);

      expect(() => findRefusal(`${CSV_TEXT}03/17/2026,${run}x\n`)).not.toThrow();
      expect(() => findRefusal(OFX_TEXT.replace("<NAME>", `<NAME>${run}`))).not.toThrow();
    },
  );
});

test("every line with a digit below the header is read or listed", () => {
  const cell = fc.constantFrom("03/13/2026", "13/45/2026", "-4.00", "1.2.3", "Shop", "", "Total");
  const line = fc.array(cell, { maxLength: 4 }).map((cells) => [...cells, "7"].join(","));

  const property = fc.property(fc.array(line), (lines) => {
    const { rows, skips } = readBankFile([HEADER, "03/13/2026,A,-4.00", ...lines]);
    expect(rows.length + skips.length).toBe(lines.length + 1);
  });

  fc.assert(property, { seed: 6, numRuns: 300 });
});
