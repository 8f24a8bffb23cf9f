import { act, fireEvent, screen } from "@testing-library/react-native";

import { closePeriod } from "@/features/periods/repositories/period-status-repository";
import { saveStatement } from "@/features/reconciliation/repositories/statement-repository";

import { readSharedPdfPages } from "@test/pdf-text";
import { type TestContext, addDisbursement, createTestContext } from "@test/records";
import { changeAppState, fillField, flushUpdates, press, renderApp } from "@test/render-app";

const PLANS_LABEL = "Summary and plans for next period";

/** Suspends the printer, and returns a function that lets it continue. */
function suspendPrinter({ services }: TestContext) {
  const { print } = services.pdfPrinter;
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  services.pdfPrinter.print = (html, margins) => resumption.then(() => print(html, margins));
  return async () => {
    await act(resume);
    await flushUpdates();
  };
}

describe("generating", () => {
  test("follows the section switches", async () => {
    const context = await createTestContext();
    await addDisbursement(context);
    await renderApp(context.services, "/report");

    await fireEvent(screen.getByLabelText("Schedule A: Receipts"), "valueChange", false);
    await fireEvent(screen.getByLabelText("Voucher photos"), "valueChange", true);
    await press("Generate PDF");

    const text = (await readSharedPdfPages(context.services)).join(" ");
    expect(text).toContain("Voucher B-1, 03/05/2026, $175.50");
    expect(text).not.toContain("Schedule A: Receipts");
  });

  test("shows the failure message", async () => {
    const { services } = await createTestContext();
    services.pdfPrinter.print = () => Promise.reject(new Error("The renderer was terminated."));
    await renderApp(services, "/report");

    await press("Generate PDF");

    expect(screen.getByText("Couldn't create the PDF. Try without photos.")).toBeOnTheScreen();
  });

  test("can be cancelled while the printer is busy", async () => {
    const context = await createTestContext();
    suspendPrinter(context);
    await renderApp(context.services, "/report");

    await press("Generate PDF");
    expect(screen.getByRole("progressbar", { name: "Creating the PDF" })).toBeOnTheScreen();
    await press("Cancel");

    expect(screen.getByRole("button", { name: "Generate PDF" })).toBeEnabled();
    expect(screen.queryByText(/Couldn't create/)).toBeNull();
  });

  test.each([
    ["is in the background", ["background"] as const],
    ["has returned from the background", ["background", "active"] as const],
  ])("opens no share sheet when the app %s", async (_, appStates) => {
    const context = await createTestContext();
    const resumePrinter = suspendPrinter(context);
    await renderApp(context.services, "/report");

    await press("Generate PDF");
    for (const appState of appStates) await changeAppState(appState);
    await resumePrinter();

    expect(context.services.sharedPaths).toEqual([]);
    expect(screen.getByRole("button", { name: /^Share PDF/ })).toBeOnTheScreen();
  });

  test("keeps the PDF for sharing again, and marks it out of date after a change", async () => {
    const { services } = await createTestContext();
    await renderApp(services, "/report");
    await press("Generate PDF");

    await press(/^Share PDF/);
    expect(services.sharedPaths).toEqual([services.sharedPaths[0], services.sharedPaths[0]]);
    expect(screen.queryByText(/^Out of date/)).toBeNull();

    await press(new RegExp(`^${PLANS_LABEL}`));
    await fillField(PLANS_LABEL, "No move is planned.");
    await press("Save summary");
    expect(screen.getByText(/^Out of date/)).toBeOnTheScreen();
  });
});

describe("the offer to reconcile", () => {
  async function generateCover({ services }: TestContext, answer: string) {
    await renderApp(services, "/report");
    await press("Generate PDF");
    await press(answer);
    return (await readSharedPdfPages(services))[0];
  }

  async function createBalancedContext() {
    const context = await createTestContext();
    await saveStatement(context.store, context.periodId, { balance: "1,000.00" });
    return context;
  }

  test("removes the banner when accepted, and the PDF is current", async () => {
    const cover = await generateCover(await createBalancedContext(), "Mark reconciled");

    expect(cover).not.toContain("UNRECONCILED");
    expect(screen.queryByText(/^Out of date/)).toBeNull();
  });

  test("leaves a banner with a zero difference when declined", async () => {
    const cover = await generateCover(await createBalancedContext(), "Not now");

    expect(cover).toContain("UNRECONCILED – difference $0.00");
  });

  test("reconciles zero against zero", async () => {
    const context = await createTestContext({ beginningBalance: "0" });

    expect(await generateCover(context, "Mark reconciled")).not.toContain("UNRECONCILED");
  });
});

describe("Before you file", () => {
  test("opens the chosen payment, and drops it once it has a purpose", async () => {
    const context = await createTestContext();
    await addDisbursement(context, { description: "" });
    await addDisbursement(context, { description: "", party: "Hair salon", amount: "32.00" });
    await renderApp(context.services, "/report");

    await press(/^2 payments without “What it was for”/);
    await press(/^Hair salon, Mar 5: \$32\.00/);
    await fillField("What it was for (optional)", "Haircut");
    await press("Save disbursement");

    expect(screen.getByText("1 payment without “What it was for”")).toBeOnTheScreen();
  });

  test("says in one line when nothing stands out", async () => {
    const { services, store, periodId } = await createTestContext({ startDate: "2026-06-01" });
    await saveStatement(store, periodId, { balance: "1,000.00" });
    await closePeriod(store, periodId);
    await renderApp(services, "/report");

    expect(screen.getByText("Nothing stands out in these records.")).toBeOnTheScreen();
  });
});

describe("summary and plans", () => {
  test("unsaved text is offered after a restart", async () => {
    const { services } = await createTestContext();
    await renderApp(services, "/edit/plans");
    await fillField(PLANS_LABEL, "No move is planned.");
    await changeAppState("background");
    await screen.unmount();

    await renderApp(services, "/report");
    await press("Continue");

    expect(screen.getByLabelText(PLANS_LABEL)).toHaveDisplayValue("No move is planned.");
  });

  test("is read-only in a closed period", async () => {
    const { services, store, periodId } = await createTestContext();
    await closePeriod(store, periodId);
    await renderApp(services, "/edit/plans");

    expect(screen.getByRole("button", { name: "Reopen" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save summary" })).toBeNull();
  });
});

test("exports the schedules as CSV", async () => {
  const context = await createTestContext();
  await addDisbursement(context);
  await renderApp(context.services, "/report");

  await press(/^Export schedules as CSV/);

  const [path = ""] = context.services.sharedPaths;
  expect(Buffer.from(await context.store.files.readBytes(path)).toString()).toContain(
    "B-1,2026-03-05,,Corner Pharmacy,Prescriptions,Medical,,175.50",
  );
});
