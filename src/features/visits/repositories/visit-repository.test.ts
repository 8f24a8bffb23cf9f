import { getPhotosDirectory } from "@/services/record-set";

import { addVisit } from "@test/care-records";
import { createPhoto, createTestContext } from "@test/records";

import { getVisitPage, listLocations } from "./visit-list-repository";
import { deleteVisit, getVisit, saveVisit } from "./visit-repository";

let context;
let store;

beforeEach(async () => {
  context = await createTestContext();
  store = context.store;
});

const listPhotoFiles = () => store.files.list(getPhotosDirectory(store.recordSetDirectory));
const readPage = (cursor = null) => getVisitPage(store, context.periodId, cursor);
const createPhotos = (length) => Promise.all(Array.from({ length }, () => createPhoto(store)));

describe("saveVisit", () => {
  test("stores 10 photos in order", async () => {
    const photos = await createPhotos(10);
    const { id } = await addVisit(context, { photos });

    expect((await getVisit(store, id)).values.photos).toEqual(photos);
  });

  test("refuses 11 photos", async () => {
    const photos = await createPhotos(11);

    await expect(addVisit(context, { photos })).rejects.toThrow("Keep up to 10 photos");
  });

  test("deletes the file of a removed photo", async () => {
    const photos = await createPhotos(2);
    const input = await addVisit(context, { photos });

    await saveVisit(store, { ...input, values: { ...input.values, photos: photos.slice(1) } });

    expect(await listPhotoFiles()).toEqual([photos[1].fileName]);
  });

  test("refuses blank notes", async () => {
    await expect(addVisit(context, { notes: " \n " })).rejects.toThrow("Write a few words");
  });

  test.each([
    ["", null],
    [" 45 ", 45],
    ["1440", 1440],
  ])("stores the duration %j as %j", async (durationMinutes, expectedMinutes) => {
    await addVisit(context, { durationMinutes });

    expect((await readPage()).rows[0].durationMinutes).toBe(expectedMinutes);
  });

  test.each(["0", "-5", "1.5", "1e2", "1441", "1 hr"])(
    "refuses the duration %j",
    async (durationMinutes) => {
      await expect(addVisit(context, { durationMinutes })).rejects.toThrow("Type whole minutes");
    },
  );

  test.each(["", "24:00", "9:30", "09:30:00"])("refuses the time %j", async (time) => {
    await expect(addVisit(context, { time })).rejects.toThrow("Choose a time");
  });
});

test("deleteVisit deletes the visit's photo files", async () => {
  const { id } = await addVisit(context, { photos: await createPhotos(2) });

  await deleteVisit(store, id);

  expect(await listPhotoFiles()).toEqual([]);
});

describe("getVisitPage", () => {
  test("sorts by date and time, newest first", async () => {
    await addVisit(context, { date: "2026-03-10", time: "16:00", notes: "second" });
    await addVisit(context, { date: "2026-03-11", time: "08:00", notes: "third" });
    await addVisit(context, { date: "2026-03-10", time: "09:00", notes: "first" });

    expect((await readPage()).rows.map((row) => row.notes)).toEqual(["third", "second", "first"]);
  });

  test("counts the photos of each visit", async () => {
    await addVisit(context, { photos: await createPhotos(2) });
    await addVisit(context);

    expect((await readPage()).rows.map((row) => row.photoCount)).toEqual([0, 2]);
  });

  test("counts a month's visits across pages", async () => {
    await addVisit(context, { date: "2026-04-30" });
    for (let index = 0; index < 26; index += 1) await addVisit(context, { date: "2026-03-31" });
    await addVisit(context, { date: "2026-03-01" });

    const firstPage = await readPage();
    const secondPage = await readPage(firstPage.nextCursor);

    expect(firstPage.rows.slice(0, 2).map((row) => row.monthVisitCount)).toEqual([1, 27]);
    expect(secondPage.rows.map((row) => row.monthVisitCount)).toEqual([27, 27, 27]);
  });
});

test("listLocations lists each location once, most recently visited first", async () => {
  await addVisit(context, { date: "2026-01-05", location: "Riverside Park" });
  await addVisit(context, { date: "2026-02-05", location: "Maple Court" });
  await addVisit(context, { date: "2026-03-05", location: "Riverside Park" });
  await addVisit(context, { date: "2026-04-05", location: "" });

  expect(await listLocations(store)).toEqual(["Riverside Park", "Maple Court"]);
});
