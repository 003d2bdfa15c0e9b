import { Text as NativeText } from "react-native";
import { themedStyles, typeScale } from "../theme";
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
}

export function Text({
  variant = "body",
  tone = "text",
  centred,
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
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(() => ({
  ...typeScale,
  centred: { textAlign: "center" },
}));

export const useTones = themedStyles(
  (palette) =>
    Object.fromEntries(
      TONES.map((tone) => [tone, { color: palette[tone] }]),
    ) as Record<Tone, { color: string }>,
);
