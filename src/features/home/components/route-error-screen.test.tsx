import { screen } from "@testing-library/react-native";

// Installs the gesture and animation mocks that the app frame needs.
import "expo-router/testing-library";

import * as appFrame from "@/components/navigation/app-frame";
import * as lockGate from "@/features/app-lock/components/app-lock-gate";
import * as setupStep from "@/features/onboarding/hooks/use-setup-step";
import { updateSettings } from "@/features/preferences/repositories/settings-repository";
import * as privacySection from "@/features/settings/components/privacy-section";
import * as visitListRow from "@/features/visits/components/visit-list-row";

import { BACKUP_NAME } from "@test/backups";
import { addVisit } from "@test/care-records";
import { createTestContext } from "@test/records";
import { changeAppState, press, renderApp } from "@test/render-app";

const FAILURES_INSIDE_STORE = [
  ["a screen", privacySection, "PrivacySection"],
  ["the root stack", setupStep, "useSetupStep"],
];

let consoleError;
let failure;

function injectFailure(module, exportName) {
  failure = jest.spyOn(module, exportName).mockImplementation(() => {
    throw new Error("Failed query: Sample Ward");
  });
}

async function renderWithFailure(module, exportName) {
  const { services } = await createTestContext();
  injectFailure(module, exportName);
  await renderApp(services, "/settings");
  return services;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
  consoleError.mockRestore();
  failure.mockRestore();
});

test.each(FAILURES_INSIDE_STORE)("queues one event when %s throws", async (_name, ...target) => {
  const services = await renderWithFailure(...target);

  await changeAppState("active");

  expect(services.analyticsSender.events.filter(({ name }) => name !== "app_opened")).toEqual([
    { name: "screen_crashed", count: 1 },
  ]);
});

test.each([...FAILURES_INSIDE_STORE, ["the app frame", appFrame, "AppFrame"]])(
  "hides the error message and recovers on retry when %s throws",
  async (_name, ...target) => {
    await renderWithFailure(...target);
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(screen.queryByText(/Sample Ward/)).toBeNull();

    failure.mockRestore();
    await press("Try again");

    expect(await screen.findByText("Sample Ward")).toBeOnTheScreen();
  },
);

test("opens Home when a screen throws on every retry", async () => {
  await renderWithFailure(privacySection, "PrivacySection");
  await press("Try again");

  await press("Go to Home");

  expect(await screen.findByText("No visits yet")).toBeOnTheScreen();
});

test("opens Home after the root stack recovers", async () => {
  await renderWithFailure(setupStep, "useSetupStep");
  failure.mockRestore();

  await press("Go to Home");

  expect(await screen.findByText("No visits yet")).toBeOnTheScreen();
});

test.each(FAILURES_INSIDE_STORE)("shares a backup while %s throws", async (_name, ...target) => {
  const services = await renderWithFailure(...target);

  await press("Make a backup");
  await press("Create backup");

  expect(services.sharedPaths).toEqual([expect.stringContaining(BACKUP_NAME)]);
});

test("offers no backup when the app lock itself throws", async () => {
  await renderWithFailure(lockGate, "AppLockGate");

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Make a backup" })).toBeNull();
});

test("the app lock covers the error screen", async () => {
  const { services, store } = await createTestContext();
  await updateSettings(store, { appLockEnabled: true });
  injectFailure(setupStep, "useSetupStep");
  await renderApp(services);
  expect(await screen.findByRole("button", { name: "Make a backup" })).toBeOnTheScreen();

  await changeAppState("background");

  expect(screen.queryByRole("button", { name: "Make a backup" })).toBeNull();
});

describe("a Care tab that throws on every render", () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
    await addVisit(context);
    injectFailure(visitListRow, "VisitListRow");
    await renderApp(context.services, "/care");
    await screen.findByText("Something went wrong");
  });

  test("leaves the other tabs reachable", async () => {
    await press("Money");

    expect(screen.getByText("No disbursements yet")).toBeOnTheScreen();
  });

  test("leaves the other periods reachable", async () => {
    await press("See periods");

    expect(screen.getByRole("radio", { name: /^Jan 1 – Dec 31, 2026/ })).toBeOnTheScreen();
  });

  test("shares a backup", async () => {
    await press("Make a backup");
    await press("Create backup");

    expect(context.services.sharedPaths).toEqual([expect.stringContaining(BACKUP_NAME)]);
  });
});
