import { screen } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import {
  getStatement,
  saveStatement,
} from "@/features/reconciliation/repositories/statement-repository";
import { analyticsEvents, comparisonDismissals, transactions } from "@/lib/db/schema";
import { CACHE_DIRECTORY } from "@/services/file-store";

import { createOfxLines, createOfxStatement, encodeLines } from "@test/bank-files";
import { type TestContext, addDisbursement, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

const HEADER = "Date,Description,Amount";
const PHARMACY_LINES = [HEADER, "2026-03-05,CORNER PHARMACY 12,-157.50"];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function selectAll(table) {
  return context.store.database.read((session) => session.select().from(table));
}

async function chooseFile(content: string[] | Uint8Array) {
  const bytes = Array.isArray(content) ? encodeLines(content) : content;
  context.services.queuedDocuments.push({ name: "download.csv", bytes });
  await press("Choose a file");
}

async function openFile(content: string[] | Uint8Array) {
  await renderApp(context.services, "/compare");
  await chooseFile(content);
}

async function compareFile(content: string[] | Uint8Array) {
  await openFile(content);
  await press("Compare with my records");
}

describe("choosing a file", () => {
  test("names the cause of a refusal, and keeps no copy", async () => {
    await openFile(["%PDF-1.7"]);

    expect(screen.getByText(/^This is a PDF/)).toBeOnTheScreen();
    expect(await context.store.files.list(`${CACHE_DIRECTORY}/picked`)).toEqual([]);
  });

  test("keeps no copy of a file that it reads", async () => {
    await openFile(PHARMACY_LINES);

    expect(screen.getByText("1 transaction · Mar 5, 2026")).toBeOnTheScreen();
    expect(await context.store.files.list(`${CACHE_DIRECTORY}/picked`)).toEqual([]);
  });
});

describe("the preview", () => {
  test("asks about an ambiguous date order before comparing", async () => {
    await openFile([HEADER, "03/02/2026,SHOP,-4.00"]);
    expect(screen.getByRole("button", { name: "Compare with my records" })).toBeDisabled();

    await press("Day first: Feb 3, 2026");

    expect(screen.getByText("Feb 3, 2026")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Compare with my records" })).toBeEnabled();
  });

  test("asks about an ambiguous sign", async () => {
    await openFile([HEADER, "2026-03-02,SHOP,4.00"]);

    await press("Money paid out");

    expect(screen.getByText("paid out")).toBeOnTheScreen();
  });

  test("asks whether an oldest row that equals its balance is the opening balance", async () => {
    await openFile([
      `${HEADER},Balance`,
      "2026-03-01,ZOSTATOK,100.00,100.00",
      "2026-03-02,SHOP,-4.00,96.00",
    ]);

    await press("The opening balance");

    expect(screen.getByText("1 transaction · Mar 2, 2026")).toBeOnTheScreen();
  });

  test("asks about a credit column with only negative amounts", async () => {
    await openFile(["Date,Payee,Debit,Credit", "2026-03-02,A,4.00,", "2026-03-03,B,,-20.00"]);

    await press("Money paid out");

    expect(screen.getByText("$24.00")).toBeOnTheScreen();
  });

  test("lets the guardian correct a column", async () => {
    await openFile([`${HEADER},Shop`, "2026-03-02,CARD,-4.00,BAKERY"]);

    await press("Change how the file is read");
    await press(/^Description column/);
    await press("Shop · BAKERY", "radio");

    expect(screen.getByText("BAKERY")).toBeOnTheScreen();
  });

  test("lists a row that cannot be read", async () => {
    await openFile([...PHARMACY_LINES, "2026-03-06,SHOP,abc"]);

    expect(screen.getByText("Line 3: The amount couldn’t be read")).toBeOnTheScreen();
  });
});

describe("the results", () => {
  test("change no record, and count one analytics event", async () => {
    await addDisbursement(context);
    const before = await selectAll(transactions);

    await compareFile(PHARMACY_LINES);

    expect(await selectAll(transactions)).toEqual(before);
    expect(await selectAll(analyticsEvents)).toContainEqual(
      expect.objectContaining({ name: "bank_file_compared", count: 1 }),
    );
  });

  test.each([
    ["open when nothing else needs attention", [], true],
    ["collapsed beside a finding", ["2026-06-01,FEE,-99.00"], false],
  ])("have many suggestions %s", async (_name, extraLines, isExpanded) => {
    const amounts = Array.from({ length: 11 }, (_, index) => `${index + 1}.00`);
    for (const amount of amounts) await addDisbursement(context, { amount });

    await compareFile([
      HEADER,
      ...amounts.map((amount) => `2026-03-05,POS 77,-${amount}`),
      ...extraLines,
    ]);

    expect(
      screen.getByRole("button", { name: "Probably the same, 11", expanded: isExpanded }),
    ).toBeOnTheScreen();
  });

  test("show both amounts, and correct the entry after a confirmation", async () => {
    await addDisbursement(context);
    await compareFile(PHARMACY_LINES);
    expect(screen.getByText("$175.50")).toBeOnTheScreen();
    expect(screen.getByText("$157.50")).toBeOnTheScreen();

    await press(/^Correct it/);
    await press("Change amount");

    expect(screen.getByText("No differences found")).toBeOnTheScreen();
    expect(await selectAll(transactions)).toMatchObject([{ amountCents: 15_750 }]);
  });

  test("add a missing disbursement only with its voucher, and then match it", async () => {
    await compareFile(PHARMACY_LINES);
    await press(/^Add to my records/);
    await press(/^Category:/);
    await press("Medical", "radio");
    await press("Save disbursement");
    expect(screen.getByText("Voucher photo required")).toBeOnTheScreen();

    await press("Take photo");
    await press("Save disbursement");

    expect(screen.getByText("No differences found")).toBeOnTheScreen();
  });

  test("never pre-fill a payee that did not decode", async () => {
    await compareFile(Buffer.from(`${HEADER}\n2026-03-05,Café,-4.50\n`, "latin1"));

    await press(/^Add to my records/);

    expect(screen.getByLabelText("Paid to")).toHaveDisplayValue("");
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("4.50");
  });

  test("remember a transfer without a transaction or the bank's text", async () => {
    await compareFile(PHARMACY_LINES);
    await press(/^Transfer between the ward’s accounts/);

    await press("View file");
    await press("Choose another file");
    await chooseFile(PHARMACY_LINES);
    await press("Compare with my records");

    expect(screen.getByText("No differences found")).toBeOnTheScreen();
    expect(await selectAll(transactions)).toEqual([]);
    expect(await selectAll(comparisonDismissals)).toMatchObject([
      { key: expect.stringMatching(/^row:\w+-\w+$/) },
    ]);
  });

  test("undo setting an entry aside", async () => {
    await addDisbursement(context, { party: "Barber", amount: "25" });
    await compareFile(PHARMACY_LINES);
    await press(/^Another account: Barber/);
    expect(screen.getByText("1 thing to look at")).toBeOnTheScreen();

    await press("Set aside: another account, 1");
    await press(/^Undo: Barber/);

    expect(screen.getByText("2 things to look at")).toBeOnTheScreen();
  });

  test.each([
    [/^Yes, the same/, "No differences found"],
    [/^Not the same/, "2 things to look at"],
  ])("apply the answer %s to a suggestion", async (answer, summary) => {
    await addDisbursement(context, { party: "Barber", amount: "157.50" });
    await compareFile(PHARMACY_LINES);

    await press(answer);

    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  test("offer no change in a closed period", async () => {
    await closePeriod(context.store, context.periodId);

    await compareFile(PHARMACY_LINES);

    expect(screen.getByText("CORNER PHARMACY 12")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Add to|Transfer)/ })).toBeNull();
  });
});

describe("the file's balance", () => {
  const createStatement = (date: string, account?: string) =>
    createOfxStatement(["<DTPOSTED>20261215<TRNAMT>-1"], {
      account,
      balance: `<BALAMT>500.25<DTASOF>${date}`,
    });

  test("becomes the statement balance after a confirmation", async () => {
    await compareFile(createOfxLines(createStatement("20261231")));

    await press("Use as the statement balance");
    await press("Use balance");

    expect(await getStatement(context.store, context.periodId)).toMatchObject({
      balance: "500.25",
      date: "2026-12-31",
    });
  });

  test("goes only to the account that the guardian picks", async () => {
    const accounts = [
      { name: "Checking", balance: "1.00" },
      { name: "Savings", balance: "2.00" },
    ];
    await saveStatement(context.store, context.periodId, { accounts });
    await compareFile(createOfxLines(createStatement("20261231")));

    await press("Use for Savings");
    await press("Use balance");

    expect((await getStatement(context.store, context.periodId)).accounts).toEqual([
      { name: "Checking", balance: "1.00" },
      { name: "Savings", balance: "500.25" },
    ]);
  });

  test("is listed as one account when the file has several", async () => {
    await openFile(
      createOfxLines(createStatement("20261231"), createStatement("20261231", "<ACCTID>22")),
    );
    await press("Checking …6789");
    await press("Compare with my records");

    await press("List as a new account");
    await press("Use balance");

    expect((await getStatement(context.store, context.periodId)).accounts).toEqual([
      { name: "Checking …6789", balance: "500.25" },
    ]);
  });

  test("is not offered from a March download", async () => {
    await compareFile(createOfxLines(createStatement("20270315")));

    expect(screen.queryByText(/The bank shows/)).toBeNull();
  });
});
