const overPhoto = { onPhoto: "#FFFFFF", behindPhoto: "#141110", scrim: "rgba(20, 17, 16, 0.6)" };

const light = {
  ...overPhoto,
  background: "#FFFFFF",
  surface: "#F6F3F1",
  raised: "#FFFFFF",
  border: "#E7E1DD",
  /** The edge of a control, at a contrast of 3 to the page. */
  outline: "#938781",
  text: "#1C1614",
  textMuted: "#6A5F5A",
  accent: "#C8381B",
  onAccent: "#FFFFFF",
  accentSoft: "#FFF0EA",
  selection: "#FFCDBD",
  danger: "#B0123B",
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  ...overPhoto,
  scrim: "rgba(0, 0, 0, 0.65)",
  background: "#141110",
  surface: "#241F1D",
  raised: "#1E1A18",
  border: "#38312E",
  outline: "#7D716B",
  text: "#F7F2EF",
  textMuted: "#B0A49E",
  accent: "#FF8663",
  onAccent: "#2A0E05",
  accentSoft: "#3A1D14",
  selection: "#7A3420",
  danger: "#FF8FA3",
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { field: 12, photo: 20, pill: 999 } as const;

export const layout = { gutter: 16, target: 44, column: 640, wide: 1040 } as const;

export const fonts = { serif: "Fraunces", regular: "Figtree", strong: "FigtreeSemiBold" } as const;

export const typeScale = {
  display: { fontSize: 34, lineHeight: 40, fontFamily: fonts.serif, letterSpacing: -0.5 },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fonts.serif, letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fonts.serif },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const;

/** The phone's text size setting stops here, so that a word of a title still fits a line. */
export const largestText = { multiple: 2, fontSize: 40 } as const;

export const motion = { quick: 150, normal: 220 } as const;

export const disabledOpacity = 0.45;

export const shadow = "0 8px 40px rgba(0, 0, 0, 0.24)";

/** The gradient behind a caption on a photo: white text on it keeps a contrast of 4.5 even over white. */
export const captionShade = {
  colors: [
    "rgba(20, 17, 16, 0)",
    "rgba(20, 17, 16, 0.14)",
    "rgba(20, 17, 16, 0.58)",
    "rgba(20, 17, 16, 0.8)",
  ],
  locations: [0, 0.16, 0.52, 1],
} as const;
