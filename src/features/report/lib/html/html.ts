/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | null | false;

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

function toMarkup(value: HtmlValue | undefined): string {
  if (typeof value === "string") return value.replace(/[&<>"]/g, (match) => ENTITIES[match] ?? "");
  if (typeof value === "number") return String(value);
  if (!value) return "";
  return Array.isArray(value) ? value.map((item) => item.markup).join("") : value.markup;
}

/** A template tag that escapes every interpolated string. Null and false insert nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = literals[0] ?? "";
  for (let index = 0; index < values.length; index += 1) {
    markup += toMarkup(values[index]) + literals[index + 1];
  }
  return { markup };
}

/** Embeddings, overrides and isolates. Pasted text can contain an unterminated one. */
const DIRECTION_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\u200f\ufb1d-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Keeps right-to-left `text` from reordering the figures beside it. */
export function isolateDirection(text: string): string {
  const plainText = text.replace(DIRECTION_CONTROL_PATTERN, "");
  return RIGHT_TO_LEFT_PATTERN.test(plainText) ? `\u2068${plainText}\u2069` : plainText;
}
