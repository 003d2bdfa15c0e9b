export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  glow: string;
  line: string;
  /** The edge of a field or an outline button. */
  border: string;
  /** Own bubbles, chips and selection. Text on it is `ink`. */
  wash: string;
  ink: string;
  text: string;
  secondary: string;
  action: string;
  onAction: string;
  danger: string;
  onDanger: string;
  warning: string;
  onWarning: string;
  scrim: string;
}

const shared = { warning: "#fcd34d", onWarning: "#422006", scrim: "#00000080" };

const onLight = {
  ...shared,
  isDark: false,
  card: "#ffffff8c",
  line: "#00000014",
  border: "#00000033",
  onAction: "#ffffff",
  danger: "#b91c1c",
  onDanger: "#ffffff",
};

const onDark = {
  ...shared,
  isDark: true,
  card: "#ffffff0d",
  line: "#ffffff14",
  border: "#ffffff33",
  text: "#f1f5f9",
  secondary: "#94a3b8",
  onAction: "#0f172a",
  danger: "#f87171",
  onDanger: "#1c0a0a",
};

export const PALETTES = {
  light: {
    ...onLight,
    page: "#e2e8f0",
    wash: "#6366f126",
    glow: "#6366f112",
    ink: "#4c1d95",
    text: "#0f172a",
    secondary: "#475569",
    action: "#4f46e5",
  },
  dark: {
    ...onDark,
    page: "#0f172a",
    wash: "#6366f133",
    glow: "#6366f10d",
    ink: "#a5b4fc",
    action: "#818cf8",
  },
  slate: {
    ...onDark,
    page: "#1e293b",
    wash: "#38bdf826",
    glow: "#38bdf80a",
    ink: "#93c5fd",
    secondary: "#a8b5c7",
    action: "#38bdf8",
  },
  sepia: {
    ...onLight,
    page: "#f5f1e8",
    wash: "#c9a67747",
    glow: "#c9a67726",
    ink: "#5c4a2e",
    text: "#292524",
    secondary: "#57534e",
    action: "#7c5a2b",
  },
  ember: {
    ...onDark,
    page: "#1c1917",
    wash: "#f973162e",
    glow: "#f973160a",
    ink: "#fdba74",
    text: "#fafaf9",
    secondary: "#a8a29e",
    action: "#fb923c",
  },
} satisfies Record<string, Palette>;

/** The welcome screens are black in every theme. */
export const NIGHT: Palette = {
  ...PALETTES.dark,
  page: "#000000",
  text: "#ffffff",
  secondary: "#a3a3a3",
  border: "#ffffff",
  ink: "#ffffff",
};

export type ThemeName = keyof typeof PALETTES | "system";
export const THEME_NAMES = ["system", ...Object.keys(PALETTES)] as ThemeName[];
