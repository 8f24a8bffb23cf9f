import { screen } from "@testing-library/react-native";

import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";

import { addConditionEntry, addDecision, addVisit } from "@test/care-records";
import { addDisbursement, createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";
import { readStoredState } from "@test/stored-state";

const STORAGE_FULL_MESSAGE = /^Your phone’s storage is full/;

/**
 * A small write can fit in the free space of existing pages. The trigger makes each save allocate
 * new ones in its own transaction, and SQLite refuses them with SQLITE_FULL.
 */
const FILL_DISK_SQL = `
  CREATE TABLE padding (data BLOB);
  CREATE TRIGGER allocate_pages AFTER UPDATE ON settings
    BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END;
  PRAGMA max_page_count = 1`;
const FREE_DISK_SQL = "PRAGMA max_page_count = 1000000";

const editRecord = (name, addRecord) => async (context) =>
  `/edit/${name}?id=${(await addRecord(context)).id}`;
const editPeriod = ({ periodId }) => `/edit/period?id=${periodId}`;
const editReminder = ({ periodId }) => `/edit/reminder?periodId=${periodId}`;

/** The editor, its URL, a field's label, the text to type, and that text as JSON stores it. */
const EDITORS = [
  ["transaction", editRecord("transaction", addDisbursement), "Amount", "876.54", "87654"],
  ["visit", editRecord("visit", addVisit), "Notes", "Walked outside.", "Walked outside."],
  ["decision", editRecord("decision", addDecision), "Summary", "New glasses", "New glasses"],
  ["condition", editRecord("condition", addConditionEntry), "Description", "Rested", "Rested"],
  ["period", editPeriod, "Beginning balance", "4321.98", "432198"],
  ["reminder", editReminder, "Days before", "43", ",43,"],
  ["plans", () => "/edit/plans", "Summary and plans for next period", "No move", "No move"],
  ["ward", () => "/settings/ward", "Ward’s name", "Renamed Ward", "Renamed Ward"],
  ["accounts", () => "/reconcile/accounts", "Account 1 closing balance", "654.32", "65432"],
];

async function readRecordRows(store) {
  const { drafts, analytics_events, ...recordRows } = (await readStoredState(store)).rowsByTable;
  return JSON.stringify(recordRows);
}

/** Launches the app at `url`, and returns the connection that it opened. */
async function renderWithConnection({ services }, url) {
  const open = jest.spyOn(services.sqlDriver, "open");
  await renderApp(services, url);
  return open.mock.results[0].value;
}

/** Presses `buttonName` on a full disk, calls `expectFormIntact`, then presses it with free space. */
async function expectSaveRecovery({ store, connection, buttonName, expectFormIntact, storedText }) {
  const expectedRows = await readRecordRows(store);
  expect(expectedRows).not.toContain(storedText);
  await connection.execute(FILL_DISK_SQL);

  await press(buttonName);

  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  expectFormIntact();
  expect(await readRecordRows(store)).toBe(expectedRows);

  await connection.execute(FREE_DISK_SQL);
  await press(buttonName);

  expect(screen.queryByText(STORAGE_FULL_MESSAGE)).toBeNull();
  expect(await readRecordRows(store)).toContain(storedText);
}

describe("SQLITE_FULL leaves the form intact, and the save succeeds once space returns", () => {
  test.each(EDITORS)("%s", async (_, getUrl, label, text, storedText) => {
    const context = await createTestContext();
    const connection = await renderWithConnection(context, await getUrl(context));
    await fillField(label, text);

    await expectSaveRecovery({
      store: context.store,
      connection,
      buttonName: /^Save/,
      expectFormIntact: () => expect(screen.getByLabelText(label)).toHaveDisplayValue(text),
      storedText,
    });
  });

  test("statement balance", async () => {
    const context = await createTestContext({ beginningBalance: "765.43" });
    const connection = await renderWithConnection(context, "/reconcile");
    await fillField("Statement balance", "765.43");

    await expectSaveRecovery({
      store: context.store,
      connection,
      buttonName: "Mark reconciled",
      expectFormIntact: () =>
        expect(screen.getByLabelText("Statement balance")).toHaveDisplayValue("765.43"),
      storedText: '"reconciled"',
    });
  });

  test("uncleared entries", async () => {
    const context = await createTestContext();
    const { store, periodId } = context;
    const { id } = await addDisbursement(context);
    await saveStatement(store, periodId, { accounts: [{ name: "Checking", balance: "1.00" }] });
    const connection = await renderWithConnection(context, "/reconcile/uncleared");
    await press(/paid out/, "checkbox");

    await expectSaveRecovery({
      store,
      connection,
      buttonName: /^Save/,
      expectFormIntact: () => expect(screen.getByRole("checkbox")).toBeChecked(),
      storedText: JSON.stringify([periodId, id]),
    });
  });
});
