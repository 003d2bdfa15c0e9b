import { createContext, useContext, useLayoutEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { host } from "../../platform/host";
import type { ListDriver } from "./listDriver";
import type { ComponentRef } from "react";
import type { ScrollViewProps } from "react-native";

/** Below any offset, so that a phone always takes the marker for its first visible view. */
const MARKER_TOP = 1_000_000;
const FOLLOW_MARKER = { minIndexForVisible: 0 };

export const DriverContext = createContext<ListDriver | null>(null);

/**
 * The timeline's scroll view. Its height and the rows' place in it are the
 * driver's, so FlashList gets neither its events nor its ref.
 */
export function Scroller({ children }: ScrollViewProps) {
  const driver = useContext(DriverContext);
  if (!driver) throw new Error("This part belongs inside a timeline.");
  const { lead, extent, shift, viewportHeight } = useStore(driver.frame);
  const view = useRef<ComponentRef<typeof ScrollView>>(null);

  // A phone scrolls by as much as the marker moves, in the same frame as the rows.
  // A browser may also have pulled the offset back for a height that was never drawn,
  // as when the keyboard goes and the composer then grows.
  useLayoutEffect(() => {
    const { offset } = driver.frame.getState();
    if (host.isBrowser) view.current?.scrollTo({ y: offset, animated: false });
  }, [driver, shift, viewportHeight]);

  return (
    <ScrollView
      ref={view}
      testID="timeline"
      onScroll={({ nativeEvent }) => driver.scrolled(nativeEvent)}
      onTouchStart={() => driver.touched(true)}
      onTouchEnd={() => driver.touched(false)}
      onTouchCancel={() => driver.touched(false)}
      onFocus={driver.focused}
      scrollEventThrottle={1}
      maintainVisibleContentPosition={FOLLOW_MARKER}
      // The top of the area is empty space, not the first message.
      scrollsToTop={false}
      showsVerticalScrollIndicator={host.isDesktop}
      keyboardShouldPersistTaps="handled"
      // A browser would take the list's own scrolling for a drag.
      keyboardDismissMode={host.isBrowser ? "none" : "on-drag"}
    >
      {!host.isBrowser && (
        <View
          collapsable={false}
          style={[styles.marker, { top: MARKER_TOP + shift }]}
        />
      )}
      <View style={[styles.area, { height: extent }]}>
        <View style={[styles.rows, { top: lead }]}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", height: 0 },
  area: { overflow: "hidden" },
  rows: { position: "absolute", left: 0, right: 0 },
});
