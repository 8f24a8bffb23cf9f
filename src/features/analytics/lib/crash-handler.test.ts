import { installCrashHandler } from "./crash-handler";

const ERROR = new Error("Uncaught");

function installWithTrack(track) {
  const previousHandler = jest.fn();
  let handler = previousHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (nextHandler) => (handler = nextHandler),
  };
  return { previousHandler, uninstall: installCrashHandler({ track }) };
}

function createDelayedTrack(delayMs) {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

beforeEach(() => jest.useFakeTimers());

test("queues a non-fatal error and forwards it synchronously", () => {
  const track = createDelayedTrack(50);
  const { previousHandler } = installWithTrack(track);

  ErrorUtils.getGlobalHandler()(ERROR, false);

  expect(track.mock.calls).toEqual([["app_crashed", 1]]);
  expect(previousHandler.mock.calls).toEqual([[ERROR, false]]);
});

test.each([
  [50, 50],
  [60_000, 1000],
])("with a write of %i ms, forwards a fatal error after %i ms", async (writeMs, expectedMs) => {
  const { previousHandler } = installWithTrack(createDelayedTrack(writeMs));

  ErrorUtils.getGlobalHandler()(ERROR, true);
  await jest.advanceTimersByTimeAsync(expectedMs - 1);
  expect(previousHandler).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(previousHandler.mock.calls).toEqual([[ERROR, true]]);
});

test("restores the previous handler", () => {
  const { previousHandler, uninstall } = installWithTrack(jest.fn());

  uninstall();

  expect(ErrorUtils.getGlobalHandler()).toBe(previousHandler);
});
