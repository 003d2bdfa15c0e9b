import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { useDialogs } from "../../dialogs/stack";
import { account } from "../../state/account";
import { useLifecycle } from "../../state/lifecycle";
import { useChat } from "./chat";
import type { Row } from "@alcove/client";
import type { FlashListRef } from "@shopify/flash-list";
import type { RefObject } from "react";

/** Long enough for a fresh list to have scrolled to where it starts. */
const SETTLE_MS = 160;
/** How much of a row must show for it to count as on screen. */
const GLIMPSE = 32;
const END_SLACK = 80;

/** Watches how far down the reader can see, and reports it while they are looking. */
export function useReading(
  list: RefObject<FlashListRef<Row> | null>,
  onAtEnd: () => void,
) {
  const { conversation, focus } = useChat();
  const [sight, setSight] = useState<{ row?: Row; isAtEnd: boolean }>({
    isAtEnd: true,
  });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isFocused = useIsFocused();
  const isActive = useLifecycle((state) => state.isActive);
  const isCovered = useDialogs((state) => state.stack.length > 0);

  const measure = useCallback(() => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      const view = list.current;
      const rows = view?.props.data;
      if (!view || !rows || !view.getLayout(0)) return;
      const bottom =
        view.getAbsoluteLastScrollOffset() +
        view.getWindowSize().height -
        view.getFirstItemOffset();
      let index = Math.min(
        view.computeVisibleIndices().endIndex,
        rows.length - 1,
      );
      const layout = view.getLayout(index);
      if (layout && layout.y + Math.min(layout.height, GLIMPSE) > bottom + 1)
        index--;
      const row = rows[index];
      const below = view.getChildContainerDimensions().height - bottom;
      const isAtEnd = below < END_SLACK;
      if (below <= 0) onAtEnd();
      setSight((before) =>
        before.row === row && before.isAtEnd === isAtEnd
          ? before
          : { row, isAtEnd },
      );
    }, SETTLE_MS);
  }, [list, onAtEnd]);

  useEffect(() => () => clearTimeout(timer.current), []);

  useEffect(() => {
    if (sight.isAtEnd && sight.row && !conversation.store.getState().hasNewer)
      focus.setState({ trail: [] });
    if (sight.row && isFocused && isActive && !isCovered)
      conversation.seen(sight.row.key).catch(account.ports.report);
  }, [conversation, focus, sight, isFocused, isActive, isCovered]);

  return { isAtEnd: sight.isAtEnd, measure };
}
