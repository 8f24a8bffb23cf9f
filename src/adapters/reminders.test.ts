import * as Notifications from "expo-notifications";

import { createReminders } from "./reminders";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationPermissions.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FUTURE_DATE = new Date(2100, 0, 1);
const notifications = jest.mocked(Notifications);

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
});

test.each([
  [{ status: "granted" }, "granted"],
  [{ status: "undetermined", ios: { status: 0 } }, "undetermined"],
  [{ status: "undetermined", ios: { status: 3 } }, "granted"],
  [{ status: "denied", granted: true }, "denied"],
])("permissionState maps %j to %s", async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createReminders().permissionState()).toBe(expected);
});

describe("requestPermission", () => {
  test("creates the channel, then prompts when a denied status can be asked again", async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      expect(notifications.setNotificationChannelAsync).toHaveBeenCalled();
      return { status: "granted" };
    });

    expect(await createReminders().requestPermission()).toBe("granted");
  });

  test("does not prompt when the system no longer allows it", async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });

    expect(await createReminders().requestPermission()).toBe("denied");
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("schedule", () => {
  test("uses a date trigger on the app's channel, with the period id as its only data", async () => {
    notifications.scheduleNotificationAsync.mockResolvedValue("notification");

    expect(await createReminders().schedule("period", FUTURE_DATE)).toBe("notification");
    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: expect.objectContaining({ data: { periodId: "period" } }),
      trigger: { type: "date", date: FUTURE_DATE, channelId: "report-reminders" },
    });
  });

  test("returns null for a past date", async () => {
    expect(await createReminders().schedule("period", new Date(2000, 0, 1))).toBeNull();
  });

  test("returns null without permission", async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: "denied" });

    expect(await createReminders().schedule("period", FUTURE_DATE)).toBeNull();
  });
});

test("listScheduledIds returns the request identifiers", async () => {
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "first" }]);

  expect(await createReminders().listScheduledIds()).toEqual(["first"]);
});

test("cancelAll also dismisses delivered notifications", async () => {
  await createReminders().cancelAll();

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe("subscribeToTaps", () => {
  test("reports the launching tap and clears it", () => {
    const listener = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValue(
      createResponse({ periodId: "period" }),
    );

    createReminders().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([["period"]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("reports later taps that carry a period id", () => {
    const listener = jest.fn();
    createReminders().subscribeToTaps(listener);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(createResponse(undefined));
    emitResponse(createResponse({ periodId: "period" }));

    expect(listener.mock.calls).toEqual([["period"]]);
  });
});
