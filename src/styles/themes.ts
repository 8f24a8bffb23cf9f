import { radius, spacing, typography } from "./tokens";

const sharedColors = {
  brand: "#1F3A5F",
  accent: "#E8C987",
  onSummaryCard: "#FFFFFF",
  onSummaryCardMuted: "#C9D6E8",
  summaryCardSuccess: "#8FE3B7",
  summaryCardOverlay: "#FFFFFF24",
  photoBackdrop: "#000000",
  onPhotoBackdrop: "#FFFFFF",
};

const lightColors = {
  ...sharedColors,
  background: "#F7F5F0",
  surface: "#FFFFFF",
  surfaceMuted: "#ECE9E1",
  surfaceSelected: "#FFFFFF",
  border: "#E0DDD4",
  text: "#1B1D21",
  textMuted: "#5F636B",
  primary: "#1F3A5F",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E4EAF3",
  summaryCard: "#1F3A5F",
  success: "#1B6E45",
  successContainer: "#E1F1E7",
  warning: "#8A5200",
  warningContainer: "#FBEFD9",
  error: "#AE342C",
  errorContainer: "#FBE7E4",
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  background: "#0E1013",
  surface: "#181B20",
  surfaceMuted: "#22262D",
  surfaceSelected: "#383E48",
  border: "#2A2E35",
  text: "#F1F0EC",
  textMuted: "#A3A7AF",
  primary: "#A5C3F0",
  onPrimary: "#0E1A2B",
  primaryContainer: "#1C2A3F",
  summaryCard: "#1A2B45",
  success: "#74D3A0",
  successContainer: "#12301F",
  warning: "#F0BE6A",
  warningContainer: "#372A10",
  error: "#F59B92",
  errorContainer: "#3A1A17",
};

export const themes = {
  light: { colors: lightColors, spacing, radius, typography },
  dark: { colors: darkColors, spacing, radius, typography },
};

export type ColorName = keyof typeof lightColors;

/** The foreground and background colors of each status tone. */
export const TONE_COLORS = {
  info: { foreground: "primary", background: "primaryContainer" },
  neutral: { foreground: "textMuted", background: "surfaceMuted" },
  success: { foreground: "success", background: "successContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  error: { foreground: "error", background: "errorContainer" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
