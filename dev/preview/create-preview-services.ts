import { toCalendarDate, toLocalDate } from "@/lib/dates";
import { CACHE_DIRECTORY } from "@/services/file-store";
import { type PdfPrinter, insertPageRule } from "@/services/pdf-printer";
import type { Services } from "@/services/services";

import { version } from "../../package.json";
import { createFakeAnalyticsSender } from "../fakes/fake-analytics-sender";
import { createFakeClock } from "../fakes/fake-clock";
import { FakeDatePicker } from "../fakes/fake-date-picker";
import { createFakeDeviceAuthenticator } from "../fakes/fake-device-authenticator";
import { createFakeDialogs } from "../fakes/fake-dialogs";
import { createFakePhotoPicker } from "../fakes/fake-photo-picker";
import { createFakeReminders } from "../fakes/fake-reminders";
import { createFakeZipArchiver } from "../fakes/fake-zip-archiver";
import { DEFAULT_SERVER_PORT, PRINT_PATH } from "../server/print-endpoint";
import { chooseFiles, downloadFile } from "./browser-file-dialogs";
import { createBrowserFileStore } from "./browser-file-store";
import { createBrowserImageProcessor } from "./browser-images";
import { createBrowserSqlDriver } from "./browser-sql-driver";
import { type PreviewState, getPreviewState } from "./preview-state";
import { drawSamplePhoto } from "./sample-photos";

/** The exported preview is served by the process that prints; Expo's dev server is not. */
const PRINT_URL = __DEV__ ? `http://127.0.0.1:${DEFAULT_SERVER_PORT}${PRINT_PATH}` : PRINT_PATH;

const pdfPrinter: PdfPrinter = {
  async print(html, margins) {
    if (getPreviewState().isPrinterFailing)
      throw new Error("PreviewState.isPrinterFailing is true.");
    const response = await fetch(PRINT_URL, {
      method: "POST",
      body: insertPageRule(html, margins),
    });
    if (!response.ok) throw new Error(await response.text());
    return new Uint8Array(await response.arrayBuffer());
  },
};

export async function createPreviewServices() {
  const files = await createBrowserFileStore();
  const clock = createFakeClock();

  async function captureVoucher(): Promise<string> {
    const date = toCalendarDate(clock.now());
    const { bytes } = await drawSamplePhoto({
      ownerType: "voucher",
      party: "Corner Pharmacy",
      date,
      amountCents: 17_550,
    });
    return URL.createObjectURL(new Blob([bytes]));
  }

  async function pickDocument() {
    const [file] = await chooseFiles({ accept: "", multiple: false });
    if (!file) return null;
    const path = `${CACHE_DIRECTORY}/picked/${crypto.randomUUID()}`;
    await files.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { name: file.name, byteCount: file.size, path };
  }

  return {
    analyticsSender: createFakeAnalyticsSender(),
    appVersion: version,
    clock,
    createId: () => crypto.randomUUID(),
    DatePicker: FakeDatePicker,
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    dialogs: createFakeDialogs(),
    documentPicker: { pick: pickDocument },
    files,
    imageProcessor: createBrowserImageProcessor(files),
    openSystemSettings: () => alert("A phone would open its settings. Use the preview controls."),
    pdfPrinter,
    photoPicker: createFakePhotoPicker({
      capture: captureVoucher,
      async choose(maxCount) {
        const images = await chooseFiles({ accept: "image/*", multiple: maxCount > 1 });
        return images.map((image) => URL.createObjectURL(image));
      },
      deleteCopy: async (uri) => URL.revokeObjectURL(uri),
    }),
    playSaveHaptic: () => undefined,
    reminders: createFakeReminders(clock),
    shareSheet: {
      share: async (path) =>
        downloadFile(files.getUri(path), path.slice(path.lastIndexOf("/") + 1)),
    },
    sqlDriver: createBrowserSqlDriver(files),
    zipArchiver: createFakeZipArchiver(files),
  } satisfies Services;
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

export function applyPreviewState(services: PreviewServices, state: PreviewState): void {
  services.clock.setNow(state.date ? toLocalDate(state.date) : null);
  services.photoPicker.isCameraAllowed = state.isCameraAllowed;
  services.photoPicker.isLibraryAllowed = state.isLibraryAllowed;
  services.reminders.permission = state.areNotificationsAllowed ? "granted" : "denied";
  services.deviceAuthenticator.isScreenLockSet = state.isScreenLockSet;
  services.deviceAuthenticator.shouldSucceed = state.isUnlockSuccessful;
}
