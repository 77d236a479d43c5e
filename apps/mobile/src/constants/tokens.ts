import type { TextStyle } from "react-native";

const light = {
  ground: "#FFFFFF",
  surface: "#FFFFFF",
  fill: "#F3F4F6",
  line: "#E5E7EB",
  ink: "#111827",
  inkSoft: "#5F6775",
  accent: "#2563EB",
  onAccent: "#FFFFFF",
  accentInk: "#1D4ED8",
  accentTint: "#DBEAFE",
  danger: "#B91C1C",
  dangerTint: "#FEE2E2",
  success: "#166534",
  successTint: "#DCFCE7",
  warning: "#92400E",
  warningTint: "#FEF3C7",
  scrim: "rgba(11, 15, 23, 0.5)",
  /** `black` and `white` stay put in both schemes: QR codes, and text over photos. */
  black: "#000000",
  white: "#FFFFFF",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  ground: "#0B0F17",
  surface: "#131926",
  fill: "#1D2534",
  line: "#283244",
  ink: "#F3F4F6",
  inkSoft: "#9CA3AF",
  accentInk: "#93B8FF",
  accentTint: "#172A52",
  danger: "#FCA5A5",
  dangerTint: "#3B1518",
  success: "#86EFAC",
  successTint: "#0F2E1C",
  warning: "#FCD34D",
  warningTint: "#35270A",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const palettes = { light, dark };

/** A state's text colour, and the ground that it sits on. */
export const tones = {
  neutral: { ink: "inkSoft", tint: "fill" },
  accent: { ink: "accentInk", tint: "accentTint" },
  success: { ink: "success", tint: "successTint" },
  warning: { ink: "warning", tint: "warningTint" },
  danger: { ink: "danger", tint: "dangerTint" },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpaceName = keyof typeof space;

export const radius = { control: 8, card: 10, sheet: 16, round: 999 } as const;

export const sizes = {
  line: 1,
  touch: 44,
  control: 48,
  tabBar: 56,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  portraitSmall: 28,
  portrait: 44,
  portraitLarge: 72,
  dialogWidth: 360,
  pageWidth: 640,
} as const;

export const typeScale = {
  amount: { fontSize: 32, fontVariant: ["tabular-nums"], fontWeight: "700", lineHeight: 40 },
  title: { fontSize: 24, fontWeight: "700", lineHeight: 30 },
  heading: { fontSize: 17, fontWeight: "700", lineHeight: 23 },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;
export const MOTION_MS = 180;
