import { Platform } from "react-native";

import { requireNativeModule } from "expo";

interface CloudBackupModule {
  excludeDocumentsAsync(): Promise<void>;
}

/**
 * Must run at each launch, because file operations can reset iOS's exclusion flag.
 * Android's exclusion is declared in the manifest.
 */
export async function excludeDocumentsFromCloudBackup(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await requireNativeModule<CloudBackupModule>("CloudBackup").excludeDocumentsAsync();
}
