import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { pathToFileURL } from "node:url";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MACOS_EXECUTABLES = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];
const PRINT_TIMEOUT_MS = 180_000;

export function findChromium(): string {
  const pathCandidates = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executable =
    process.env.CHROMIUM_PATH ?? [...pathCandidates, ...MACOS_EXECUTABLES].find(existsSync);
  if (!executable) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executable;
}

/** Synchronous, so that it also completes under Jest's fake timers. */
export function printWithChromium(html: string): Uint8Array {
  const directory = mkdtempSync(join(tmpdir(), "wardbook-print-"));
  const inputPath = join(directory, "input.html");
  const outputPath = join(directory, "output.pdf");
  try {
    writeFileSync(inputPath, html);
    const flags = [
      "--headless",
      "--disable-gpu",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-pdf-tagging",
      "--no-first-run",
      "--no-pdf-header-footer",
      `--user-data-dir=${join(directory, "profile")}`,
      `--print-to-pdf=${outputPath}`,
      // Chromium refuses to start as root with its sandbox enabled.
      ...(process.getuid?.() === 0 ? ["--no-sandbox"] : []),
    ];
    execFileSync(findChromium(), [...flags, pathToFileURL(inputPath).href], {
      stdio: "ignore",
      timeout: PRINT_TIMEOUT_MS,
    });
    return new Uint8Array(readFileSync(outputPath));
  } finally {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
