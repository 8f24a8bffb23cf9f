import { screen } from "@testing-library/react-native";

import { createTestServices } from "@test/records";
import { changeAppState, fillField, pickValue, press, renderApp } from "@test/render-app";

async function saveWard() {
  await press("I understand");
  await fillField("Ward’s name", "Sample Ward");
  await fillField("Your name", "Sample Guardian");
  await press("Continue");
}

describe("acceptance check 1: first launch", () => {
  test("shows the disclaimer before Ward Setup", async () => {
    await renderApp(createTestServices());

    expect(screen.getByText("This is not legal advice")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Ward’s name")).toBeNull();
  });

  test("shows an empty Ward Setup after the disclaimer is accepted", async () => {
    await renderApp(createTestServices());

    await press("I understand");

    expect(screen.getByLabelText("Ward’s name")).toHaveDisplayValue("");
  });

  test.each(["/money", "/ward-setup", "/edit/transaction", "/restore", "/unknown"])(
    "shows the disclaimer for a link to %s",
    async (url) => {
      await renderApp(createTestServices(), url);

      expect(await screen.findByRole("button", { name: "I understand" })).toBeOnTheScreen();
    },
  );

  test("resumes at Period Setup after a restart", async () => {
    const services = createTestServices();
    await renderApp(services);
    await saveWard();

    await screen.unmount();
    await renderApp(services);

    expect(screen.getByText("Your reporting period")).toBeOnTheScreen();
  });

  test("restores a half-filled Ward Setup after a restart", async () => {
    const services = createTestServices();
    await renderApp(services);
    await press("I understand");
    await fillField("Ward’s name", "Sample Ward");

    await changeAppState("background");
    await screen.unmount();
    await renderApp(services);

    expect(await screen.findByLabelText("Ward’s name")).toHaveDisplayValue("Sample Ward");
  });

  test("restores a half-filled Period Setup after a restart", async () => {
    const services = createTestServices();
    await renderApp(services);
    await saveWard();
    await fillField("Beginning balance", "1,000.00");

    await changeAppState("background");
    await screen.unmount();
    await renderApp(services);

    expect(await screen.findByLabelText("Beginning balance")).toHaveDisplayValue("1,000.00");
  });

  test("opens Home on the suggested year after Period Setup", async () => {
    await renderApp(createTestServices());
    await saveWard();

    await pickValue("Start date", "2026-01-01");
    await pickValue("Report due date", "2027-03-01");
    await fillField("Beginning balance", "1,000.00");
    await press("Start keeping records");

    expect(
      screen.getByRole("button", { name: "Periods: Jan 1 – Dec 31, 2026, Due in 259 days" }),
    ).toBeOnTheScreen();
  });
});
