import { screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";

import { StorageFullError } from "@/lib/errors";

import { createBackupBytes, restoreBytes } from "@test/backups";
import { addDisbursement, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";
import { copyServices, listFiles } from "@test/stored-state";

const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

/** Opens the screen after `setCount` restores, each over a corrupt database with one photo. */
async function openPreservedRecords(setCount = 1) {
  const context = await createTestContext();
  await addDisbursement(context);
  const backupBytes = await createBackupBytes(context.store);
  const services = copyServices(context.services);
  for (let generation = 1; generation <= setCount; generation += 1) {
    await services.files.writeBytes(`documents/records-${generation}/wardbook.db`, CORRUPT_BYTES);
    await restoreBytes(services, backupBytes, null);
  }
  await renderApp(services, "/settings");
  await press(/^Set-aside records/);
  return services;
}

test("Settings has no row without a preserved record set", async () => {
  await renderApp((await createTestContext()).services, "/settings");

  expect(screen.queryByText("Set-aside records")).toBeNull();
});

test.each([1, 2])("shares the unreadable database and photo of set %i", async (setCount) => {
  const services = await openPreservedRecords(setCount);

  await press("Share as a zip file");

  const [path] = services.sharedPaths;
  const entries = unzipSync(await services.files.readBytes(path));
  expect(path).toBe(`cache/wardbook/Wardbook-set-aside-records-${setCount}.zip`);
  expect(Object.keys(entries).sort()).toEqual([expect.stringMatching(/^photos\//), "wardbook.db"]);
  expect(entries["wardbook.db"]).toEqual(CORRUPT_BYTES);
});

test("shares nothing when authentication fails", async () => {
  const services = await openPreservedRecords();
  services.deviceAuthenticator.shouldSucceed = false;

  await press("Share as a zip file");

  expect(services.sharedPaths).toEqual([]);
});

test("reports full storage", async () => {
  const services = await openPreservedRecords();
  jest.spyOn(services.zipArchiver, "create").mockRejectedValue(new StorageFullError());

  await press("Share as a zip file");

  expect(screen.getByText(/^Your phone’s storage is full/)).toBeOnTheScreen();
});

test("deletes only the chosen set", async () => {
  const services = await openPreservedRecords(2);

  await press("Delete from this phone");
  await press("Delete");

  const countFiles = (generation) => listFiles(services, `documents/records-${generation}`).length;
  expect([1, 2, 3].map(countFiles)).toEqual([2, 0, 2]);
});

test("the confirmation names the chosen set", async () => {
  await openPreservedRecords(2);

  await press("Delete from this phone");

  expect(screen.getByText("Delete “Earlier records 2”?")).toBeOnTheScreen();
});

test("deletes the shared zip file with its set", async () => {
  const services = await openPreservedRecords();
  await press("Share as a zip file");

  await press("Delete from this phone");
  await press("Delete");

  expect(listFiles(services, "cache")).not.toContainEqual(expect.stringContaining("set-aside"));
});

test("deletes nothing on Cancel", async () => {
  const services = await openPreservedRecords();

  await press("Delete from this phone");
  await press("Cancel");

  expect(listFiles(services, "documents/records-1")).toHaveLength(2);
});

test("is empty after the last set is deleted", async () => {
  await openPreservedRecords();

  await press("Delete from this phone");
  await press("Delete");

  expect(screen.getByText("Nothing is set aside")).toBeOnTheScreen();
});
