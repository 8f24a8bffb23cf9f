import { openStore } from "@/features/startup/lib/open-store";
import { toLocalDate } from "@/lib/dates";
import { analyticsEvents } from "@/lib/db/schema";

import { createTestContext, createTestServices } from "@test/records";

import { createAnalyticsQueue, setAnalyticsEnabled } from "./analytics-queue";

async function listQueuedNames(store) {
  const rows = await store.database.read((session) => session.select().from(analyticsEvents));
  return rows.map(({ name }) => name);
}

test("queues nothing before the disclaimer is accepted", async () => {
  const store = await openStore(createTestServices());

  await store.analytics.track("app_opened", 1);

  expect(await listQueuedNames(store)).toEqual([]);
});

test("sends one total per name and empties the queue", async () => {
  const { services, store } = await createTestContext();
  await store.analytics.track("visit_saved", 1);
  await store.analytics.track("app_opened", 1);
  await store.analytics.track("visit_saved", 2);

  await store.analytics.flush();

  expect(services.analyticsSender.events).toEqual([
    { name: "app_opened", count: 1 },
    { name: "visit_saved", count: 3 },
  ]);
  expect(await listQueuedNames(store)).toEqual([]);
});

test("sends each event once for concurrent flushes", async () => {
  const { services, store } = await createTestContext();
  await store.analytics.track("app_opened", 1);

  await Promise.all([store.analytics.flush(), store.analytics.flush()]);

  expect(services.analyticsSender.events).toEqual([{ name: "app_opened", count: 1 }]);
});

test("keeps an event that is queued during the request", async () => {
  const { services, store } = await createTestContext();
  await store.analytics.track("visit_saved", 1);
  services.analyticsSender.send = () => store.analytics.track("visit_saved", 1);

  await store.analytics.flush();

  expect(await listQueuedNames(store)).toEqual(["visit_saved"]);
});

test("does not send an expired event", async () => {
  const { services, store } = await createTestContext();
  await store.analytics.track("app_opened", 1);
  services.clock.setNow(toLocalDate("2026-06-22", "12:01"));

  await store.analytics.flush();

  expect(services.analyticsSender.events).toEqual([]);
});

test.each([
  ["12:00", ["app_opened"]],
  ["12:01", []],
])("without an endpoint, 7 days later at %s the queue holds %j", async (time, expectedNames) => {
  const { services, store } = await createTestContext();
  const analytics = createAnalyticsQueue(store.database, { ...services, analyticsSender: null });
  await analytics.track("app_opened", 1);
  services.clock.setNow(toLocalDate("2026-06-22", time));

  await analytics.flush();

  expect(await listQueuedNames(store)).toEqual(expectedNames);
});

test("empties the queue and stops queueing when disabled", async () => {
  const { store } = await createTestContext();
  await store.analytics.track("app_opened", 1);

  await setAnalyticsEnabled(store, false);
  await store.analytics.track("visit_saved", 1);

  expect(await listQueuedNames(store)).toEqual([]);
});

test("resolves when the database fails", async () => {
  const { store } = await createTestContext();
  jest.spyOn(store.database, "write").mockRejectedValue(new Error("database or disk is full"));

  await expect(store.analytics.track("app_opened", 1)).resolves.toBeUndefined();
  await expect(store.analytics.flush()).resolves.toBeUndefined();
});
