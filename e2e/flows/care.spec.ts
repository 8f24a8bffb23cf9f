import { expect } from "@playwright/test";

import { chooseOption, fillField, openPreview, openTab, pressButton, test } from "../preview";

test("a visit, a decision and a condition entry are recorded, then found", async ({ page }) => {
  await openPreview(page, "empty", "/care");
  await pressButton(page, "Add visit");
  await fillField(page, "Location (optional)", "O’Brien Clinic");
  await fillField(page, "Notes", "Blood pressure is down.");
  await pressButton(page, "Take photo");
  await expect(page.getByRole("button", { name: "View photo 1 of 1" })).toBeEnabled();
  await pressButton(page, "Save visit");
  await expect(page.getByRole("button", { name: /O’Brien Clinic.*1 photo/ })).toBeVisible();

  await openTab(page, "Decisions");
  await chooseOption(page, "Medical");
  await pressButton(page, "Add decision");
  await fillField(page, "Summary", "Lowered the dose");
  await fillField(page, "Rationale", "The O'Brien Clinic advised it.");
  await pressButton(page, "Save decision");

  await openTab(page, "Condition");
  await chooseOption(page, "Physical");
  await pressButton(page, "Add entry");
  await chooseOption(page, "Improved");
  await fillField(page, "Description", "No dizziness, says the O’BRIEN nurse.");
  await pressButton(page, "Save condition entry");

  await pressButton(page, "Search");
  await fillField(page, "Search records", "o'brien");
  await expect(page.getByText("3 results")).toBeVisible();

  await pressButton(page, /Lowered the dose/);
  await pressButton(page, "Delete decision");
  await pressButton(page, "Delete");
  await expect(page.getByText("2 results")).toBeVisible();
});

test("scrolling loads the Care list to the period's first month", async ({ page }) => {
  await openPreview(page, "year", "/care");
  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText("January 2026")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test("an empty list keeps Add in view under a notice on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, "empty", "/care");
  await page.getByRole("button", { name: "Set a reminder" }).waitFor();

  await expect(page.getByRole("button", { name: "Add visit" })).toBeInViewport({ ratio: 1 });
});
