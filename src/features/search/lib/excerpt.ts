import { toSearchKey } from "./search-key";
import type { SearchTerm } from "./search-terms";

/** A match that starts beyond this offset may fall outside the lines that a row shows. */
const MAX_VISIBLE_OFFSET = 36;
const CONTEXT_LENGTH = 20;
const MAX_EXCERPT_LENGTH = 200;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

function createTermPattern(terms: SearchTerm[]): RegExp {
  const sources = terms.map(({ key }) => key.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  return new RegExp(`(${sources.join("|")})`);
}

/** The first word start in the CONTEXT_LENGTH characters before the match, or else the match. */
function findExcerptOffset(text: string, matchOffset: number): number {
  if (matchOffset <= MAX_VISIBLE_OFFSET) return 0;
  const spaceOffset = text.indexOf(" ", matchOffset - CONTEXT_LENGTH);
  return spaceOffset === -1 ? matchOffset : Math.min(spaceOffset + 1, matchOffset);
}

/** The part of `fullText` around its first match, as one line. `terms` must not be empty. */
export function createExcerpt(fullText: string, terms: SearchTerm[]): ExcerptSegment[] {
  const text = fullText.normalize("NFC").replace(/\s+/g, " ");
  const key = toSearchKey(text);
  const pattern = createTermPattern(terms);
  let offset = findExcerptOffset(text, key.search(pattern));
  const segments: ExcerptSegment[] = offset > 0 ? [{ text: "…", isMatch: false }] : [];

  // `pattern` has one capture group, so `split` puts the matches at the odd indexes.
  const parts = key.slice(offset, offset + MAX_EXCERPT_LENGTH).split(pattern);
  for (const [index, { length }] of parts.entries()) {
    segments.push({ text: text.slice(offset, offset + length), isMatch: index % 2 === 1 });
    offset += length;
  }
  if (offset < text.length) segments.push({ text: "…", isMatch: false });
  return segments;
}

/** The texts that contain a term, or the first text when none does. */
export function selectMatchingTexts(texts: string[], terms: SearchTerm[]): string[] {
  const pattern = createTermPattern(terms);
  const matchingTexts = texts.filter((text) => pattern.test(toSearchKey(text)));
  return matchingTexts.length > 0 ? matchingTexts : texts.slice(0, 1);
}
