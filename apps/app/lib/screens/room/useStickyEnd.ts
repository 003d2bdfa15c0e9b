import { useMemo } from "react";
import { useLifecycle } from "../../state/lifecycle";
import { useChat } from "./chat";
import type { Row } from "@alcove/client";
import type { FlashListRef } from "@shopify/flash-list";
import type { ComponentRef, RefObject } from "react";
import type { NativeScrollEvent, ScrollView } from "react-native";

const SLACK = 24;

/**
 * Keeps the list at its end as rows arrive or the keyboard opens, until the
 * reader scrolls up. FlashList's own option lets go when the list is resized.
 */
export function useStickyEnd(
  list: RefObject<FlashListRef<Row> | null>,
  startsAtEnd: boolean,
) {
  const { conversation } = useChat();
  return useMemo(() => {
    let isStuck = startsAtEnd;
    let last = { offset: 0, height: 0 };
    const hasNewer = () => conversation.store.getState().hasNewer;
    const toEnd = () =>
      (
        list.current?.getNativeScrollRef() as ComponentRef<
          typeof ScrollView
        > | null
      )?.scrollToEnd({ animated: false });
    return {
      follow() {
        // What arrives in the background must wait below, to be read on return.
        if (hasNewer() || !useLifecycle.getState().isActive) isStuck = false;
        if (isStuck) toEnd();
      },
      stick(isOn: boolean) {
        isStuck = isOn;
        if (isOn) toEnd();
      },
      arrived: () => void (isStuck = !hasNewer()),
      scrolled({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const now = { offset: contentOffset.y, height: contentSize.height };
        // Rows that shrink pull the offset up too, by as much as they shrank.
        const movedUp =
          last.offset - now.offset - Math.max(0, last.height - now.height);
        if (now.height - now.offset - layoutMeasurement.height < SLACK)
          isStuck = !hasNewer();
        else if (movedUp > 1) isStuck = false;
        last = now;
      },
    };
  }, [conversation, list, startsAtEnd]);
}
