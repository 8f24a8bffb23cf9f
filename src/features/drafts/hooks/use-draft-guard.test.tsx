import { screen } from "@testing-library/react-native";

import { createTestContext } from "@test/records";
import { changeAppState, fillField, press, renderApp } from "@test/render-app";

async function restartApp(services) {
  await changeAppState("background");
  await screen.unmount();
  await renderApp(services, "/money");
}

test.each([
  ["/settings/ward", "Your name", "Another Guardian"],
  ["/edit/period", "Beginning balance", "12.34"],
  ["/edit/reminder", "Days before", "21"],
  ["/reconcile/accounts", "Account 1 closing balance", "56.78"],
])("the form at %s is offered again after a restart", async (url, label, text) => {
  const { services } = await createTestContext();
  await renderApp(services, url);
  await fillField(label, text);
  await restartApp(services);

  await press("Continue");

  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test("a saved form leaves no draft", async () => {
  const { services } = await createTestContext();
  await renderApp(services, "/settings/ward");
  await fillField("Your name", "Another Guardian");
  await press("Save changes");

  await restartApp(services);

  expect(screen.queryByText(/^You have an unsaved/)).toBeNull();
});
