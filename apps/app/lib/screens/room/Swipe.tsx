import { useRef, useState } from "react";
import { Animated, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { Icon } from "../../components/Icon";
import { space, springTo, themedStyles } from "../../theme";
import type { ReactNode } from "react";

const TRIGGER = 56;
const FURTHEST = 80;

interface Props {
  id: string;
  isEnabled: boolean;
  onSwipe(): void;
  children: ReactNode;
}

/** Pulling a message to the right replies to it. */
export function Swipe({ id, isEnabled, onSwipe, children }: Props) {
  const styles = useStyles();
  const [pull] = useState(() => new Animated.Value(0));
  // The list may give this row another message before the finger lifts.
  const begun = useRef(onSwipe);
  const gesture = usePanGesture({
    testID: `swipe-${id}`,
    enabled: isEnabled,
    disableReanimated: true,
    activeOffsetX: space.lg,
    failOffsetY: [-space.md, space.md],
    onBegin: () => void (begun.current = onSwipe),
    onUpdate: ({ translationX }) =>
      pull.setValue(Math.max(0, Math.min(translationX, FURTHEST))),
    onDeactivate({ translationX, canceled }) {
      springTo(pull, 0);
      if (!canceled && translationX >= TRIGGER) begun.current();
    },
  });
  const opacity = pull.interpolate({
    inputRange: [0, TRIGGER],
    outputRange: [0, 1],
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.track}>
        <Animated.View style={[styles.hint, { opacity }]}>
          <Icon name="arrow-undo" tone="ink" />
        </Animated.View>
        <Animated.View style={{ transform: [{ translateX: pull }] }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(() => ({
  track: { justifyContent: "center", overflow: "hidden" },
  hint: { position: "absolute", left: space.lg },
}));
