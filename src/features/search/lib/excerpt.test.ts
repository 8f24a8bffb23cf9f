import fc from "fast-check";

import { createExcerpt, selectMatchingTexts } from "./excerpt";
import { toSearchKey } from "./search-key";
import { parseSearchTerms } from "./search-terms";

function formatExcerpt(text, queryText) {
  return createExcerpt(text, parseSearchTerms(queryText))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

describe("createExcerpt", () => {
  test.each([
    ["Met Dr. O’Brien.\nNew walker.", "o'brien WALK", "Met Dr. [O’Brien]. New [walk]er."],
    ["İzmir Cafe\u0301 Nord", "cafe", "İzmir [Café] Nord"],
    ["1 + 1 (a.b) axb", "(a.b)", "1 + 1 [(a.b)] axb"],
    ["No match here.", "walker", "No match here."],
  ])("marks the matches in %j", (text, queryText, expectedExcerpt) => {
    expect(formatExcerpt(text, queryText)).toBe(expectedExcerpt);
  });

  test("starts at a word shortly before a late match", () => {
    const text = `${"Quiet afternoon. ".repeat(1000)}She asked about the new walker.`;

    expect(formatExcerpt(text, "walker")).toBe("…about the new [walker].");
  });

  test("starts at a late match in text without spaces", () => {
    expect(formatExcerpt(`${"示例".repeat(50)}护理中心`, "护理")).toBe("…[护理]中心");
  });

  test("ends after 200 characters", () => {
    expect(formatExcerpt(`b${"a".repeat(500)}`, "b")).toBe(`[b]${"a".repeat(199)}…`);
  });
});

test.each([
  ["doctor", ["Consulted: doctor"]],
  ["attorney", ["Less pain."]],
])("selectMatchingTexts for %s returns %j", (queryText, expectedTexts) => {
  const texts = ["Less pain.", "Consulted: doctor"];

  expect(selectMatchingTexts(texts, parseSearchTerms(queryText))).toEqual(expectedTexts);
});

test("a search key has the length of its text's NFC form", () => {
  const character = fc.integer({ min: 0, max: 0x2fff }).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(
      fc.string({ unit: character, size: "large" }),
      (text) => toSearchKey(text).length === text.normalize("NFC").length,
    ),
    { seed: 1 },
  );
});
