import { createContext, useContext } from "react";
import {
  AccessibilityInfo,
  Animated,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import { PALETTES } from "./palettes";
import { spring, width } from "./tokens";
import type { Palette } from "./palettes";

export * from "./palettes";
export * from "./tokens";

const SHORT_WINDOW = 640;
const CRAMPED_WINDOW = 360;

export const PaletteContext = createContext<Palette>(PALETTES.light);
export const usePalette = () => useContext(PaletteContext);

/** Makes a hook for styles that are built once for each palette. */
export function themedStyles<T extends Parameters<typeof StyleSheet.create>[0]>(
  build: (palette: Palette) => T,
) {
  const sheets = new WeakMap<Palette, T>();
  return function useStyles(): T {
    const palette = usePalette();
    const sheet =
      sheets.get(palette) ?? (StyleSheet.create(build(palette)) as T);
    sheets.set(palette, sheet);
    return sheet;
  };
}

export const useIsWide = () => useWindowDimensions().width >= width.wide;
/** A small phone, where ornament gives way to content. */
export const useIsShort = () => useWindowDimensions().height < SHORT_WINDOW;
/** What a keyboard leaves of a small phone's browser, where margins give way too. */
export const useIsCramped = () => useWindowDimensions().height < CRAMPED_WINDOW;

let isMotionReduced = false;
void AccessibilityInfo.isReduceMotionEnabled().then(
  (on) => (isMotionReduced = on),
);
AccessibilityInfo.addEventListener(
  "reduceMotionChanged",
  (on) => (isMotionReduced = on),
);

export const mayAnimate = () => !isMotionReduced;

export function springTo(value: Animated.Value, toValue: number): void {
  if (isMotionReduced) value.setValue(toValue);
  else Animated.spring(value, { toValue, ...spring }).start();
}
