import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Badge } from "../../components/layout";
import { useMessengerView } from "../../state/account";
import { radius, space, themedStyles } from "../../theme";
import { useChat } from "./chat";

/** Leads back to the reply that a jump started from, or else to the latest message. */
export function ReturnButton() {
  const styles = useStyles();
  const chat = useChat();
  const isAtEnd = useStore(chat.conversation.store, (view) => view.isAtEnd);
  const reply = useStore(chat.conversation.store, (view) => view.returnTo);
  const unread = useMessengerView(
    (view) => view.rooms.find(({ id }) => id === chat.room.id)?.unread ?? 0,
  );
  if (isAtEnd) return null;
  const latest = unread > 0 ? `Go to latest, ${unread} unread` : "Go to latest";
  return (
    <View style={styles.return}>
      <IconButton
        icon={reply ? "return-down-back" : "chevron-down"}
        tone="ink"
        label={reply ? "Back to the reply" : latest}
        onPress={() => (reply ? chat.show(reply) : chat.goToLatest())}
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

const useStyles = themedStyles((palette) => ({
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
