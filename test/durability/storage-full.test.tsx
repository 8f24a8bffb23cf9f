import { screen } from "@testing-library/react-native";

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

const EDITORS = [
  ["transaction", addDisbursement, "Paid to", "Hillside Clinic", "Save disbursement"],
  ["visit", addVisit, "Notes", "Walked in the garden.", "Save visit"],
  ["decision", addDecision, "Rationale", "The doctor advised it.", "Save decision"],
  ["condition", addConditionEntry, "Description", "Sleeping better.", /^Save/],
  ["period", null, "Beginning balance", "4321.98", "Save period", "432198"],
  ["reminder", null, "Days before", "43", "Save reminder", ",43,"],
  ["plans", null, "Summary and plans for next period", "Stay at Maple Court.", "Save summary"],
].map(([name, addRecord, label, text, saveLabel, storedText = text]) => ({
  name,
  addRecord,
  label,
  text,
  saveLabel,
  storedText,
}));

async function readRecordRows(store) {
  const { drafts, analytics_events, ...recordRows } = (await readStoredState(store)).rowsByTable;
  return JSON.stringify(recordRows);
}

test.each(EDITORS)(
  "SQLITE_FULL leaves the $name form intact, and the save succeeds once space returns",
  async ({ name, addRecord, label, text, saveLabel, storedText }) => {
    const context = await createTestContext();
    const { services, store, periodId } = context;
    const id = addRecord ? (await addRecord(context)).id : periodId;
    const open = jest.spyOn(services.sqlDriver, "open");
    await renderApp(services, `/edit/${name}?id=${id}&periodId=${periodId}`);
    const connection = await open.mock.results[0].value;
    await fillField(label, text);
    const expectedRows = await readRecordRows(store);
    await connection.execute(FILL_DISK_SQL);

    await press(saveLabel);

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(await readRecordRows(store)).toBe(expectedRows);

    await connection.execute(FREE_DISK_SQL);
    await press(saveLabel);

    expect(screen.queryByText(STORAGE_FULL_MESSAGE)).toBeNull();
    expect(await readRecordRows(store)).toContain(storedText);
  },
);
