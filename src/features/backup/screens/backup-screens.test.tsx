import { act, screen } from "@testing-library/react-native";

import { getPhotoPath } from "@/features/photos/repositories/photo-files";
import { getWard } from "@/features/ward/repositories/ward-repository";

import { BACKUP_NAME, createBackupBytes } from "@test/backups";
import { addDisbursement, createTestContext, createTestServices } from "@test/records";
import { changeAppState, fillField, flushUpdates, press, renderApp } from "@test/render-app";
import { listFiles } from "@test/stored-state";

async function createBackupDocument() {
  const context = await createTestContext({ beginningBalance: "5,000.00" });
  await addDisbursement(context);
  return { name: BACKUP_NAME, bytes: await createBackupBytes(context.store) };
}

describe("Back up", () => {
  test("shares the archive and shows when it was created", async () => {
    const { services } = await createTestContext();
    await renderApp(services, "/settings/backup");
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();

    await press("Create backup");

    expect(services.sharedPaths).toEqual([expect.stringContaining(BACKUP_NAME)]);
    expect(screen.getByText(/Jun 15, 2026 at 12:00 PM/)).toBeOnTheScreen();
    expect(screen.queryByText(/saved|backed up/i)).toBeNull();
  });

  test("does not open the share sheet by itself after the user has left the app", async () => {
    const { services } = await createTestContext();
    let resumeBackup;
    services.files.getFreeByteCount = jest
      .fn(async () => 1e12)
      .mockImplementationOnce(() => new Promise((resolve) => (resumeBackup = resolve)));
    await renderApp(services, "/settings/backup");
    await press("Create backup");

    await changeAppState("background");
    await act(() => resumeBackup(1e12));
    await flushUpdates();

    expect(screen.getByRole("button", { name: "Share backup file" })).toBeOnTheScreen();
    expect(services.sharedPaths).toEqual([]);
  });

  test("says that a photo was missing", async () => {
    const context = await createTestContext();
    const { values } = await addDisbursement(context);
    await context.store.files.remove(getPhotoPath(context.store, values.photos[0].fileName));
    await renderApp(context.services, "/settings/backup");

    await press("Create backup");

    expect(screen.getByText(/^1 photo was missing/)).toBeOnTheScreen();
  });

  test("says how much more space is needed", async () => {
    const { services } = await createTestContext();
    services.files.getFreeByteCount = async () => 10_000_000;
    await renderApp(services, "/settings/backup");

    await press("Create backup");

    expect(screen.getByText(/needs about 41 MB more free space/)).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  test("opens Home on the backup's records from the first-run flow", async () => {
    const services = createTestServices();
    services.queuedDocuments.push(await createBackupDocument());
    await renderApp(services);
    await press("I understand");
    await press("Restore from a backup");

    await press("Choose backup file");
    expect(screen.getByText("Jun 15, 2026 at 12:00 PM")).toBeOnTheScreen();
    await press("Restore this backup");

    await press("Money", /tab|button/);
    expect(await screen.findByText("$4,824.50")).toBeOnTheScreen();
  });

  test("replaces existing records after a confirmation", async () => {
    const { services } = await createTestContext();
    services.queuedDocuments.push(await createBackupDocument());
    await renderApp(services, "/settings/backup");
    await press("Restore from a backup");
    await press("Choose backup file");

    await press("Restore this backup");
    await press("Replace records");

    await press("Money", /tab|button/);
    expect(await screen.findByText("$4,824.50")).toBeOnTheScreen();
  });

  test("keeps the records and deletes the staged copy when the user declines", async () => {
    const { services } = await createTestContext();
    services.queuedDocuments.push(await createBackupDocument());
    await renderApp(services, "/restore");
    await press("Choose backup file");

    await press("Restore this backup");
    await press("Cancel");
    await screen.unmount();
    await flushUpdates();

    expect(listFiles(services)).toEqual(["documents/records-1/wardbook.db"]);
  });

  test("closes to Home when a link started the app", async () => {
    const { services } = await createTestContext();
    await renderApp(services, "/restore");

    await press("Close");

    expect(await screen.findByText("No visits yet")).toBeOnTheScreen();
  });

  test("explains an incomplete file", async () => {
    const { services } = await createTestContext();
    const { name, bytes } = await createBackupDocument();
    services.queuedDocuments.push({ name, bytes: bytes.slice(0, 999) });
    await renderApp(services, "/restore");

    await press("Choose backup file");

    expect(screen.getByText(/^This file is incomplete.*was changed\.$/)).toBeOnTheScreen();
  });
});

describe("Erase all data", () => {
  test("does nothing without the confirmation word", async () => {
    const { services, store } = await createTestContext();
    await renderApp(services, "/settings/erase");

    await fillField("Type “ERASE” to confirm", "yes");
    await press("Erase all data");

    expect(screen.getByText("Type the word ERASE to go ahead")).toBeOnTheScreen();
    expect(await getWard(store)).not.toBeNull();
  });

  test("returns to the disclaimer, and then to an empty Ward Setup", async () => {
    const { services } = await createTestContext();
    await renderApp(services, "/settings/erase");

    await fillField("Type “ERASE” to confirm", "erase ");
    await press("Erase all data");
    await press("I understand");

    expect(screen.getByLabelText("Ward’s name")).toHaveDisplayValue("");
  });
});
