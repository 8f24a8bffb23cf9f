import { screen } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { toLocalDate } from "@/lib/dates";

import { createTestContext } from "@test/records";
import { press, renderApp } from "@test/render-app";

describe("the backup notice on Home", () => {
  test("appears after 30 days without a backup, and stays dismissed after a restart", async () => {
    const { services } = await createTestContext();
    services.clock.setNow(toLocalDate("2026-07-15"));
    await renderApp(services);

    await press("Remind me later");
    await screen.unmount();
    await renderApp(services);

    expect(screen.queryByRole("button", { name: "Back up now" })).toBeNull();
  });

  test("appears after a period is closed, and opens Back up", async () => {
    const { services, store, periodId } = await createTestContext();
    await closePeriod(store, periodId);
    await renderApp(services);

    await press("Back up now");

    expect(screen.getByRole("button", { name: "Create backup" })).toBeOnTheScreen();
  });
});
