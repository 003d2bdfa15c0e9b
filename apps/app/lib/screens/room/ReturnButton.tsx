import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Badge } from "../../components/layout";
import { useRoom } from "../../state/useRoom";
import { radius, space, themedStyles } from "../../theme";
import { useChat } from "./chat";
import type { IconName } from "../../components/Icon";

interface Way {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Leads to the latest message, to unread ones above, or back to a reply. */
export function ReturnButton() {
  const styles = useStyles();
  const chat = useChat();
  const { store, position } = chat.conversation;
  const destination = useStore(store, (view) => view.destination);
  const { listing } = useRoom(chat.room);
  const unread = listing && !listing.isUnreadPartial ? listing.unread : 0;
  if (!destination) return null;
  const count = unread > 0 ? `, ${unread} unread` : "";
  const way: Way =
    destination === "latest"
      ? {
          icon: "chevron-down",
          label: `Go to latest${count}`,
          onPress: () => chat.goToLatest(),
        }
      : destination === "unread"
        ? {
            icon: "chevron-up",
            label: `Go to the first unread${count}`,
            onPress: () => position.goToUnread(),
          }
        : {
            icon: "return-down-back",
            label: "Back to the reply",
            onPress: () => chat.show(destination),
          };
  return (
    <View
      style={[
        styles.return,
        destination === "unread" ? styles.high : styles.low,
      ]}
    >
      <IconButton {...way} tone="ink" style={styles.wash} />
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
    borderRadius: radius.round,
    backgroundColor: palette.page,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
  high: { top: space.xl },
  low: { bottom: space.md },
  wash: { backgroundColor: palette.wash },
  count: {
    position: "absolute",
    top: -space.md,
    alignSelf: "center",
    pointerEvents: "none",
  },
}));
