import { screen } from "@testing-library/react-native";

import { createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";

async function fillDisbursement() {
  const { services } = await createTestContext();
  await renderApp(services, "/money");
  await press("Add disbursement");
  await fillField("Amount", "175.50");
  await fillField("Paid to", "Corner Pharmacy");
  await press(/^Category:/);
  await press("Medical", "radio");
}

describe("acceptance check 3: a disbursement needs a voucher", () => {
  test("blocks the save without a photo", async () => {
    await fillDisbursement();

    await press("Save disbursement");

    expect(screen.getByText("Voucher photo required")).toBeOnTheScreen();
  });

  test("saves with a photo", async () => {
    await fillDisbursement();

    await press("Take photo");
    await press("Save disbursement");

    expect(
      screen.getByRole("button", { name: /^Corner Pharmacy, Jun 15 · Medical, \$175\.50/ }),
    ).toBeOnTheScreen();
  });
});
