import { fireEvent, screen } from "@testing-library/react-native";

import { addVisit } from "@test/care-records";
import { createPhoto, createTestContext } from "@test/records";
import { fillField, pickValue, press, renderApp } from "@test/render-app";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const openCare = () => renderApp(context.services, "/care");

test("a row has the location, date, photo count and first line of the notes", async () => {
  await addVisit(context, {
    notes: "Ate lunch together.\nSleeps well.",
    photos: [await createPhoto(context.store)],
  });

  await openCare();

  expect(
    screen.getByRole("button", {
      name: "March 2026, Tue 10, Maple Court, Ate lunch together., 1 photo",
    }),
  ).toBeOnTheScreen();
});

test("a month heading counts the visits that are not loaded yet", async () => {
  for (let index = 0; index < 30; index += 1) await addVisit(context);

  await openCare();

  expect(screen.getByText("30 visits")).toBeOnTheScreen();
});

test("a new visit is in person, today and now", async () => {
  await openCare();

  await press("Add visit");

  expect(screen.getByRole("radio", { name: "In person" })).toBeChecked();
  expect(screen.getByRole("button", { name: "Date: Jun 15, 2026" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Time: 12:00 PM" })).toBeOnTheScreen();
});

test("a phone call keeps its time and length", async () => {
  await openCare();
  await press("Add visit");
  await press("Phone", "radio");
  await pickValue("Time", "23:30");
  await fillField("Notes", "Cheerful.");
  await fillField("Length in minutes (optional)", "15");
  await press("Save visit");

  await press("June 2026, Mon 15, Phone call, Cheerful.");

  expect(screen.getByRole("button", { name: "Time: 11:30 PM" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Length in minutes (optional)")).toHaveDisplayValue("15");
});

test("the editor shows every invalid field's error", async () => {
  await openCare();
  await press("Add visit");
  await pickValue("Date", "2027-01-01");
  await fillField("Length in minutes (optional)", "1.5");

  await press("Save visit");

  expect(screen.getByText("Choose a date in this period: Jan 1 – Dec 31, 2026")).toBeOnTheScreen();
  expect(screen.getByText("Write a few words about the visit")).toBeOnTheScreen();
  expect(screen.getByText("Type whole minutes from 1 to 1440, like 45")).toBeOnTheScreen();
});

test("the location field suggests an earlier location", async () => {
  await addVisit(context, { location: "Riverside Park" });
  await openCare();
  await press("Add visit");

  await fireEvent(screen.getByLabelText("Location (optional)"), "focus");
  await press("Riverside Park");

  expect(screen.getByLabelText("Location (optional)")).toHaveDisplayValue("Riverside Park");
});

test("a visit takes no photo after the tenth", async () => {
  const photos = await Promise.all(Array.from({ length: 9 }, () => createPhoto(context.store)));
  await addVisit(context, { photos });
  await openCare();
  await press(/Maple Court/);

  await press("Choose photo");

  expect(await screen.findByRole("button", { name: "View photo 10 of 10" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

test("deleting a visit asks first", async () => {
  await addVisit(context);
  await openCare();
  await press(/Maple Court/);

  await press("Delete visit");
  expect(screen.getByText("Delete this visit?")).toBeOnTheScreen();
  await press("Delete");

  expect(screen.getByText("No visits yet")).toBeOnTheScreen();
});

test("a visit for a named month starts without today's date", async () => {
  await renderApp(context.services, "/edit/visit?month=2026-02");

  await press("Date: Choose");

  expect(screen.getByLabelText("Picker value")).toHaveDisplayValue("2026-02-01");
});
