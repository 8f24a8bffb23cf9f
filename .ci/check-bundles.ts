/** Fails when the iOS or Android bundle in the given export directory has a development module. */
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*\.test\.tsx?$/;
const APP_MODULE_PATTERN = /^\/?src\/register-app\.tsx$/;

function listModules(exportDirectory: string, platform: string): string[] {
  const directory = join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), "utf8")).sources);
}

for (const platform of PLATFORMS) {
  const modules = listModules(process.argv[2] ?? "dist", platform);
  // Guards the check itself against a change in how source maps spell their paths.
  if (!modules.some((path) => APP_MODULE_PATTERN.test(path))) {
    throw new Error(`The ${platform} source map does not list src/register-app.tsx.`);
  }
  const developmentModules = modules.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(", ")}.`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/ or test/`);
}
