import { screen } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { toLocalDate } from "@/lib/dates";

import { addReceipt, createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

async function createContextWithReceipt() {
  const context = await createTestContext();
  await addReceipt(context);
  return context;
}

describe("the backup notice on Home", () => {
  test("is absent while no period has a record", async () => {
    const { services } = await createTestContext();
    services.clock.setNow(toLocalDate("2026-07-15"));

    await renderApp(services);

    expect(screen.queryByRole("button", { name: /^Back up now/ })).toBeNull();
  });

  test("appears after 30 days without a backup, and stays dismissed after a restart", async () => {
    const { services } = await createContextWithReceipt();
    services.clock.setNow(toLocalDate("2026-07-15"));
    await renderApp(services);

    await press("Remind me later");
    await screen.unmount();
    await renderApp(services);

    expect(screen.queryByRole("button", { name: /^Back up now/ })).toBeNull();
  });

  test("appears after a period is closed, and opens Back up", async () => {
    const { services, store, periodId } = await createContextWithReceipt();
    await closePeriod(store, periodId);
    await renderApp(services);

    await press(/^Back up now/);

    expect(screen.getByRole("button", { name: "Create backup" })).toBeOnTheScreen();
  });
});
