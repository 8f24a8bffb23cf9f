import type { Html } from "./html";

/** In points. table-layout.ts estimates the height of rows from these. */
export const LINE_HEIGHT = 13;
export const ROW_PADDING = 4.5;
export const COLUMN_GAP = 8;

/** The body size is just over 10 points, because Chromium rounds 10pt down to 9.998. */
export const STYLESHEET: Html = {
  markup: `<style>
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 10.05pt/${LINE_HEIGHT}pt Helvetica, Arial, sans-serif;
  font-variant-ligatures: none;
  color: #111;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}
h1, h2 { font-family: "Times New Roman", Times, serif; }
h1 { margin: 6pt 0 2pt; font-size: 24pt; line-height: 29pt; text-align: left; }
h1.compact { font-size: 14pt; line-height: 18pt; }
h2 {
  margin: 22pt 0 3pt;
  padding-bottom: 4pt;
  border-bottom: 1.5pt solid #1f3a5f;
  font-size: 15pt;
  line-height: 19pt;
}
h3 { margin-top: 12pt; padding-bottom: 4pt; border-bottom: 0.75pt solid #111; font-size: 11pt; }
.new-page { page-break-before: always; }
.unbroken { page-break-inside: avoid; }
.running-head { color: #444; }
.running-head + * > h2:first-child { margin-top: 8pt; }
.eyebrow { color: #444; letter-spacing: 0.4pt; text-transform: uppercase; }
.subtitle { font-size: 12pt; line-height: 16pt; }
.banner {
  margin-top: 16pt;
  padding: 8pt;
  border: 1.5pt solid #ae342c;
  color: #ae342c;
  font-size: 11pt;
  font-weight: bold;
  text-align: center;
}
.note { padding: ${ROW_PADDING}pt 0; color: #444; }
.detail { color: #444; }
.nowrap { white-space: nowrap; }
.multiline { white-space: pre-wrap; }
h1, b, td, td .detail, .multiline { unicode-bidi: plaintext; }
table { width: 100%; border-collapse: separate; border-spacing: 0; table-layout: fixed; }
.unbroken tr { page-break-inside: avoid; }
.oversized { page-break-before: always; }
.running-head + div { page-break-before: auto; page-break-inside: auto; }
th, td {
  padding: ${ROW_PADDING}pt ${COLUMN_GAP}pt ${ROW_PADDING}pt 0;
  border-bottom: 0.5pt solid #ccc;
  text-align: left;
  vertical-align: top;
}
th { border-bottom: 0.75pt solid #111; }
th:last-child, td:last-child { padding-right: 0; }
.right { text-align: right; }
.figures td { font-size: 11pt; line-height: 15pt; }
.total td { border-bottom: 2.25pt double #111; font-weight: bold; }
.entry { padding: ${ROW_PADDING}pt 0 ${ROW_PADDING}pt 68pt; border-bottom: 0.5pt solid #ccc; }
.entry-date { float: left; margin-left: -68pt; }
.paragraph { padding: ${ROW_PADDING}pt 0; line-height: 14.5pt; }
</style>`,
};
