import { captureScreen, captureState } from "../capture";
import { captureQueryStates } from "../capture-query-states";
import { fillField, openPreview, pressButton, test } from "../preview";

test("search", async ({ page }) => {
  await openPreview(page, "year", "/care");
  await pressButton(page, "Search");
  await captureState(page, "search-initial");

  await fillField(page, "Search records", "walk");
  await captureScreen(page, "search");
  await fillField(page, "Search records", "$54.64");
  await captureState(page, "search-amount");
  await fillField(page, "Search records", "100%");
  await captureState(page, "search-no-results");
});

test("longest values", async ({ page }) => {
  await openPreview(page, "longest", "/care");
  await pressButton(page, "Search");
  await fillField(page, "Search records", "nguyen образец");
  await page.getByRole("heading", { name: /results$/ }).waitFor();
  await captureScreen(page, "search-longest");
});

test("while loading and after a failed read", async ({ page }) => {
  await openPreview(page, "empty", "/care");
  await page.getByText("No visits yet").waitFor();

  await captureQueryStates(page, "search", async () => {
    await pressButton(page, "Search");
    await fillField(page, "Search records", "walk");
  });
});
