import { isolate } from "@alcove/protocol";
import { router, usePathname } from "expo-router";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Line } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { useMessenger, useMessengerView } from "../../state/account";
import { radius, size, space, themedStyles } from "../../theme";
import { roomTitle } from "../../wording";

/** Shows that a call is going on elsewhere in the app, and leads back to it. */
export function CallBar() {
  const styles = useStyles();
  const { voice } = useMessenger();
  const roomId = useStore(voice.store, (view) => view.roomId);
  const room = useMessengerView((view) =>
    view.rooms.find(({ id }) => id === roomId),
  );
  const path = `/room/${roomId}/voice` as const;
  if (usePathname() === path || !room) return null;
  const label = `In voice: ${isolate(roomTitle(room))}`;
  return (
    <Line style={styles.bar}>
      <Tap
        isLarge
        label={label}
        onPress={() => router.push(path)}
        style={styles.back}
      >
        <Icon name="headset" size={size.smallIcon + 2} tone="onAction" />
        <Text
          variant="label"
          tone="onAction"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </Tap>
      <IconButton
        icon="exit-outline"
        tone="onAction"
        label="Leave voice"
        onPress={() => voice.leave()}
      />
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    marginHorizontal: space.md,
    marginTop: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.action,
  },
  back: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
  },
  label: { flexShrink: 1 },
}));
