import type { Store } from "@/services/store";

import { type BankFile, assertFileSize, parseBankFile } from "../lib/bank-file";
import { MAX_FILE_BYTE_COUNT } from "../lib/bank-file-error";

export interface PickedBankFile {
  name: string;
  file: BankFile;
}

/** Resolves with null when the user cancels. The picked copy is deleted in every case. */
export async function pickBankFile({
  documentPicker,
  files,
}: Store): Promise<PickedBankFile | null> {
  const document = await documentPicker.pick(MAX_FILE_BYTE_COUNT);
  if (!document) return null;
  try {
    assertFileSize(document.byteCount);
    return { name: document.name, file: parseBankFile(await files.readBytes(document.path)) };
  } finally {
    await files.remove(document.path);
  }
}
