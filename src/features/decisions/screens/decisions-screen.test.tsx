import { AccessibilityInfo } from "react-native";

import { screen } from "@testing-library/react-native";

import { addDecision } from "@test/care-records";
import { createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";

beforeEach(async () => {
  const context = await createTestContext();
  await addDecision(context, { category: "medical", summary: "Approved surgery" });
  await addDecision(context, { category: "legal", summary: "Renewed the bond" });
  await renderApp(context.services, "/decisions");
});

test("a filter chip shows only its category", async () => {
  await press("Legal", "radio");

  expect(screen.getByText("Renewed the bond")).toBeOnTheScreen();
  expect(screen.queryByText("Approved surgery")).toBeNull();
});

test("a new decision starts in the filtered category", async () => {
  await press("Financial", "radio");
  expect(screen.getByText("No financial decisions yet")).toBeOnTheScreen();

  await press("Add decision");
  await fillField("Summary", "Changed the health plan");
  await fillField("Rationale", "It costs less.");
  await press("Save decision");

  expect(screen.getByText("Financial · It costs less.")).toBeOnTheScreen();
});

test("the editor refuses a rationale that reaches 10 characters only with spaces", async () => {
  await press(/Approved surgery/);
  await fillField("Rationale", "  Less pain  ");

  await press("Save decision");

  expect(screen.getByText("Give your reasons in at least 10 characters")).toBeOnTheScreen();
});

test("a save with several field errors announces only the first", async () => {
  await press("Add decision");
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await press("Save decision");

  expect(announce.mock.calls).toEqual([["Choose a category"]]);
});
