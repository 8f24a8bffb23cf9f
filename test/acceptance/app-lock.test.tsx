import { act, screen } from "@testing-library/react-native";
import { addSeconds } from "date-fns/addSeconds";

import { updateSettings } from "@/features/preferences/repositories/settings-repository";

import { createTestContext } from "@test/records";
import { changeAppState, fillField, flushUpdates, press, renderApp } from "@test/render-app";

const LOCK_TITLE = "Wardbook is locked";
const INCLUDE_HIDDEN = { includeHiddenElements: true };

// The router keeps its first reference to this function, so the spy must precede every render.
const addLinkListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

async function launchApp(url, authenticatorState = {}) {
  const { services, store } = await createTestContext();
  await updateSettings(store, { appLockEnabled: true });
  Object.assign(services.deviceAuthenticator, authenticatorState);
  await renderApp(services, url);
  await flushUpdates();
  return services;
}

/** The prompt that opens on return fails, so a locked app stays locked. */
async function runInBackground(services, seconds) {
  services.deviceAuthenticator.shouldSucceed = false;
  await changeAppState("background");
  services.clock.setNow(addSeconds(services.clock.now(), seconds));
  await changeAppState("active");
}

async function unlockApp(services) {
  services.deviceAuthenticator.shouldSucceed = true;
  await press("Unlock");
  await flushUpdates();
}

describe("app lock at launch", () => {
  test("renders no record before authentication succeeds", async () => {
    const services = await launchApp("/money", { shouldSucceed: false });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("Sample Ward", INCLUDE_HIDDEN)).toBeNull();
    expect(services.deviceAuthenticator.promptCount).toBe(1);
  });

  test("opens the launching link only after the unlock", async () => {
    const services = await launchApp("/settings/ward", { shouldSucceed: false });
    expect(screen.queryByLabelText("Ward’s name", INCLUDE_HIDDEN)).toBeNull();

    await unlockApp(services);

    expect(screen.getByLabelText("Ward’s name")).toHaveDisplayValue("Sample Ward");
  });

  test("opens without a prompt on a phone without a screen lock", async () => {
    const services = await launchApp("/money", { isScreenLockSet: false });

    expect(screen.getByText("Sample Ward")).toBeOnTheScreen();
    expect(services.deviceAuthenticator.promptCount).toBe(0);
  });

  test("stays locked when the authenticator rejects", async () => {
    await launchApp("/money", { hasScreenLock: () => Promise.reject(new Error()) });

    expect(screen.getByText("Your phone couldn’t check. Please try again.")).toBeOnTheScreen();
    expect(screen.queryByText("Sample Ward", INCLUDE_HIDDEN)).toBeNull();
  });
});

describe("app lock after the background", () => {
  test("hides the records while in the background", async () => {
    await launchApp("/money");

    await changeAppState("background");

    expect(screen.queryByText("Sample Ward")).toBeNull();
  });

  test("does not lock after 59 seconds", async () => {
    const services = await launchApp("/money");

    await runInBackground(services, 59);

    expect(screen.getByText("Sample Ward")).toBeOnTheScreen();
  });

  test("locks after a minute and hides an open sheet from screen readers", async () => {
    const services = await launchApp("/settings");
    await press(/^Currency/);

    await runInBackground(services, 60);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryAllByRole("radio")).toHaveLength(0);
    expect(screen.getAllByRole("button")).toHaveLength(1);
  });

  test("keeps a half-filled form", async () => {
    const services = await launchApp("/edit/transaction");
    await fillField("Amount", "175.50");
    await runInBackground(services, 60);

    await unlockApp(services);

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("175.50");
  });

  test("does not lock after five minutes in the camera", async () => {
    const services = await launchApp("/edit/transaction?type=disbursement");
    let closeCamera;
    services.photoPicker.takePhoto = () => new Promise((resolve) => (closeCamera = resolve));
    await press("Take photo");

    await runInBackground(services, 300);
    await act(() => closeCamera({ status: "completed", uris: [] }));
    await flushUpdates();

    expect(screen.getByLabelText("Amount")).toBeOnTheScreen();
  });

  test("never locks while the setting is off", async () => {
    const { services } = await createTestContext();
    await renderApp(services, "/money");

    await runInBackground(services, 3600);

    expect(screen.getByText("Sample Ward")).toBeOnTheScreen();
    expect(services.deviceAuthenticator.promptCount).toBe(0);
  });
});

test.each([
  ["at launch", false],
  ["after the background", true],
])("the app lock defers a link that arrives while locked %s", async (_name, shouldSucceed) => {
  const services = await launchApp("/money", { shouldSucceed });
  await runInBackground(services, 60);

  const [, openUrl] = addLinkListener.mock.lastCall;
  await act(() => void openUrl({ url: "wardbook://settings/ward" }));
  await flushUpdates();
  expect(screen.queryByLabelText("Ward’s name", INCLUDE_HIDDEN)).toBeNull();

  await unlockApp(services);
  expect(screen.getByLabelText("Ward’s name")).toBeOnTheScreen();
});
