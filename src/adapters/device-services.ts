import { Linking } from "react-native";

import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

import type { Services } from "@/services/services";

import { createAnalyticsSender } from "./analytics-sender";
import { SystemDatePicker } from "./date-picker";
import { createDeviceAuthenticator } from "./device-authenticator";
import { createDialogs } from "./dialogs";
import { createDocumentPicker } from "./document-picker";
import { createFileStore } from "./file-store";
import { createImageProcessor } from "./image-processor";
import { createPdfPrinter } from "./pdf-printer";
import { createPhotoPicker } from "./photo-picker";
import { createReminders } from "./reminders";
import { createShareSheet } from "./share-sheet";
import { createSqlDriver } from "./sql-driver";
import { createZipArchiver } from "./zip-archiver";

export function createDeviceServices(): Services {
  const files = createFileStore();
  return {
    analyticsSender: createAnalyticsSender(),
    appVersion: Constants.expoConfig?.version ?? "",
    clock: { now: () => new Date() },
    createId: randomUUID,
    DatePicker: SystemDatePicker,
    deviceAuthenticator: createDeviceAuthenticator(),
    dialogs: createDialogs(),
    documentPicker: createDocumentPicker(files),
    files,
    imageProcessor: createImageProcessor(),
    openSystemSettings: () => void Linking.openSettings(),
    pdfPrinter: createPdfPrinter(),
    photoPicker: createPhotoPicker(),
    playSaveHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    reminders: createReminders(),
    shareSheet: createShareSheet(files),
    sqlDriver: createSqlDriver(),
    zipArchiver: createZipArchiver(files),
  };
}
