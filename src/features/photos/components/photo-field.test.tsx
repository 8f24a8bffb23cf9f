import { screen } from "@testing-library/react-native";

import { getPhotosDirectory } from "@/services/record-set";

import { addDisbursement, createTestContext } from "@test/records";
import { flushUpdates, press, renderApp } from "@test/render-app";

import { getPhotoPath } from "../repositories/photo-files";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listPhotoFiles = () =>
  context.store.files.list(getPhotosDirectory(context.store.recordSetDirectory));
const openNewDisbursement = () => renderApp(context.services, "/edit/transaction");

async function openSavedDisbursement() {
  const { id, values } = await addDisbursement(context);
  await renderApp(context.services, `/edit/transaction?id=${id}`);
  return values.photos[0];
}

test("offers the library when the camera is denied", async () => {
  context.services.photoPicker.isCameraAllowed = false;
  await openNewDisbursement();

  await press("Take photo");
  await press("Choose from library");

  expect(screen.getByRole("button", { name: "View photo 2 of 2" })).toBeOnTheScreen();
});

test("explains that a disbursement cannot be saved when both sources are denied", async () => {
  Object.assign(context.services.photoPicker, { isCameraAllowed: false, isLibraryAllowed: false });
  await openNewDisbursement();

  await press("Take photo");
  await press("Choose from library");

  expect(screen.getByText(/can’t be saved without its voucher photo/)).toBeOnTheScreen();
});

test("offers no source at ten photos", async () => {
  await openNewDisbursement();

  for (let index = 0; index < 5; index += 1) await press("Choose photo");

  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

test("leaves no file behind when the form is discarded", async () => {
  await openNewDisbursement();
  await press("Take photo");

  await press("Close");
  await press("Discard");

  expect(await listPhotoFiles()).toEqual([]);
});

test("leaves no file behind when a photo is removed and the form is closed", async () => {
  await openNewDisbursement();
  await press("Take photo");
  await press("View photo 1 of 1");
  await press("Remove");

  await press("Close");

  expect(await listPhotoFiles()).toEqual([]);
});

test("keeps the saved voucher when its replacement is discarded", async () => {
  const photo = await openSavedDisbursement();
  await press("View photo 1 of 1");
  await press("Retake");

  await press("Close");
  await press("Discard");

  expect(await listPhotoFiles()).toEqual([photo.fileName]);
});

test("reports a missing file", async () => {
  const { id, values } = await addDisbursement(context);
  await context.store.files.remove(getPhotoPath(context.store, values.photos[0].fileName));

  await renderApp(context.services, `/edit/transaction?id=${id}`);

  expect(screen.getByText(/file is missing from this phone/)).toBeOnTheScreen();
});

describe("during an import", () => {
  let completeImport;

  beforeEach(async () => {
    const { imageProcessor } = context.services;
    const { writeJpeg } = imageProcessor;
    const completion = new Promise((resolve) => (completeImport = resolve));
    imageProcessor.writeJpeg = (request) => writeJpeg(request).finally(() => completion);
    await openNewDisbursement();
    await press("Take photo");
  });

  test("closing the form asks first and leaves no file behind", async () => {
    await press("Close");
    await press("Discard");

    completeImport();
    await flushUpdates();

    expect(await listPhotoFiles()).toEqual([]);
  });

  test("changing to a receipt asks first and drops the photo", async () => {
    await press(/^Receipt ?Money/, "radio");
    await press("Change to receipt");

    completeImport();
    await flushUpdates();

    expect(await listPhotoFiles()).toEqual([]);
  });
});
