import { screen } from "@testing-library/react-native";

import { addConditionEntry } from "@test/care-records";
import { createTestContext } from "@test/records";
import { fillField, press, renderApp } from "@test/render-app";

beforeEach(async () => {
  const context = await createTestContext();
  await addConditionEntry(context, { area: "living", status: "improved", description: "Settled." });
  await addConditionEntry(context, { area: "physical", status: "declined", description: "Fell." });
  await renderApp(context.services, "/condition");
});

const listEntryLabels = () =>
  screen
    .getAllByRole("button", { name: /^[\w ]+: [\w ]+, \w+ \d+, 2026, / })
    .map(({ props }) => props.accessibilityLabel);

test("a filter chip shows only its area", async () => {
  await press("Living situation", "radio");

  expect(listEntryLabels()).toEqual(["Living situation: Improved, Mar 14, 2026, Settled."]);
});

test("a new entry appears in its area's timeline", async () => {
  await press("Add entry");
  await press("Social", "radio");
  await press("New concern", "radio");
  await fillField("Description", "Eats alone.");

  await press("Save condition entry");

  expect(screen.getByRole("heading", { name: "Social" })).toBeOnTheScreen();
  expect(listEntryLabels()).toContain("Social: New concern, Jun 15, 2026, Eats alone.");
});

test("the editor requires an area, a status and a description", async () => {
  await press("Add entry");

  await press("Save condition entry");

  expect(screen.getByText("Choose an area")).toBeOnTheScreen();
  expect(screen.getByText("Choose a status")).toBeOnTheScreen();
  expect(screen.getByText("Describe what you noticed")).toBeOnTheScreen();
});
