import { useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { create } from "zustand";
import { radius, space, themedStyles, width } from "../theme";
import { Text } from "./Text";
import type { Box } from "./box";

interface Tip {
  text: string;
  /** What it explains. */
  anchor: Box;
}

const useTip = create<{ tip: Tip | null }>(() => ({ tip: null }));

/** Shows for as long as it is mounted. It is drawn at the root, where no list clips it. */
export function Tooltip({ text, anchor }: Tip) {
  useEffect(() => {
    useTip.setState({ tip: { text, anchor } });
    return () => useTip.setState({ tip: null });
  }, [text, anchor]);
  return null;
}

export function TooltipLayer() {
  const styles = useStyles();
  const window = useWindowDimensions();
  const tip = useTip((state) => state.tip);
  if (!tip) return null;
  const { x, y, width, height } = tip.anchor;
  // It opens towards the middle of the window, where there is room.
  const place = {
    ...(x < window.width / 2
      ? { left: x, marginRight: space.sm }
      : { right: window.width - x - width, marginLeft: space.sm }),
    ...(y < window.height / 2
      ? { top: y + height }
      : { bottom: window.height - y }),
  };
  return (
    <View role="tooltip" style={[styles.tip, place]}>
      <Text variant="note" style={styles.text}>
        {tip.text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tip: {
    position: "absolute",
    maxWidth: width.popover,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.text,
    pointerEvents: "none",
  },
  text: { color: palette.page },
}));
