import { createTestContext } from "@test/records";

import { createAppLock } from "./app-lock";
import { guardStore } from "./guard-store";

const CONFIRMATION = { title: "Delete?", message: "", confirmLabel: "Delete" };

function createUnlockedLock() {
  const clocks = { wallMs: 1_000_000, monotonicMs: 0 };
  jest.spyOn(performance, "now").mockImplementation(() => clocks.monotonicMs);
  const lock = createAppLock({ now: () => new Date(clocks.wallMs) }, false);

  function advanceClocks(wallMs, monotonicMs = wallMs) {
    clocks.wallMs += wallMs;
    clocks.monotonicMs += monotonicMs;
  }

  function runInBackground(wallMs, monotonicMs = wallMs) {
    lock.enterBackground();
    advanceClocks(wallMs, monotonicMs);
    lock.enterForeground();
  }

  return { lock, advanceClocks, runInBackground };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

afterEach(() => jest.restoreAllMocks());

describe("createAppLock", () => {
  test.each([
    ["just under a minute", 59_999, 59_999, "unlocked"],
    ["a minute", 60_000, 60_000, "locked"],
    ["an hour of device sleep", 3_600_000, 5000, "locked"],
    ["the wall clock is set before the start", -1, 5000, "locked"],
    ["the wall clock is set back into the timeout", 10_000, 120_000, "locked"],
  ])("after %s in the background", (_description, wallMs, monotonicMs, expectedStatus) => {
    const { lock, runInBackground } = createUnlockedLock();

    runInBackground(wallMs, monotonicMs);

    expect(lock.getStatus()).toBe(expectedStatus);
  });

  test("stays locked after a short second background interval", () => {
    const { lock, runInBackground } = createUnlockedLock();
    runInBackground(60_000);

    runInBackground(1000);

    expect(lock.getStatus()).toBe("locked");
  });

  test("does not restart the timeout on a repeated background event", () => {
    const { lock, advanceClocks, runInBackground } = createUnlockedLock();
    lock.enterBackground();
    advanceClocks(40_000);

    runInBackground(40_000);

    expect(lock.getStatus()).toBe("locked");
  });

  test.each([
    [899_999, "unlocked"],
    [900_000, "locked"],
  ])("after %i ms in system UI is %s", async (durationMs, expectedStatus) => {
    const { lock, advanceClocks } = createUnlockedLock();

    await lock.presentSystemUi(async () => {
      lock.enterBackground();
      advanceClocks(durationMs);
    });
    lock.enterForeground();

    expect(lock.getStatus()).toBe(expectedStatus);
  });

  test("restores the one-minute timeout after system UI rejects", async () => {
    const { lock, runInBackground } = createUnlockedLock();
    await expect(lock.presentSystemUi(() => Promise.reject(new Error()))).rejects.toThrow();

    runInBackground(60_000);

    expect(lock.getStatus()).toBe("locked");
  });
});

describe("guardStore", () => {
  const SYSTEM_UI_METHODS = [
    ["photoPicker", "takePhoto"],
    ["photoPicker", "choosePhotos"],
    ["documentPicker", "pick"],
    ["shareSheet", "share"],
    ["deviceAuthenticator", "authenticate"],
  ];

  test.each(SYSTEM_UI_METHODS)("five minutes in %s.%s do not lock", async (service, method) => {
    const { store } = await createTestContext();
    const { lock, runInBackground } = createUnlockedLock();
    jest.spyOn(store[service], method).mockImplementation(async () => runInBackground(300_000));

    await guardStore(store, lock)[service][method]();

    expect(lock.getStatus()).toBe("unlocked");
  });

  test.each([...SYSTEM_UI_METHODS, ["dialogs", "confirm"]])(
    "defers %s.%s until the unlock",
    async (service, method) => {
      const { store } = await createTestContext();
      const { lock, runInBackground } = createUnlockedLock();
      const present = jest.spyOn(store[service], method).mockResolvedValue(undefined);
      runInBackground(60_000);

      const result = guardStore(store, lock)[service][method]();
      await flushPromises();
      expect(present).not.toHaveBeenCalled();

      lock.unlock();
      await result;
      expect(present).toHaveBeenCalledTimes(1);
    },
  );

  test("defers a notification tap until the unlock", async () => {
    const { services, store } = await createTestContext();
    const { lock, runInBackground } = createUnlockedLock();
    const listener = jest.fn();
    guardStore(store, lock).reminders.subscribeToTaps(listener);
    runInBackground(60_000);

    services.reminders.tap("period-1");
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();

    lock.unlock();
    await flushPromises();
    expect(listener.mock.calls).toEqual([["period-1"]]);
  });

  test.each([
    [1000, true],
    [60_000, false],
  ])("resolves a dialog confirmed after %i ms away with %s", async (durationMs, expected) => {
    const { services, store } = await createTestContext();
    const { lock, runInBackground } = createUnlockedLock();
    const result = guardStore(store, lock).dialogs.confirm(CONFIRMATION);
    await flushPromises();
    runInBackground(durationMs);

    services.dialogs.getOpenDialog().respond(true);

    expect(await result).toBe(expected);
  });
});
