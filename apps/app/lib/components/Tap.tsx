import { useState } from "react";
import { Animated, Pressable } from "react-native";
import { useDialogs } from "../dialogs/stack";
import { mayAnimate, springTo } from "../theme";
import { notePress } from "./doubleTap";
import type { ReactNode } from "react";
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  ViewStyle,
} from "react-native";

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

export interface TapProps extends Omit<PressableProps, "style" | "children"> {
  /** Null only where the text inside is all that should be read out. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  /** For rows and cards, which would move too far at the usual scale. */
  isLarge?: boolean;
  children?: ReactNode;
}

/** Everything that can be pressed is this, so that it has a label and answers the touch. */
export function Tap({
  label,
  style,
  isLarge,
  disabled,
  onPress,
  ...props
}: TapProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);
  function press(isDown: boolean) {
    setIsPressed(isDown);
    if (mayAnimate()) springTo(scale, isDown ? (isLarge ? 0.99 : 0.96) : 1);
  }
  function act(event: GestureResponderEvent) {
    const dialogs = useDialogs.getState();
    onPress?.(event);
    // A switch or a choice may be changed back at once, unless it asks a question.
    if (
      props["aria-checked"] === undefined ||
      useDialogs.getState() !== dialogs
    )
      notePress(event);
  }
  const opacity = disabled ? 0.5 : isPressed ? 0.75 : 1;
  return (
    <SpringyPressable
      role="button"
      aria-label={label ?? undefined}
      disabled={disabled}
      onPressIn={() => press(true)}
      onPressOut={() => press(false)}
      onPress={act}
      {...props}
      style={[style, { opacity, transform: [{ scale }] }]}
    />
  );
}
