import { useState } from "react";
import { ScrollView, View } from "react-native";
import { host } from "../../platform/host";
import { radius, size, themedStyles } from "../../theme";
import { Bubble } from "./Bubble";
import { ChatContext } from "./chat";
import type { Chat } from "./chat";
import type { MessageRow } from "@alcove/client";

/** A photo that would have to be smaller than this, under a long caption, scrolls like a text. */
const SMALLEST_SCALE = 0.35;

interface Props {
  chat: Chat;
  row: MessageRow;
  /** That of the bubble in the timeline, so that the lines break alike. */
  width: number | undefined;
}

/** A bubble to look at only. Where it has too little room, a photo shrinks and a text scrolls. */
export function LiftedBubble({ chat, row, width }: Props) {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const [height, setHeight] = useState(0);
  const fit = room / height;
  const shrinks = row.type === "image" && fit < 1 && fit >= SMALLEST_SCALE;
  const transformOrigin = row.author === null ? "top right" : "top left";
  return (
    <ScrollView
      testID="menu-message"
      scrollEnabled={!shrinks}
      // A keyboard has to reach it to scroll it.
      tabIndex={fit < 1 && !shrinks ? 0 : undefined}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      style={[styles.frame, { width }]}
    >
      <View
        aria-hidden
        {...(host.isBrowser && { inert: true })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[
          styles.backing,
          shrinks && { transform: [{ scale: fit }], transformOrigin },
        ]}
      >
        <ChatContext value={chat}>
          <Bubble row={row} onLongPress={() => {}} />
        </ChatContext>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    flexGrow: 0,
    maxWidth: "100%",
    minHeight: size.chip,
    borderRadius: radius.card,
  },
  // Bubbles are translucent, and take their colour from the page.
  backing: {
    borderRadius: radius.card,
    backgroundColor: palette.page,
    pointerEvents: "none",
  },
}));
