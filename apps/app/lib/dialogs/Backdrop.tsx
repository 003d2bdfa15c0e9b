import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { notePress } from "../components/doubleTap";
import { space } from "../theme";
import type { GestureResponderEvent } from "react-native";

/** A finger that moves further than this is dragging. */
const TAP_SLOP = space.md;

/** What lies around a dialog. It is no control, so it never takes the focus. */
export function Backdrop({ onTap }: { onTap?: () => void }) {
  const start = useRef({ x: 0, y: 0 });

  function release(event: GestureResponderEvent) {
    // A browser has dropped this touch, as the second of a double tap.
    if (event.defaultPrevented) return;
    // Or a browser would click whatever the dialog had covered.
    event.preventDefault();
    const { pageX, pageY } = event.nativeEvent;
    const { x, y } = start.current;
    if (Math.hypot(pageX - x, pageY - y) >= TAP_SLOP) return;
    notePress(event);
    onTap?.();
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { x: pageX, y: pageY };
      }}
      onResponderRelease={release}
    />
  );
}
