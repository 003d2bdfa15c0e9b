import { isolate } from "@alcove/protocol";
import { memo } from "react";
import { Icon } from "../../components/Icon";
import { Avatar, Badge, Column, Line } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { radius, size, space, themedStyles } from "../../theme";
import { roomTitle, shortTime, STAND_INS, who } from "../../wording";
import { openRoom } from "./navigation";
import type { RoomListing } from "@alcove/client";

function previewOf({
  preview,
  kind,
  refusal,
  isEntering,
  isRestoring,
}: RoomListing): string {
  if (refusal) return isEntering ? "Not created yet" : "Read-only";
  if (!preview) {
    if (isEntering) return "Waiting for the server…";
    return isRestoring ? "Restoring…" : "No messages yet";
  }
  const { author, emoji, type } = preview;
  const text = isolate(preview.text || STAND_INS[type]);
  if (emoji) return `${who(author)} reacted ${emoji} to “${text}”`;
  return type === "deleted" || (kind === "direct" && author !== null)
    ? text
    : `${who(author)}: ${text}`;
}

export const RoomRow = memo(function RoomRow({
  room,
  isOpen,
}: {
  room: RoomListing;
  isOpen: boolean;
}) {
  const styles = useStyles();
  const [title, preview] = [roomTitle(room), previewOf(room)];
  const quiet = isOpen ? "ink" : "secondary";
  return (
    <Tap
      isLarge
      label={null}
      testID="room-row"
      onPress={() => isOpen || openRoom(room.id)}
      style={[styles.row, isOpen && styles.open]}
    >
      <Avatar name={room.title} />
      <Column grows>
        <Line gap="sm">
          <Text
            variant="strong"
            tone={isOpen ? "ink" : "text"}
            numberOfLines={1}
            style={styles.text}
          >
            {title}
          </Text>
          {room.activityAt > 0 && (
            <Text variant="caption" tone={quiet}>
              {shortTime(room.activityAt)}
            </Text>
          )}
        </Line>
        <Line gap="sm">
          <Text
            variant="small"
            tone={quiet}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </Text>
          {room.callers > 0 && (
            <Line role="img" aria-label={`${room.callers} in voice`} gap="xs">
              <Icon name="headset" size={size.smallIcon} tone="ink" />
              <Text variant="tag" tone="ink">
                {room.callers}
              </Text>
            </Line>
          )}
          {room.unread > 0 && <Badge count={room.unread} />}
        </Line>
      </Column>
    </Tap>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: `0 2px 16px ${palette.glow}`,
  },
  open: { backgroundColor: palette.wash },
  text: { flex: 1, textAlign: "left" },
}));
