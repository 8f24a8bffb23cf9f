import type { AnalyticsSender } from "./analytics";
import type { Clock } from "./clock";
import type { DatePicker } from "./date-picker";
import type { DeviceAuthenticator } from "./device-authenticator";
import type { Dialogs } from "./dialogs";
import type { DocumentPicker } from "./document-picker";
import type { FileStore } from "./file-store";
import type { ImageProcessor } from "./image-processor";
import type { PdfPrinter } from "./pdf-printer";
import type { PhotoPicker } from "./photo-picker";
import type { Reminders } from "./reminders";
import type { ShareSheet } from "./share-sheet";
import type { SqlDriver } from "./sql-driver";
import type { ZipArchiver } from "./zip-archiver";

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  /** Null when the app config names no endpoint. */
  analyticsSender: AnalyticsSender | null;
  appVersion: string;
  clock: Clock;
  createId: () => string;
  DatePicker: DatePicker;
  deviceAuthenticator: DeviceAuthenticator;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  files: FileStore;
  imageProcessor: ImageProcessor;
  openSystemSettings: () => void;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  playSaveHaptic: () => void;
  reminders: Reminders;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
  zipArchiver: ZipArchiver;
}
