import type { Page } from "@playwright/test";

import { pressButton } from "./preview";

export async function chooseBankFile(page: Page, name: string, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  const buffer = Buffer.from(`${lines.join("\r\n")}\r\n`);
  await (await fileChooser).setFiles({ name, mimeType: "text/plain", buffer });
}
