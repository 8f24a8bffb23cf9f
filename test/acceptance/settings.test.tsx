import { screen } from "@testing-library/react-native";

import { wards } from "@/lib/db/schema";

import { createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";

describe("acceptance check 2: a single ward", () => {
  test("offers no way to add a ward in Settings", async () => {
    const { services } = await createTestContext();
    await renderApp(services, "/money");

    await press("Settings");

    expect(screen.getAllByRole("button", { name: /\bward\b/i })).toEqual([
      screen.getByRole("button", { name: /^Ward details/ }),
    ]);
    expect(screen.queryByText(/\b(add|new|another|second)\b.*\bward\b/i)).toBeNull();
  });

  test("updates the existing ward when its details are saved", async () => {
    const { services, store } = await createTestContext();
    await renderApp(services, "/settings");
    await press(/^Ward details/);

    await fillField("Ward’s name", "Renamed Ward");
    await press("Save changes");

    const rows = await store.database.read((session) => session.select().from(wards));
    expect(rows).toMatchObject([{ name: "Renamed Ward" }]);
    expect(screen.getByRole("button", { name: /^Ward details.*Renamed Ward/ })).toBeOnTheScreen();
  });

  test("opens Home for a link to Ward Setup", async () => {
    const { services } = await createTestContext();

    await renderApp(services, "/ward-setup");

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Ward’s name")).toBeNull();
  });
});
