import { screen } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";

import { addDecision } from "@test/care-records";
import { createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";

describe("acceptance check 12: a closed period's decision is read-only", () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await addDecision(context);
    await closePeriod(context.store, context.periodId);
    await renderApp(context.services, "/decisions");
    await press(/^Approved cataract surgery/);
  });

  test("disables every field, and offers neither save nor delete", () => {
    expect(screen.getByRole("button", { name: /^Date:/ })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Legal" })).toBeDisabled();
    for (const label of ["Summary", "Rationale", "Others consulted (optional)"]) {
      expect(screen.getByLabelText(label)).toHaveProp("readOnly", true);
    }
    expect(screen.queryByRole("button", { name: /^(Save|Delete) decision$/ })).toBeNull();
  });

  test("stays read-only when reopening is cancelled", async () => {
    await press("Reopen");
    await press("Cancel");

    expect(screen.getByLabelText("Summary")).toHaveProp("readOnly", true);
  });

  test("saves a change after reopening is confirmed", async () => {
    await press("Reopen");
    await press("Reopen period");

    await fillField("Summary", "Postponed cataract surgery");
    await press("Save decision");

    expect(screen.getByRole("button", { name: /^Postponed cataract surgery/ })).toBeOnTheScreen();
  });
});
