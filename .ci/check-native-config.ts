import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins", "modules"];

const ALLOWED_ANDROID_PERMISSIONS = [
  // expo-image's loader observes connectivity.
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  // expo-screen-capture registers a callback at start-up, which throws without this permission.
  "android.permission.DETECT_SCREEN_CAPTURE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
  // expo-image-picker's camera requires it on Android 9 and earlier.
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** Info.plist keys that request a capability or expose the Documents directory. */
const CAPABILITY_KEY_PATTERN =
  /UsageDescription$|^(UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace)$/;

const ALLOWED_CAPABILITY_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  // A build phase of expo-dev-launcher deletes this key from release builds.
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

interface ExpoAutolinking {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeAutolinking {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runCommand(workingDirectory: string, command: string, ...args: string[]): string {
  return execFileSync(path.join(PROJECT_ROOT, "node_modules/.bin", command), args, {
    cwd: workingDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function readAutolinking<Result>(command: string, platform: string): Result {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(runCommand(PROJECT_ROOT, "expo-modules-autolinking", ...args));
}

/** Gradle merges these manifests into the app's, so prebuild's output omits their permissions. */
function listLibraryManifestPaths(): string[] {
  const { modules } = readAutolinking<ExpoAutolinking>("resolve", "android");
  const { dependencies } = readAutolinking<ReactNativeAutolinking>(
    "react-native-config",
    "android",
  );
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

function readPlistKeys(plistPath: string): string[] {
  return readFileSync(plistPath, "utf8").match(/(?<=<key>)[^<]+/g) ?? [];
}

function compareWithAllowlist(subject: string, actual: string[], allowed: string[]): string[] {
  const unexpected = [...new Set(actual)].filter((name) => !allowed.includes(name));
  const missing = allowed.filter((name) => !actual.includes(name));
  return [
    ...unexpected.map((name) => `${subject} ${name} is not in the allowlist.`),
    ...missing.map((name) => `${subject} ${name} is missing.`),
  ];
}

async function findAndroidViolations(outputDirectory: string): Promise<string[]> {
  const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
  const mainDirectory = path.join(outputDirectory, "android/app/src/main");
  const appManifest = await readAndroidManifestAsync(`${mainDirectory}/AndroidManifest.xml`);
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );

  const blockedPermissions = (appManifest.manifest["uses-permission"] ?? [])
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"]);
  const permissions = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => [manifest["uses-permission"], manifest["uses-permission-sdk-23"]])
    .flatMap((elements) => elements ?? [])
    .map(({ $ }) => $["android:name"])
    .filter((name) => !blockedPermissions.includes(name));
  const violations = compareWithAllowlist("Permission", permissions, ALLOWED_ANDROID_PERMISSIONS);

  const attributes = getMainApplicationOrThrow(appManifest).$;
  if (attributes["android:allowBackup"] !== "false") {
    violations.push('android:allowBackup must be "false".');
  }
  if (
    attributes["android:dataExtractionRules"] !== "@xml/data_extraction_rules" ||
    !existsSync(`${mainDirectory}/res/xml/data_extraction_rules.xml`)
  ) {
    violations.push("android:dataExtractionRules must reference data_extraction_rules.xml.");
  }
  return violations;
}

function findIosViolations(outputDirectory: string): string[] {
  const appDirectory = path.join(outputDirectory, "ios/Wardbook");
  const capabilityKeys = readPlistKeys(`${appDirectory}/Info.plist`).filter((key) =>
    CAPABILITY_KEY_PATTERN.test(key),
  );
  const entitlements = readPlistKeys(`${appDirectory}/Wardbook.entitlements`);
  const violations = [
    ...compareWithAllowlist("Info.plist key", capabilityKeys, ALLOWED_CAPABILITY_KEYS),
    ...compareWithAllowlist("Entitlement", entitlements, []),
  ];

  const { modules } = readAutolinking<ExpoAutolinking>("resolve", "apple");
  if (!modules.some(({ packageName }) => packageName === "cloud-backup")) {
    violations.push("modules/cloud-backup is not autolinked on iOS.");
  }
  return violations;
}

/** Prebuild rewrites package.json and the native projects, so it runs on a temporary copy. */
async function checkNativeConfig(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "wardbook-prebuild-"));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
    }
    symlinkSync(`${PROJECT_ROOT}/node_modules`, `${outputDirectory}/node_modules`, "junction");
    runCommand(outputDirectory, "expo", "prebuild", "--no-install");

    const violations = [
      ...(await findAndroidViolations(outputDirectory)),
      ...findIosViolations(outputDirectory),
    ];
    if (violations.length > 0) throw new Error(violations.join("\n"));
    console.log("The manifest, Info.plist and entitlements match the allowlists.");
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkNativeConfig().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
