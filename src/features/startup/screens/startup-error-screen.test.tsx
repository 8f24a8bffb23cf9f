import { screen } from "@testing-library/react-native";

import { BACKUP_NAME, createBackupBytes } from "@test/backups";
import { addDisbursement, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";
import { copyServices, listFiles } from "@test/stored-state";

const DATABASE_PATH = "documents/records-1/wardbook.db";

async function createCorruptInstall() {
  const context = await createTestContext();
  await addDisbursement(context);
  const services = copyServices(context.services);
  services.queuedDocuments.push({
    name: BACKUP_NAME,
    bytes: await createBackupBytes(context.store),
  });
  await services.files.writeBytes(DATABASE_PATH, new Uint8Array(4096).fill(7));
  return services;
}

describe("the start-up retry screen", () => {
  test("opens the records when a second attempt succeeds", async () => {
    const { services } = await createTestContext();
    jest.spyOn(services.sqlDriver, "open").mockRejectedValueOnce(new Error("I/O error"));
    await renderApp(services);

    await press("Try again");

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });

  test("restores a backup and keeps the unreadable database with its photo", async () => {
    const services = await createCorruptInstall();
    await renderApp(services);

    await press("Restore from a backup");
    await press("Choose backup file");
    await press("Restore this backup");

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
    expect(listFiles(services, "documents/records-1")).toHaveLength(2);
  });

  test("starts again and keeps the unreadable database with its photo", async () => {
    const services = await createCorruptInstall();
    await renderApp(services);

    await press("Start again with no records");
    await press("Start again");

    expect(await screen.findByRole("button", { name: "I understand" })).toBeOnTheScreen();
    expect(listFiles(services, "documents/records-1")).toHaveLength(2);
  });

  test("asks for an update, not a new start, when the database is newer", async () => {
    const { services } = await createTestContext();
    await (await services.sqlDriver.open(DATABASE_PATH)).execute("PRAGMA user_version = 99");

    await renderApp(services);

    expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Start again with no records" })).toBeNull();
  });
});
