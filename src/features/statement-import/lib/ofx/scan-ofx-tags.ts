import { normalizeText } from "../bank-text";

export interface OfxTag {
  /** Uppercase, with a leading "/" for an end tag. */
  name: string;
  /** The text between this tag and the next. */
  value: string;
}

const NAMED_ENTITIES = new Map([
  ["amp", "&"],
  ["lt", "<"],
  ["gt", ">"],
  ["quot", '"'],
  ["apos", "'"],
  ["nbsp", " "],
]);

/** Some banks escape twice ("&amp;lt;"), and some not at all ("AT&T"). */
function decodeEntities(text: string): string {
  return text.replace(
    /&(?:amp;)?(#x[\da-f]{1,5}|#\d{1,6}|[a-z]{2,4});/gi,
    (entity, name: string) =>
      name.startsWith("#")
        ? String.fromCodePoint(Number(`0${name.slice(1)}`))
        : (NAMED_ENTITIES.get(name.toLowerCase()) ?? entity),
  );
}

/**
 * Calls `visitTag` for each tag of an SGML (OFX 1) or XML (OFX 2) document, in linear time. It
 * builds no tree, because SGML omits most end tags.
 */
export function scanOfxTags(text: string, visitTag: (tag: OfxTag) => void): void {
  const markupPattern =
    /<!\[CDATA\[|<!--|<(?:(\/?)(?:\w+:)?([a-z][\w.]{0,40})(?:\s[^<>]{0,200})?\/?)>/gi;
  let name = "";
  let value = "";
  let textIndex = 0;

  for (let match = markupPattern.exec(text); match; match = markupPattern.exec(text)) {
    const [markup, slash, tagName] = match;
    value += decodeEntities(text.slice(textIndex, match.index));
    if (tagName) {
      if (name) visitTag({ name, value: normalizeText(value) });
      name = `${slash}${tagName.toUpperCase()}`;
      value = "";
    } else {
      const isComment = markup === "<!--";
      const endIndex = text.indexOf(isComment ? "-->" : "]]>", markupPattern.lastIndex);
      if (endIndex < 0) break;
      if (!isComment) value += text.slice(markupPattern.lastIndex, endIndex);
      markupPattern.lastIndex = endIndex + 3;
    }
    textIndex = markupPattern.lastIndex;
  }
  if (name) visitTag({ name, value: "" });
}
