import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Badge, EmptyState, Waiting } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { host } from "../../platform/host";
import { useMessengerView } from "../../state/account";
import { mayAnimate, radius, space, themedStyles } from "../../theme";
import { useChat } from "./chat";
import { TimelineRow } from "./TimelineRow";
import { useReading } from "./useReading";
import { useStickyEnd } from "./useStickyEnd";
import type { Row } from "@alcove/client";
import type { FlashListRef } from "@shopify/flash-list";

const START_MARGIN = -96;

const renderItem = ({ item }: { item: Row }) => <TimelineRow row={item} />;
const keyOf = (row: Row) => row.key;
const typeOf = (row: Row) => row.kind;

function ReturnButton({ isAtEnd }: { isAtEnd: boolean }) {
  const styles = useStyles();
  const chat = useChat();
  const hasTrail = useStore(chat.focus, (focus) => focus.trail.length > 0);
  const unread = useMessengerView(
    (view) => view.rooms.find(({ id }) => id === chat.room.id)?.unread ?? 0,
  );
  if (isAtEnd) return null;
  const latest = unread > 0 ? `Go to latest, ${unread} unread` : "Go to latest";
  return (
    <View style={styles.return}>
      <IconButton
        icon={hasTrail ? "return-down-back" : "chevron-down"}
        tone="ink"
        label={hasTrail ? "Back to the reply" : latest}
        onPress={() => chat.goBack()}
        style={styles.wash}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <Badge count={unread} />
        </View>
      )}
    </View>
  );
}

export function Timeline() {
  const styles = useStyles();
  const chat = useChat();
  const { conversation } = chat;
  const { rows, hasOlder, hasNewer, isBackfilling, startKey } = useStore(
    conversation.store,
  );
  const list = useRef<FlashListRef<Row>>(null);
  const [startIndex] = useState(() =>
    rows.findIndex((row) => row.key === startKey),
  );
  const end = useStickyEnd(list, startIndex < 0);
  const { isAtEnd, measure } = useReading(list, end.arrived);
  function settle() {
    end.follow();
    measure();
  }

  useEffect(() => {
    chat.reveal = (key) => {
      const view = conversation.store.getState();
      const index = view.rows.findIndex((row) => row.key === key);
      if (key === null ? view.hasNewer : index < 0) return false;
      end.stick(key === null);
      if (key !== null)
        void list.current?.scrollToIndex({
          index,
          animated: mayAnimate(),
          viewPosition: 0.3,
        });
      return true;
    };
  }, [chat, conversation, end]);

  if (rows.length === 0)
    return isBackfilling ? (
      <Waiting label="Loading messages…" />
    ) : (
      <EmptyState
        icon="chatbubble-outline"
        title="No messages"
        detail="What you write here is encrypted on this device."
      />
    );

  return (
    <>
      <FlashList
        ref={list}
        testID="timeline"
        data={rows}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={startIndex >= 0 ? startIndex : undefined}
        initialScrollIndexParams={{
          viewOffset: startIndex >= 0 ? START_MARGIN : 100_000,
        }}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={() => conversation.loadOlder().catch(toastFailure)}
        onStartReachedThreshold={1}
        onEndReached={
          hasNewer
            ? () => conversation.loadNewer().catch(toastFailure)
            : undefined
        }
        onScroll={(event) => {
          end.scrolled(event);
          measure();
        }}
        scrollEventThrottle={16}
        onLayout={settle}
        onContentSizeChange={settle}
        onCommitLayoutEffect={measure}
        ListHeaderComponent={
          <View style={styles.top}>
            {(hasOlder || isBackfilling) && (
              <Waiting label="Loading older messages…" />
            )}
          </View>
        }
        ListFooterComponent={<View style={styles.bottom} />}
        keyboardShouldPersistTaps="handled"
        // A browser would take the list's own scrolling for a drag.
        keyboardDismissMode={host.isBrowser ? "none" : "on-drag"}
      />
      <ReturnButton isAtEnd={isAtEnd && !hasNewer} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // One height with or without the spinner, so that the rows never shift.
  top: { height: space.huge },
  bottom: { height: space.sm },
  return: {
    position: "absolute",
    right: space.lg,
    bottom: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.page,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
  wash: { backgroundColor: palette.wash },
  count: {
    position: "absolute",
    top: -space.md,
    alignSelf: "center",
    pointerEvents: "none",
  },
}));
