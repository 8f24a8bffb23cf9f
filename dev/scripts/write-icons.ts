/** Renders the app icon's variants into assets/. */
import { join } from "node:path";

import { chromium } from "@playwright/test";

import { themes } from "@/styles/themes";

import { findChromium } from "../chromium";

const { accent, brand } = themes.light.colors;

const LEFT_PAGE = "M47.5 27C39 20 26 18 12 19a3 3 0 0 0-3 3v49a3 3 0 0 0 3 3c14-1 27 1 35.5 8z";
const LEDGER_LINES = [34, 46, 58].map((top) => `M19 ${top}q10 0 19 4`).join("");

/** `scale` is the width of the drawing as a fraction of the image's width. */
const ICONS = [
  { name: "icon", size: 1024, scale: 0.68, color: accent, background: brand },
  { name: "logo", size: 192, scale: 0.68, color: accent, background: brand },
  { name: "splash-icon", size: 512, scale: 0.7, color: accent, background: "none" },
  { name: "android-foreground", size: 1024, scale: 0.48, color: accent, background: "none" },
  { name: "android-monochrome", size: 1024, scale: 0.48, color: "white", background: "none" },
  { name: "notification-icon", size: 96, scale: 1, color: "white", background: "none" },
];

function renderSvg({ scale, color, background }: (typeof ICONS)[number]): string {
  const margin = (100 / scale - 100) / 2;
  const page = `<path d="${LEFT_PAGE}" fill="${color}" mask="url(#lines)"/>`;
  return `<svg viewBox="${-margin} ${-margin} ${100 / scale} ${100 / scale}" style="position: fixed; inset: 0; background: ${background}">
    <mask id="lines">
      <rect width="100" height="100" fill="white"/>
      <path d="${LEDGER_LINES}" fill="none" stroke="black" stroke-width="3" stroke-linecap="round"/>
    </mask>
    ${page}<g transform="matrix(-1 0 0 1 100 0)">${page}</g>
  </svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderSvg(icon));
    const path = join(__dirname, "../../assets", `${icon.name}.png`);
    await page.screenshot({ path, omitBackground: icon.background === "none" });
  }
  await browser.close();
}

void writeIcons();
