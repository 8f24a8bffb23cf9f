/** The Latin, Greek and Cyrillic blocks that contain letters with diacritics. */
const ACCENTED_LETTER_PATTERN = /[\u00c0-\u024f\u0386-\u04ff\u1e00-\u1ffc]/g;

/**
 * Folds letter case, diacritics and quotation marks. The key has the length of the NFC form of
 * `text`, so an offset in one is an offset in the other.
 */
export function toSearchKey(text: string): string {
  return text
    .normalize("NFC")
    .replace(ACCENTED_LETTER_PATTERN, (letter) => letter.normalize("NFD").charAt(0))
    .toLowerCase()
    .replaceAll("ς", "σ")
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');
}
