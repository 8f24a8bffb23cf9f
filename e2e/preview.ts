import { type Page, test as baseTest, expect } from "@playwright/test";

import type { PreviewState } from "@dev/preview/preview-state";
import type { SampleName } from "@dev/preview/samples";

/** Inside the sample year, and 63 days before its due date. */
const TODAY = "2026-12-28";

/** Playwright's `test`, on a fixed date, failing on any console error or uncaught exception. */
export const test = baseTest.extend({
  async page({ page }, provide) {
    const errors: string[] = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(String(error)));
    // A form with unsaved changes asks before the page unloads.
    page.on("dialog", (dialog) => void dialog.accept());
    await page.addInitScript((date) => {
      localStorage["wardbook-preview-state"] ??= JSON.stringify({ date });
    }, TODAY);

    await provide(page);
    expect(errors).toEqual([]);
  },
});

export async function openPreview(page: Page, sample: SampleName, path = "/"): Promise<void> {
  await page.goto(`${path}${path.includes("?") ? "&" : "?"}sample=${sample}`);
  await page.locator("#root").getByRole("heading").first().waitFor({ timeout: 90_000 });
}

export function changePreviewState(page: Page, changes: Partial<PreviewState>): Promise<void> {
  return page.evaluate((state) => window.preview.changeState(state), changes);
}

/** A string must equal the button's whole name. With several matches, the topmost is pressed. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

/** `value` is "YYYY-MM-DD" for a date field and "HH:mm" for a time field. */
export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  await page
    .getByRole("button", { name: `${label}:` })
    .last()
    .click();
  await fillField(page, "Picker value", value);
  await pressButton(page, "Done");
}
