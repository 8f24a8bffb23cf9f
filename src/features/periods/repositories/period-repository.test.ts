import { saveDraft } from "@/features/drafts/repositories/draft-repository";
import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { conditionEntries, decisions, reports, visits } from "@/lib/db/schema";
import {
  PeriodClosedError,
  PeriodNotBalancedError,
  PeriodNotEmptyError,
  RecordNotFoundError,
} from "@/lib/errors";
import { getReportsDirectory } from "@/services/record-set";

import { addNextPeriod, getPeriod, reconcilePeriod } from "@test/periods";
import { addReceipt, createPhoto, createTestContext } from "@test/records";

import { toPeriodFormValues } from "../lib/period-schema";
import {
  carryOverBalance,
  deletePeriod,
  setSelectedPeriod,
  updatePeriod,
} from "./period-repository";
import { closePeriod, markPeriodReconciled, reopenPeriod } from "./period-status-repository";
import { getSelectedPeriodSummary } from "./period-summary-repository";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function changePeriod(changes) {
  const values = { ...toPeriodFormValues(await getPeriod(context)), ...changes };
  await updatePeriod(context.store, context.periodId, values);
}

function addCareRecords(date) {
  const row = { id: "record", periodId: context.periodId, date, updatedAt: "" };
  return context.store.database.write(async (session) => {
    await session
      .insert(visits)
      .values({ ...row, time: "10:00", contactMethod: "phone", notes: "", createdAt: "" });
    await session
      .insert(decisions)
      .values({ ...row, category: "legal", summary: "", rationale: "" });
    await session
      .insert(conditionEntries)
      .values({ ...row, area: "other", status: "stable", description: "" });
  });
}

describe("createPeriod", () => {
  test("selects the new period while the previous one is open", async () => {
    const id = await addNextPeriod(context);

    expect((await getSelectedPeriodSummary(context.store)).period.id).toBe(id);
  });

  test.each([
    [{ startDate: "2026-12-31" }, "These dates overlap the period Jan 1 – Dec 31, 2026"],
    [{ startDate: "2025-01-01" }, "These dates overlap the period Jan 1 – Dec 31, 2026"],
    [{ endDate: "2027-01-01" }, "The end date must be after the start date"],
    [{ dueDate: "2027-12-30" }, "The due date can’t be before the end date"],
  ])("refuses %j", async (values, message) => {
    await expect(addNextPeriod(context, values)).rejects.toThrow(message);
  });
});

describe("updatePeriod", () => {
  test("counts the records of every kind that a later start date leaves outside", async () => {
    await addReceipt(context, { date: "2026-01-20" });
    await addReceipt(context, { date: "2026-03-01" });
    await addCareRecords("2026-02-01");

    await expect(changePeriod({ startDate: "2026-03-01" })).rejects.toThrow(
      "4 records would fall outside the period. Choose Jan 20, 2026 or earlier",
    );
  });

  test("refuses an end date before the last record", async () => {
    await addReceipt(context, { date: "2026-12-01" });

    await expect(changePeriod({ endDate: "2026-11-30" })).rejects.toThrow(
      "1 record would fall outside the period. Choose Dec 1, 2026 or later",
    );
  });

  test("accepts an end date on the last record's day", async () => {
    await addReceipt(context, { date: "2026-12-01" });

    await changePeriod({ endDate: "2026-12-01" });

    expect((await getPeriod(context)).endDate).toBe("2026-12-01");
  });

  test("refuses an overlap with the next period", async () => {
    await addNextPeriod(context);

    await expect(changePeriod({ endDate: "2027-01-01" })).rejects.toThrow("These dates overlap");
  });

  test.each([
    [{ beginningBalance: "999.00" }, "open"],
    [{ dueDate: "2027-04-01" }, "reconciled"],
  ])("%j leaves a reconciled period %s", async (changes, expectedStatus) => {
    await reconcilePeriod(context);

    await changePeriod(changes);

    expect((await getPeriod(context)).status).toBe(expectedStatus);
  });

  test("changes nothing when the values are equal", async () => {
    await reconcilePeriod(context);
    const expected = await getPeriod(context);

    await changePeriod({ beginningBalance: "1000" });

    expect(await getPeriod(context)).toEqual(expected);
  });
});

describe("carryOverBalance", () => {
  test("takes the previous ending balance and returns the period to open", async () => {
    const nextContext = { ...context, periodId: await addNextPeriod(context) };
    await reconcilePeriod(nextContext);
    await addReceipt(context);

    await carryOverBalance(context.store, nextContext.periodId);

    expect(await getPeriod(nextContext)).toMatchObject({
      beginningBalanceCents: 125_000,
      status: "open",
    });
  });
});

describe("deletePeriod", () => {
  test("refuses a period with records", async () => {
    await addCareRecords("2026-02-01");

    await expect(deletePeriod(context.store, context.periodId)).rejects.toThrow(
      PeriodNotEmptyError,
    );
  });

  test("selects the latest remaining period", async () => {
    await deletePeriod(context.store, await addNextPeriod(context));

    expect((await getSelectedPeriodSummary(context.store)).period.id).toBe(context.periodId);
  });

  test("deletes the photos of the period's drafts", async () => {
    const { store, periodId } = context;
    const photo = await createPhoto(store);
    const formValues = { photos: [photo] };
    await saveDraft(store, { id: "draft", periodId, label: "visit", href: "/", formValues });

    await deletePeriod(store, periodId);

    expect(await store.files.exists(getPhotoPath(store, photo.fileName))).toBe(false);
  });

  test("deletes the period's PDF files and no others", async () => {
    const { store, periodId } = context;
    const directory = getReportsDirectory(store.recordSetDirectory);
    await store.files.writeBytes(`${directory}/worksheet.pdf`, new Uint8Array(1));
    await store.files.writeBytes(`${directory}/other.pdf`, new Uint8Array(1));
    const row = { periodId, createdAt: "", sourceKey: "", filePaths: ["worksheet.pdf"] };
    await store.database.write((session) => session.insert(reports).values(row));

    await deletePeriod(store, periodId);

    expect(await store.files.list(directory)).toEqual(["other.pdf"]);
  });
});

describe("a closed period", () => {
  beforeEach(() => closePeriod(context.store, context.periodId));

  test.each([
    ["updatePeriod", () => changePeriod({ dueDate: "2027-04-01" })],
    ["carryOverBalance", () => carryOverBalance(context.store, context.periodId)],
    ["deletePeriod", () => deletePeriod(context.store, context.periodId)],
    ["markPeriodReconciled", () => markPeriodReconciled(context.store, context.periodId)],
  ])("refuses %s", async (_, write) => {
    await expect(write()).rejects.toThrow(PeriodClosedError);
  });

  test("reopens as open", async () => {
    await reopenPeriod(context.store, context.periodId);

    expect(await getPeriod(context)).toMatchObject({ status: "open", closedAt: null });
  });
});

test("markPeriodReconciled refuses a period without a statement balance", async () => {
  await expect(markPeriodReconciled(context.store, context.periodId)).rejects.toThrow(
    PeriodNotBalancedError,
  );
});

test("setSelectedPeriod refuses an unknown id", async () => {
  await expect(setSelectedPeriod(context.store, "unknown")).rejects.toThrow(RecordNotFoundError);
});
