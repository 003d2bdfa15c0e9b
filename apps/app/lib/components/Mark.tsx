import { View } from "react-native";
import { usePalette } from "../theme";

/** Alcove's mark: an arched niche with a keyhole. */
export function Mark({ height }: { height: number }) {
  const { text: colour } = usePalette();
  const unit = height / 100;
  const dot = { backgroundColor: colour, borderRadius: height };
  return (
    <View
      aria-hidden
      style={{
        height,
        width: 81 * unit,
        alignSelf: "center",
        alignItems: "center",
        paddingTop: 28 * unit,
        borderWidth: 9 * unit,
        borderColor: colour,
        borderRadius: 5 * unit,
        borderTopLeftRadius: 40 * unit,
        borderTopRightRadius: 40 * unit,
      }}
    >
      <View style={[dot, { width: 21 * unit, height: 21 * unit }]} />
      <View
        style={[
          dot,
          { width: 8 * unit, height: 22 * unit, marginTop: -6 * unit },
        ]}
      />
    </View>
  );
}
