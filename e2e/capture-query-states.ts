import { type Page, expect } from "@playwright/test";

import { captureState } from "./capture";
import { changePreviewState, pressButton } from "./preview";

/** Captures the screen that `openScreen` opens while loading and after a failed read, then retries. */
export async function captureQueryStates(
  page: Page,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  await changePreviewState(page, { isDatabasePaused: true });
  await openScreen();
  await captureState(page, `${name}-loading`);

  await changePreviewState(page, { isDatabasePaused: false, isDatabaseFailing: true });
  await page.getByText("Couldn’t load this").waitFor();
  await captureState(page, `${name}-load-error`);

  await changePreviewState(page, { isDatabaseFailing: false });
  await pressButton(page, "Try again");
  await expect(page.getByText("Couldn’t load this")).toBeHidden();
}
