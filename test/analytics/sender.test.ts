import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import Constants from "expo-constants";

import { createAnalyticsSender } from "@/adapters/analytics-sender";
import { createAnalyticsQueue } from "@/features/analytics/repositories/analytics-queue";

import { addReceipt, createTestContext } from "@test/records";

// This adapter test runs in the Node project, because jest-expo replaces the global fetch.
jest.mock("expo-constants", () => ({ expoConfig: {} }));

const SHORT_TIMEOUT_MS = 100;

let server;
let acceptedBodies;
let handleRequest;

async function acceptRequest(request, response) {
  acceptedBodies.push(await json(request));
  response.writeHead(204).end();
}

async function createQueue(timeoutMs) {
  const context = await createTestContext();
  const services = { ...context.services, analyticsSender: createAnalyticsSender(timeoutMs) };
  return { context, analytics: createAnalyticsQueue(context.store.database, services) };
}

beforeEach(async () => {
  acceptedBodies = [];
  handleRequest = acceptRequest;
  server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  Constants.expoConfig.extra = {
    analyticsEndpoint: `http://127.0.0.1:${server.address().port}/events`,
  };
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test.each([undefined, {}, { analyticsEndpoint: "" }])("is null for extra %j", (extra) => {
  Constants.expoConfig.extra = extra;

  expect(createAnalyticsSender()).toBeNull();
});

test("posts the events as JSON", async () => {
  const requestEvent = once(server, "request");

  await createAnalyticsSender().send([{ name: "app_opened", count: 2 }]);

  const [{ method, url, headers }] = await requestEvent;
  expect([method, url, headers["content-type"]]).toEqual(["POST", "/events", "application/json"]);
  expect(acceptedBodies).toEqual([{ events: [{ name: "app_opened", count: 2 }] }]);
});

test.each([
  ["returns 503", (_request, response) => response.writeHead(503).end()],
  ["returns 403", (_request, response) => response.writeHead(403).end()],
  ["resets the connection", (request) => request.socket.destroy()],
])("loses no event when the endpoint %s and then recovers", async (_description, failRequest) => {
  const { analytics } = await createQueue();
  handleRequest = failRequest;
  await analytics.track("app_opened", 1);
  await analytics.flush();

  handleRequest = acceptRequest;
  await analytics.track("app_opened", 1);
  await analytics.flush();
  await analytics.flush();

  expect(acceptedBodies).toEqual([{ events: [{ name: "app_opened", count: 2 }] }]);
});

test("loses no event when a request times out", async () => {
  const { context, analytics } = await createQueue(SHORT_TIMEOUT_MS);
  handleRequest = () => {};
  await analytics.track("app_opened", 1);

  await analytics.flush();
  await context.store.analytics.flush();

  expect(context.services.analyticsSender.events).toEqual([{ name: "app_opened", count: 1 }]);
});

test("saves a record while a slow request is pending", async () => {
  const { context, analytics } = await createQueue();
  handleRequest = () => {};
  await analytics.track("app_opened", 1);
  const requestEvent = once(server, "request");
  const flush = analytics.flush();
  const [request, response] = await requestEvent;

  await addReceipt(context);

  expect(request.socket.destroyed).toBe(false);
  await acceptRequest(request, response);
  await flush;
  expect(acceptedBodies).toEqual([{ events: [{ name: "app_opened", count: 1 }] }]);
});
