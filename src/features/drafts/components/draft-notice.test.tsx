import { screen } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { getPhotosDirectory } from "@/services/record-set";

import { createTestContext } from "@test/records";
import { changeAppState, fillField, press, renderApp } from "@test/render-app";

let context;

beforeEach(async () => {
  context = await createTestContext();
  await renderApp(context.services, "/edit/transaction?party=Corner%20Pharmacy&category=Medical");
  await fillField("Amount", "175.50");
  await press("Take photo");
});

async function restartApp() {
  await changeAppState("background");
  await screen.unmount();
  await renderApp(context.services, "/money");
}

test("restores an unsaved form with its photo after a restart", async () => {
  await restartApp();

  await press("Continue");

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("175.50");
  expect(screen.getByRole("button", { name: "View photo 1 of 1" })).toBeOnTheScreen();
});

test("adds the photo of a pick during which the app was destroyed", async () => {
  const { photoPicker } = context.services;
  photoPicker.pendingUris = (await photoPicker.takePhoto()).uris;
  await restartApp();

  await press("Continue");

  expect(screen.getByRole("button", { name: "View photo 2 of 2" })).toBeOnTheScreen();
});

test("is not offered after the restored form is saved", async () => {
  await restartApp();
  await press("Continue");

  await press("Save disbursement");

  expect(screen.getByText("$824.50")).toBeOnTheScreen();
  expect(screen.queryByText(/unsaved disbursement/)).toBeNull();
});

test("deletes the photo of a discarded draft", async () => {
  await restartApp();

  await press("Discard draft");
  await press("Discard");

  expect(
    await context.store.files.list(getPhotosDirectory(context.store.recordSetDirectory)),
  ).toEqual([]);
});

test("names the type that the form had last", async () => {
  await press(/^Receipt ?Money/, "radio");
  await press("Change to receipt");

  await restartApp();

  expect(screen.getByText("You have an unsaved receipt from last time.")).toBeOnTheScreen();
});

test("marks its values as unsaved when their period has been closed", async () => {
  await closePeriod(context.store, context.periodId);
  await restartApp();

  await press("Continue");

  expect(screen.getByText(/changes that were never saved/)).toBeOnTheScreen();
});
