import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { fileURLToPath } from "node:url";

import type { DatePicker } from "@/services/date-picker";
import type { PickedDocument } from "@/services/document-picker";
import { CACHE_DIRECTORY } from "@/services/file-store";
import { insertPageRule } from "@/services/pdf-printer";
import type { Services } from "@/services/services";

import { printWithChromium } from "@dev/chromium";
import { createFakeAnalyticsSender } from "@dev/fakes/fake-analytics-sender";
import { createFakeClock } from "@dev/fakes/fake-clock";
import { createFakeDeviceAuthenticator } from "@dev/fakes/fake-device-authenticator";
import { createFakeDialogs } from "@dev/fakes/fake-dialogs";
import { createFakePhotoPicker } from "@dev/fakes/fake-photo-picker";
import { createFakeReminders } from "@dev/fakes/fake-reminders";
import { createFakeZipArchiver } from "@dev/fakes/fake-zip-archiver";

import { createLibsqlDriver } from "./libsql-driver";
import { createNodeFileStore } from "./node-file-store";
import { createJpeg, createNodeImageProcessor } from "./node-images";
import { createTemporaryDirectory } from "./temporary-directories";

/** Replaced by renderApp, because the fake picker needs React Native. */
const EmptyDatePicker: DatePicker = () => null;

/** Real SQLite, files and Chromium under `rootDirectory`, with fakes for the other services. */
export function createNodeServices(rootDirectory = createTemporaryDirectory()) {
  const files = createNodeFileStore(rootDirectory);
  const clock = createFakeClock();
  const sharedPaths: string[] = [];
  const queuedDocuments: { name: string; bytes: Uint8Array }[] = [];
  let pickedPhotoCount = 0;

  async function createPickedPhoto(): Promise<string> {
    pickedPhotoCount += 1;
    const path = `cache/picker/${pickedPhotoCount}.jpg`;
    await files.writeBytes(path, createJpeg({ width: 48, height: 64 }, pickedPhotoCount));
    return files.getUri(path);
  }

  async function pickDocument(): Promise<PickedDocument | null> {
    const document = queuedDocuments.shift();
    if (!document) return null;
    const path = `${CACHE_DIRECTORY}/picked/${randomUUID()}`;
    await files.writeBytes(path, document.bytes);
    return { name: document.name, byteCount: document.bytes.length, path };
  }

  const services = {
    analyticsSender: createFakeAnalyticsSender(),
    appVersion: "1.0.0",
    clock,
    createId: (): string => randomUUID(),
    DatePicker: EmptyDatePicker,
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    dialogs: createFakeDialogs(),
    documentPicker: { pick: pickDocument },
    files,
    imageProcessor: createNodeImageProcessor(files),
    openSystemSettings() {},
    pdfPrinter: {
      print: async (html, margins) => printWithChromium(insertPageRule(html, margins)),
    },
    photoPicker: createFakePhotoPicker({
      capture: createPickedPhoto,
      choose: async (maxCount) =>
        Promise.all(Array.from({ length: Math.min(2, maxCount) }, createPickedPhoto)),
      deleteCopy: async (uri) => rmSync(fileURLToPath(uri), { force: true }),
    }),
    playSaveHaptic() {},
    reminders: createFakeReminders(clock),
    shareSheet: { share: async (path) => void sharedPaths.push(path) },
    sqlDriver: createLibsqlDriver(rootDirectory),
    zipArchiver: createFakeZipArchiver(files),
  } satisfies Services;

  return { ...services, rootDirectory, sharedPaths, queuedDocuments };
}

export type NodeServices = ReturnType<typeof createNodeServices>;
