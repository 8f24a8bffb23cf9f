import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  getSettings,
  updateSettings,
} from "@/features/preferences/repositories/settings-repository";
import { toLocalDate } from "@/lib/dates";
import { periods } from "@/lib/db/schema";

import { createTestContext } from "@test/records";
import { changeAppState, fillField, flushUpdates, press, renderApp } from "@test/render-app";

async function openSettings(settings = {}) {
  const context = await createTestContext();
  await updateSettings(context.store, { currency: "USD", ...settings });
  await renderApp(context.services, "/settings");
  return context;
}

async function setSwitch(name, isOn) {
  await fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn);
  await flushUpdates();
}

async function goBack() {
  await act(() => router.back());
  await flushUpdates();
}

describe("Settings", () => {
  test("shows the app version", async () => {
    await openSettings();

    expect(screen.getByText("1.0.0")).toBeOnTheScreen();
  });

  test.each([
    [null, "No backup created yet"],
    [toLocalDate("2026-05-02", "23:30").toISOString(), "Last created May 2, 2026"],
  ])("describes lastBackupAt %s", async (lastBackupAt, expectedText) => {
    await openSettings({ lastBackupAt });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["Not set", null, null, "granted", "2026-06-15"],
    ["1 day before, at 9:00 AM", 1, "09:00", "granted", "2026-06-15"],
    ["7 days before, at 6:30 PM", 7, "18:30", "granted", "2026-06-15"],
    ["Notifications are off", 7, "09:00", "denied", "2026-06-15"],
    ["Its time has passed", 7, "09:00", "granted", "2027-06-15"],
  ])("describes the reminder as %s", async (expectedText, daysBefore, time, permission, today) => {
    const { services, store } = await createTestContext();
    const reminder = { reminderDaysBefore: daysBefore, reminderTime: time };
    services.reminders.permission = permission;
    services.clock.setNow(toLocalDate(today));
    await store.database.write((session) => session.update(periods).set(reminder));

    await renderApp(services, "/settings");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [/^Reporting periods/, "/periods"],
    [/^Back up/, "/settings/backup"],
    [/^Restore from a backup/, "/restore"],
    [/^Erase all data/, "/settings/erase"],
  ])("links %s to %s", async (name, expectedHref) => {
    await openSettings();
    const navigate = jest.spyOn(router, "navigate").mockImplementation(() => {});

    await press(name);

    expect(navigate).toHaveBeenCalledWith(expectedHref);
    navigate.mockRestore();
  });

  test("shows the disclaimer with its acceptance date", async () => {
    await openSettings();

    await press("Disclaimer");

    expect(screen.getByText("This is not legal advice")).toBeOnTheScreen();
    expect(screen.getByText("You accepted this on Jun 15, 2026.")).toBeOnTheScreen();
  });

  test("changes the currency symbol without converting amounts", async () => {
    await openSettings();

    await press(/^Currency/);
    await press("British pound (£)", "radio");
    await act(() => router.navigate("/money"));

    expect((await screen.findAllByText("£1,000.00")).length).toBeGreaterThan(0);
  });

  test("turns analytics off", async () => {
    const { store } = await openSettings();

    await setSwitch("Anonymous usage counts", false);

    expect(screen.getByRole("switch", { name: "Anonymous usage counts" })).not.toBeChecked();
    expect((await getSettings(store)).analyticsEnabled).toBe(false);
  });
});

describe("the app lock switch", () => {
  test("enables the lock after one authentication, without locking", async () => {
    const { services } = await openSettings();

    await setSwitch("App lock", true);

    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
    expect(services.deviceAuthenticator).toMatchObject({
      promptCount: 1,
      isAppSwitcherProtected: true,
    });
  });

  test("disables the lock and the app switcher protection", async () => {
    const { services } = await openSettings({ appLockEnabled: true });

    await setSwitch("App lock", false);

    expect(screen.getByRole("switch", { name: "App lock" })).not.toBeChecked();
    expect(services.deviceAuthenticator.isAppSwitcherProtected).toBe(false);
  });

  test.each([true, false])("stays %s when authentication fails", async (appLockEnabled) => {
    const { services, store } = await openSettings({ appLockEnabled });
    services.deviceAuthenticator.shouldSucceed = false;

    await setSwitch("App lock", !appLockEnabled);

    expect((await getSettings(store)).appLockEnabled).toBe(appLockEnabled);
  });

  test("shows an error when the authenticator rejects", async () => {
    const { services } = await openSettings();
    jest.spyOn(services.deviceAuthenticator, "authenticate").mockRejectedValue(new Error());

    await setSwitch("App lock", true);

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  });

  test("is disabled on a phone without a screen lock", async () => {
    const { services } = await openSettings();

    services.deviceAuthenticator.isScreenLockSet = false;
    await changeAppState("active");

    expect(screen.getByRole("switch", { name: "App lock" })).toBeDisabled();
    expect(screen.getByText(/first set a passcode/)).toBeOnTheScreen();
  });

  test("warns when the screen lock is removed while the lock is enabled", async () => {
    const { services } = await openSettings({ appLockEnabled: true });

    services.deviceAuthenticator.isScreenLockSet = false;
    await changeAppState("active");

    expect(screen.getByText(/opens without asking/)).toBeOnTheScreen();
  });
});

describe("Ward details", () => {
  test("refuses an empty name", async () => {
    await openSettings();
    await press(/^Ward details/);

    await fillField("Ward’s name", " ");
    await press("Save changes");

    expect(screen.getByText("Enter the ward’s name")).toBeOnTheScreen();
  });

  test("keeps the changes when the discard is declined", async () => {
    await openSettings();
    await press(/^Ward details/);
    await fillField("Ward’s name", "Renamed Ward");

    await goBack();
    await press("Keep editing");

    expect(screen.getByLabelText("Ward’s name")).toHaveDisplayValue("Renamed Ward");
  });

  test("keeps the stored name when the discard is confirmed", async () => {
    await openSettings();
    await press(/^Ward details/);
    await fillField("Ward’s name", "Renamed Ward");

    await goBack();
    await press("Discard");

    expect(screen.getByRole("button", { name: /^Ward details.*Sample Ward/ })).toBeOnTheScreen();
  });
});
