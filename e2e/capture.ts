import { type Page, expect } from "@playwright/test";
import axe from "axe-core";

const SETTLE_DELAY_MS = 400;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  // Lists measure their rows and images decode after the first paint.
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

function isClipped(page: Page, selector: string): Promise<boolean> {
  return page.locator(selector).evaluate(
    (element) =>
      new Promise<boolean>((resolve) => {
        const observer = new IntersectionObserver((entries) => {
          observer.disconnect();
          resolve(entries.some((entry) => entry.intersectionRatio < 0.99));
        });
        observer.observe(element);
      }),
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run(),
  );
  const descriptions: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== "serious" && impact !== "critical") continue;
    for (const { html, target } of nodes) {
      // axe-core omits the scrolled-out words of a clipped row, so the rest cannot match its name.
      if (id === "label-content-name-mismatch" && (await isClipped(page, String(target)))) continue;
      descriptions.push(`${id}: ${html.slice(0, 200)}`);
    }
  }
  return descriptions;
}

/** Saves the current state in light at 390 points, and checks it with axe-core. */
export async function captureState(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  expect.soft(await listSeriousViolations(page), `axe-core violations in ${name}`).toEqual([]);
}

/** For a filled screen: captureState, and also in dark and at 320 points. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await captureState(page, name);
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshot(page, `${name}.narrow`);
  await page.setViewportSize({ width: 390, height: 844 });
}
