// The second tap of a double tap lands on whatever the first one opened, or
// uncovered. Presses are noted here, and each platform drops a touch that repeats one.
import { host } from "../platform/host";
import type { GestureResponderEvent } from "react-native";

interface Touch {
  x: number;
  y: number;
  at: number;
}

/** From lifting the finger to putting it down again. */
const LONGEST_GAP_MS = 350;
/** Less than from one control to the next. */
const FARTHEST = 32;

let lastPress: Touch | null = null;

/** A phone's event has the time of the touch inside, and a browser's outside. */
const touchOf = ({
  nativeEvent: { pageX, pageY, timestamp },
  timeStamp,
}: GestureResponderEvent): Touch => ({
  x: pageX,
  y: pageY,
  at: host.isBrowser ? timeStamp : timestamp,
});

export function notePress(event: GestureResponderEvent): void {
  // A key on a control that is no button comes as the browser's bare event.
  lastPress = event.nativeEvent ? touchOf(event) : null;
}

export const repeatsPress = ({ x, y, at }: Touch): boolean =>
  lastPress !== null &&
  at - lastPress.at < LONGEST_GAP_MS &&
  Math.hypot(x - lastPress.x, y - lastPress.y) < FARTHEST;

/** For the root view of a phone, which takes such a touch before any control can. */
export const takesSecondTap = (event: GestureResponderEvent): boolean =>
  !host.isBrowser && repeatsPress(touchOf(event));
