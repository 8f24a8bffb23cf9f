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

/** Keeps a right-to-left name from reordering the figures beside it. */
export function isolateDirection(text: string): string {
  return /[\u0590-\u08ff]/.test(text) ? `\u2068${text}\u2069` : text;
}
