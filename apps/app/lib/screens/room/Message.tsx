import { useRef, useState } from "react";
import { Dimensions, Pressable, View } from "react-native";
import { useStore } from "zustand";
import { boxOf } from "../../components/box";
import { IconButton } from "../../components/Button";
import { Line } from "../../components/layout";
import { openDialog } from "../../dialogs/stack";
import { host } from "../../platform/host";
import { useCalendar } from "../../state/calendar";
import { space, themedStyles, width } from "../../theme";
import { Bubble } from "./Bubble";
import { useChat } from "./chat";
import { Chips } from "./Chips";
import { LiftedMenu } from "./LiftedMenu";
import { MessageMenu } from "./MessageMenu";
import { spokenMessage } from "./spokenMessage";
import { Swipe } from "./Swipe";
import { Unsent } from "./Unsent";
import type { Point } from "../../dialogs/Dialog";
import type { MessageRow } from "@alcove/client";
import type { ComponentRef } from "react";
import type { GestureResponderEvent } from "react-native";

const LONG_PRESS_MS = 350;

/** Where the pointer was, or for a key press, the control that had focus. */
function pointOf({ nativeEvent, currentTarget }: GestureResponderEvent): Point {
  if (nativeEvent.pageX) return { x: nativeEvent.pageX, y: nativeEvent.pageY };
  const { x, y } = (
    currentTarget as unknown as Element
  ).getBoundingClientRect();
  return { x, y };
}

export function Message({ row }: { row: MessageRow }) {
  const styles = useStyles();
  const chat = useChat();
  useCalendar();
  const isHighlighted = useStore(
    chat.focus,
    (focus) => focus.highlighted === row.key,
  );
  const [isHovered, setIsHovered] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  // A key, not a flag: the list may give this component another message.
  const [liftedKey, setLiftedKey] = useState<string | null>(null);
  const bubble = useRef<ComponentRef<typeof View>>(null);
  const isMine = row.author === null;
  const isLive = row.type !== "deleted";

  function openMenu(anchor?: Point) {
    if (!isLive) return;
    if (anchor && Dimensions.get("window").width >= width.wide) {
      chat.focus.setState({ highlighted: row.key });
      openDialog(<MessageMenu chat={chat} id={row.key} anchor={anchor} />, () =>
        chat.focus.setState({ highlighted: null }),
      );
    } else
      openDialog(
        <LiftedMenu
          chat={chat}
          id={row.key}
          origin={boxOf(bubble.current)}
          onLifted={() => setLiftedKey(row.key)}
        />,
        () => setLiftedKey(null),
      );
  }
  const onContextMenu = (event: GestureResponderEvent) => {
    event.preventDefault();
    // On a touch screen the long press has opened it already.
    if (host.isDesktop) openMenu(pointOf(event));
  };

  const message = (
    <View
      testID={isHighlighted ? "highlighted" : undefined}
      onPointerEnter={() => setIsHovered(host.isDesktop)}
      onPointerLeave={() => setIsHovered(false)}
      style={[
        styles.row,
        row.startsRun && styles.first,
        isMine && styles.mine,
        isHighlighted && styles.highlighted,
      ]}
    >
      <Line style={[styles.line, isMine && styles.reversed]}>
        <Pressable
          ref={bubble}
          testID="message"
          tabIndex={-1}
          delayLongPress={LONG_PRESS_MS}
          onLongPress={host.isDesktop ? undefined : () => openMenu()}
          style={[styles.bubble, liftedKey === row.key && styles.lifted]}
          {...(host.isBrowser
            ? { onContextMenu }
            : spokenMessage(chat, row, openMenu))}
        >
          <Bubble row={row} onLongPress={() => openMenu()} />
        </Pressable>
        {host.isBrowser && isLive && (
          <Line
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
            style={[
              styles.tools,
              isMine && styles.reversed,
              !isHovered && !hasFocus && styles.unseen,
            ]}
          >
            {isHovered && (
              <IconButton
                icon="arrow-undo-outline"
                tone="secondary"
                label="Reply"
                tabIndex={-1}
                onPress={() => chat.reply(row.ref)}
                style={styles.tool}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              tone="secondary"
              label="Message actions"
              onPress={(event) => openMenu(pointOf(event))}
              style={styles.tool}
            />
          </Line>
        )}
      </Line>
      {row.chips.length > 0 && <Chips row={row} />}
      {row.unsentPart && <Unsent row={row} />}
    </View>
  );

  if (host.isDesktop) return message;
  return (
    <Swipe id={row.key} isEnabled={isLive} onSwipe={() => chat.reply(row.ref)}>
      {message}
    </Swipe>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    alignItems: "flex-start",
    paddingHorizontal: space.md,
    paddingVertical: 2,
  },
  first: { marginTop: space.sm },
  mine: { alignItems: "flex-end" },
  highlighted: { backgroundColor: palette.wash },
  line: { width: "100%" },
  reversed: { flexDirection: "row-reverse" },
  bubble: { maxWidth: "80%", cursor: "auto" },
  lifted: { opacity: 0 },
  tools: { marginHorizontal: space.xs },
  // Still in the tab order, and shown once it has focus.
  unseen: { opacity: 0, pointerEvents: "none" },
  tool: { width: 36, height: 36 },
}));
