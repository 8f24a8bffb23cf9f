import { screen } from "@testing-library/react-native";

// Installs the gesture and animation mocks that the app frame needs.
import "expo-router/testing-library";

import * as appFrame from "@/components/navigation/app-frame";
import * as setupStep from "@/features/onboarding/hooks/use-setup-step";
import * as privacySection from "@/features/settings/components/privacy-section";

import { createTestContext } from "@test/records";
import { changeAppState, press, renderApp } from "@test/render-app";

const FAILURES_INSIDE_STORE = [
  ["a screen", privacySection, "PrivacySection"],
  ["the root stack", setupStep, "useSetupStep"],
];

let consoleError;
let failure;

async function renderWithFailure(module, exportName) {
  const { services } = await createTestContext();
  failure = jest.spyOn(module, exportName).mockImplementation(() => {
    throw new Error("Failed query: Sample Ward");
  });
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
