import { directionOf } from "@alcove/protocol";
import { Children } from "react";
import { Text as NativeText } from "react-native";
import { themedStyles, typeScale } from "../theme";
import type { Direction } from "@alcove/protocol";
import type { ReactNode } from "react";
import type { TextProps } from "react-native";

const TONES = [
  "text",
  "secondary",
  "ink",
  "action",
  "danger",
  "onAction",
  "onDanger",
  "onWarning",
] as const;
export type Tone = (typeof TONES)[number];

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
  /** For a passage of its own, which then starts at that direction's margin. */
  direction?: Direction;
}

// Not left to the platform: a browser goes by the first letter even if it is
// in an isolated name, and would turn our own sentence round.
const directionIn = (children: ReactNode) =>
  directionOf(
    Children.toArray(children)
      .filter((child) => typeof child === "string")
      .join(""),
  ) ?? "ltr";

export function Text({
  variant = "body",
  tone = "text",
  centred,
  direction,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        useTones()[tone],
        styles[direction ?? directionIn(props.children)],
        direction === "rtl" && styles.right,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(() => ({
  ...typeScale,
  ltr: { writingDirection: "ltr" },
  // A name stays beside its avatar, whichever way it runs.
  rtl: { writingDirection: "rtl", textAlign: "left" },
  right: { textAlign: "right" },
  centred: { textAlign: "center" },
}));

export const useTones = themedStyles(
  (palette) =>
    Object.fromEntries(
      TONES.map((tone) => [tone, { color: palette[tone] }]),
    ) as Record<Tone, { color: string }>,
);
