import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { Text } from "react-native";
import { size as sizes } from "../theme";
import { useTones } from "./Text";
import type { Tone } from "./Text";

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control that holds it carries the label. */
export function Icon({ name, size = sizes.icon, tone = "text" }: Props) {
  const box = {
    fontFamily: "Ionicons",
    fontSize: size,
    lineHeight: size,
    width: size,
  };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[box, useTones()[tone]]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
