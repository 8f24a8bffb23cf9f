import { screen } from "@testing-library/react-native";
import Constants from "expo-constants";

import { createAnalyticsSender } from "@/adapters/analytics-sender";

import { createTestContext, createTestServices } from "@test/records";
import { changeAppState, fillField, pickValue, press, renderApp } from "@test/render-app";

test("the request bodies of a full flow hold only event names and counts", async () => {
  const fetchMock = jest.fn(async () => ({ ok: true }));
  globalThis.fetch = fetchMock;
  Constants.expoConfig.extra = { analyticsEndpoint: "https://analytics.invalid/events" };
  const services = { ...createTestServices(), analyticsSender: createAnalyticsSender() };
  await renderApp(services);

  await press("I understand");
  await fillField("Ward’s name", "Sample Ward");
  await fillField("Your name", "Sample Guardian");
  await press("Continue");
  await pickValue("Start date", "2026-01-01");
  await pickValue("Report due date", "2027-03-01");
  await fillField("Beginning balance", "1,000.00");
  await press("Start keeping records");
  await changeAppState("active");

  await screen.unmount();
  await renderApp(services, "/money");
  await press("Add disbursement");
  await fillField("Amount", "175.50");
  await fillField("Paid to", "Corner Pharmacy");
  await press(/^Category:/);
  await press("Medical", "radio");
  await press("Take photo");
  await press("Save disbursement");
  await changeAppState("active");

  expect(fetchMock.mock.calls.map(([, request]) => request.body)).toEqual([
    '{"events":[{"name":"period_saved","count":1},{"name":"ward_saved","count":1}]}',
    '{"events":[{"name":"app_opened","count":1}]}',
    '{"events":[{"name":"transaction_saved","count":1}]}',
  ]);
});

test("an uncaught error is sent as a name and a count", async () => {
  ErrorUtils.setGlobalHandler(() => {});
  const { services } = await createTestContext();
  await renderApp(services, "/money");

  ErrorUtils.getGlobalHandler()(new Error("Failed query: Sample Ward"), true);
  await changeAppState("active");

  expect(services.analyticsSender.events).toEqual([
    { name: "app_opened", count: 1 },
    { name: "app_crashed", count: 1 },
  ]);
});
