import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";

import { addDecision } from "@test/care-records";
import { readSharedPdfPages } from "@test/pdf-text";
import { createTestContext } from "@test/records";
import { fillField, flushUpdates, press, renderApp } from "@test/render-app";

describe("acceptance check 11: airplane mode", () => {
  afterEach(() => {
    onlineManager.setOnline(true);
    jest.restoreAllMocks();
  });

  test("saves a visit with 2 photos and generates a PDF that has them", async () => {
    const { services } = await createTestContext();
    onlineManager.setOnline(false);
    services.analyticsSender.shouldFail = true;
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Offline"));
    await renderApp(services, "/care");

    await press("Add visit");
    await fillField("Notes", "Ate lunch together.");
    await press("Choose photo");
    await screen.findByRole("button", { name: "View photo 2 of 2" });
    await press("Save visit");
    expect(screen.getByRole("button", { name: /Ate lunch together.*2 photos$/ })).toBeOnTheScreen();

    // A tab has the role "button" on iOS and "tab" on Android.
    await userEvent.press(screen.getByLabelText("Report"));
    await flushUpdates();
    await fireEvent(screen.getByLabelText("Visit photos"), "valueChange", true);
    await press("Generate PDF");

    const text = (await readSharedPdfPages(services)).join(" ");
    expect(text).toContain("Ate lunch together.");
    expect(text).toContain("photo 1 of 2");
    expect(text).toContain("photo 2 of 2");
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe("acceptance check 12: a closed period's decision is read-only", () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await addDecision(context);
    await closePeriod(context.store, context.periodId);
    await renderApp(context.services, "/decisions");
    await press(/Approved cataract surgery/);
  });

  test("disables every field, and offers neither save nor delete", () => {
    expect(screen.getByRole("button", { name: /^Date:/ })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Medical" })).toBeDisabled();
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

    expect(screen.getByRole("button", { name: /Postponed cataract surgery/ })).toBeOnTheScreen();
  });
});
