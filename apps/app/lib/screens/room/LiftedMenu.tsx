import { BlurView } from "expo-blur";
import { useState } from "react";
import {
  Animated,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { notePress } from "../../components/doubleTap";
import { useCloseDialog } from "../../dialogs/DialogHost";
import {
  radius,
  size,
  space,
  springTo,
  themedStyles,
  useIsShort,
  width,
} from "../../theme";
import { LiftedBubble } from "./LiftedBubble";
import {
  MessageActions,
  QUICK_ROW_WIDTH,
  QuickReactions,
  useMayWrite,
  useMenuMessage,
} from "./MessageActions";
import type { Box } from "../../components/box";
import type { Chat } from "./chat";
import type { LayoutChangeEvent } from "react-native";

const BLUR = 40;
const BORDER = 1;
/** With this, the pill just fits a screen of 320 points. */
const PILL_PADDING = 1;
const PILL = {
  width: QUICK_ROW_WIDTH + 2 * (PILL_PADDING + BORDER),
  height: size.touch + 2 * (space.xs + BORDER),
};

interface Props {
  chat: Chat;
  id: string;
  /** Where the bubble is in the timeline. */
  origin: Box | null;
  /** The copy is drawn, so the original can be hidden. */
  onLifted(): void;
}

/**
 * A message's menu on a phone: a copy of the bubble over the dimmed timeline,
 * with reactions above it and actions below. It stays where the bubble was, and
 * moves only as far as they need. The timeline itself never moves.
 */
export function LiftedMenu({ chat, id, origin, onLifted }: Props) {
  const styles = useStyles();
  const close = useCloseDialog();
  const row = useMenuMessage(chat, id);
  const mayWrite = useMayWrite(chat);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isOnItsSide = useIsShort() && window.width > window.height;
  const [openingWidth] = useState(window.width);
  const [arrival] = useState(() => new Animated.Value(0));
  const [travel] = useState(() => new Animated.Value(0));
  const [isPlaced, setIsPlaced] = useState(false);
  if (!row) return null;

  const isMine = row.author === null;
  // Once the phone is turned, the bubble is no longer where it was.
  const box = window.width === openingWidth ? origin : null;
  const top = insets.top + space.sm;
  const wantedTop = box
    ? box.y - (mayWrite ? PILL.height + space.sm : 0)
    : window.height / 3;
  const edge = box
    ? isMine
      ? window.width - box.x - box.width
      : box.x
    : space.md + (isMine ? insets.right : insets.left);
  const overhang = Math.max(0, edge + PILL.width + space.xs - window.width);

  function place({ nativeEvent }: LayoutChangeEvent) {
    if (isPlaced) return;
    travel.setValue(wantedTop - nativeEvent.layout.y);
    springTo(travel, 0);
    springTo(arrival, 1);
    setIsPlaced(true);
    onLifted();
  }

  return (
    // Focus starts here, because a ring on the first emoji would pass for a reaction.
    <View tabIndex={-1} style={styles.fill} onAccessibilityEscape={close}>
      <View
        style={[
          styles.stage,
          { paddingTop: top, paddingBottom: insets.bottom + space.sm },
          isMine
            ? { paddingRight: edge, paddingLeft: insets.left + space.md }
            : { paddingLeft: edge, paddingRight: insets.right + space.md },
        ]}
      >
        <View
          style={[styles.spacer, { height: Math.max(0, wantedTop - top) }]}
        />
        <Animated.View
          onLayout={place}
          style={[
            styles.stack,
            isMine && styles.trailing,
            { opacity: isPlaced ? 1 : 0, transform: [{ translateY: travel }] },
          ]}
        >
          {mayWrite && (
            <Animated.View
              style={{
                opacity: arrival,
                left: isMine ? overhang : -overhang,
              }}
            >
              <QuickReactions
                chat={chat}
                row={row}
                style={[styles.panel, styles.pill]}
              />
            </Animated.View>
          )}
          <LiftedBubble chat={chat} row={row} width={box?.width} />
          <Animated.View
            style={[
              styles.panel,
              isOnItsSide ? styles.strip : styles.list,
              { opacity: arrival },
            ]}
          >
            <MessageActions chat={chat} row={row} />
          </Animated.View>
        </Animated.View>
      </View>
      {/* Last, so that Tab and a screen reader reach the menu first. */}
      <Pressable
        role="button"
        aria-label="Close"
        onPress={(event) => {
          notePress(event);
          close();
        }}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <BlurView intensity={BLUR} tint="dark" style={styles.fill} />
      </Pressable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  backdrop: {
    cursor: "auto",
    // The blur's own tint hardly shows on a dark page.
    backgroundColor: palette.isDark ? palette.scrim : undefined,
  },
  stage: { flex: 1, zIndex: 1, pointerEvents: "box-none" },
  // When room is short the spacer gives way first, and then the bubble.
  spacer: { flexShrink: 1, pointerEvents: "none" },
  stack: {
    width: "100%",
    maxWidth: width.chat,
    maxHeight: "100%",
    alignItems: "flex-start",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  trailing: { alignSelf: "flex-end", alignItems: "flex-end" },
  panel: {
    padding: space.xs,
    borderWidth: BORDER,
    borderRadius: radius.card,
    borderColor: palette.line,
    backgroundColor: palette.page,
    boxShadow: `0 8px 32px -8px ${palette.scrim}`,
  },
  pill: { paddingHorizontal: PILL_PADDING, borderRadius: radius.round },
  list: { minWidth: width.menu },
  strip: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%" },
}));
