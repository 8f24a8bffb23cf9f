import { TONE_COLORS, themes } from "./themes";

const SURFACES = ["background", "surface", "surfaceMuted"];
const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) =>
    ["text", "textMuted", "primary", "success", "warning", "error"].map((text) => [text, surface]),
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    ["text", background],
  ]),
  ["text", "surfaceSelected"],
  ["onPrimary", "primary"],
  ["onSummaryCard", "summaryCard"],
  ["onSummaryCardMuted", "summaryCard"],
  ["onPhotoBackdrop", "photoBackdrop"],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(["light", "dark"])(
  "every text pair of the %s theme has a contrast of at least 4.5",
  (name) => {
    const { colors } = themes[name];

    expect(
      TEXT_PAIRS.filter(([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5),
    ).toEqual([]);
  },
);
