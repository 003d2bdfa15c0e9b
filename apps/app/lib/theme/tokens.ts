import { Platform } from "react-native";

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;
export const radius = { control: 8, card: 12, sheet: 16, round: 999 } as const;
export const size = {
  touch: 44,
  header: 48,
  avatar: 40,
  chip: 32,
  floating: 56,
  icon: 22,
  smallIcon: 16,
  stepIcon: 48,
} as const;
export const width = {
  menu: 220,
  sidebar: 280,
  popover: 320,
  form: 480,
  onboarding: 520,
  settings: 640,
  chat: 768,
  wide: 768,
} as const;

export const spring = {
  tension: 180,
  friction: 22,
  useNativeDriver: Platform.OS !== "web",
} as const;

// Scripts that Inter lacks come from the system.
const family = (name: string) =>
  Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name;

const font = {
  regular: family("Inter_400Regular"),
  semibold: family("Inter_600SemiBold"),
  bold: family("Inter_700Bold"),
};

const style = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  display: style(font.bold, 36, 44),
  heading: style(font.semibold, 24, 32),
  body: style(font.regular, 16, 22),
  strong: style(font.semibold, 16, 22),
  label: style(font.semibold, 15, 20),
  small: style(font.regular, 14, 20),
  note: style(font.regular, 13, 18),
  caption: style(font.regular, 12, 16),
  tag: style(font.semibold, 12, 16),
  section: {
    ...style(font.semibold, 11, 16),
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  emoji: { fontSize: 26, lineHeight: 34 },
  jumbo: { fontSize: 40, lineHeight: 50 },
} as const;
