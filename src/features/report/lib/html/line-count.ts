/** In points: Helvetica's widths at the body size, rounded up within each group. */
const CHARACTER_GROUPS: [characters: string, width: number][] = [
  [" !'’,./:;Ifijlt", 2.8],
  ["()-r", 3.4],
  ["Jcksvxyz", 5.1],
  ["&ABEFKPSTVXYZ", 6.8],
  ["CDGHNOQRUw", 7.5],
  ["%@MWm", 9.5],
];
const CHARACTER_WIDTHS = new Map(
  CHARACTER_GROUPS.flatMap(([characters, width]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);
const SPACE_WIDTH = 2.8;
/** Most lowercase letters are as wide as a digit. */
export const DIGIT_WIDTH = 5.6;
/** CJK characters and emoji, which start at U+2E80. */
const FULL_WIDTH = 10.1;

function estimateWordWidth(word: string): number {
  let width = 0;
  for (const character of word) {
    width += CHARACTER_WIDTHS.get(character) ?? (character < "\u2e80" ? DIGIT_WIDTH : FULL_WIDTH);
  }
  return width;
}

/** The number of lines that `text` wraps to in `lineWidth` points. */
export function estimateLineCount(text: string, lineWidth: number): number {
  if (text.length * FULL_WIDTH <= lineWidth) return 1;

  let lineCount = 0;
  let remainingWidth = -1;
  for (const word of text.split(" ")) {
    const wordWidth = estimateWordWidth(word);
    if (wordWidth > remainingWidth) {
      // A word wider than a line breaks between characters, which leaves part of each line unused.
      const wordLineCount =
        wordWidth > lineWidth ? Math.ceil(wordWidth / (lineWidth - FULL_WIDTH / 2)) : 1;
      lineCount += wordLineCount;
      remainingWidth = wordLineCount > 1 ? 0 : lineWidth;
    }
    remainingWidth -= wordWidth + SPACE_WIDTH;
  }
  return lineCount;
}
