import { directionOf, isolate } from "@alcove/protocol";
import { memo } from "react";
import { Icon } from "../../components/Icon";
import { Avatar, Badge, Column, Line } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { useMessengerView } from "../../state/account";
import { useCalendar } from "../../state/calendar";
import { radius, size, space, themedStyles } from "../../theme";
import { needsUpdate } from "../../versionWording";
import {
  cannotReach,
  roomTitle,
  shortTime,
  STAND_INS,
  who,
} from "../../wording";
import { openRoom } from "./navigation";
import type { Tone } from "../../components/Text";
import type { RoomListing } from "@alcove/client";

/** Our own words, then someone's text, then the end of our sentence. */
type Preview = [lead: string, text?: string, tail?: string];

function previewOf({
  preview,
  kind,
  refusal,
  isEntering,
  isRestoring,
  isOffline,
  activityAt,
}: RoomListing): Preview {
  if (refusal) return [isEntering ? "Not created yet" : "Read-only"];
  if (!preview) {
    if (isEntering || (isOffline && activityAt === 0))
      return ["Waiting for the server…"];
    return [isRestoring ? "Restoring…" : "No messages yet"];
  }
  const { author, emoji, type } = preview;
  const text = preview.text || STAND_INS[type];
  if (emoji) return [`${who(author)} reacted ${emoji} to “`, text, "”"];
  return type === "deleted" || (kind === "direct" && author !== null)
    ? ["", text]
    : [`${who(author)}: `, text];
}

function PreviewLine({ room, tone }: { room: RoomListing; tone: Tone }) {
  const styles = useStyles();
  const [lead, text = "", tail = ""] = previewOf(room);
  const look = { variant: "small", tone, numberOfLines: 1 } as const;
  if (directionOf(text) !== "rtl")
    return (
      <Text {...look} style={styles.text}>
        {lead + isolate(text) + tail}
      </Text>
    );
  // Within our sentence it would be cut short on the right, where it begins.
  return (
    <Line grows>
      <Text {...look} style={styles.lead}>
        {lead.replace(/ $/, "\u00a0")}
      </Text>
      <Text {...look} style={styles.shrinking}>
        {text}
      </Text>
      <Text {...look} style={styles.lead}>
        {tail}
      </Text>
    </Line>
  );
}

export const RoomRow = memo(function RoomRow({
  room,
  isOpen,
}: {
  room: RoomListing;
  isOpen: boolean;
}) {
  const styles = useStyles();
  useCalendar();
  const mismatch = useMessengerView((view) => view.mismatches[room.server]);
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
            {roomTitle(room)}
          </Text>
          {room.activityAt > 0 && (
            <Text variant="caption" tone={quiet}>
              {shortTime(room.activityAt)}
            </Text>
          )}
        </Line>
        <Line gap="sm">
          <PreviewLine room={room} tone={quiet} />
          {room.callers > 0 && (
            <Line role="img" aria-label={`${room.callers} in voice`} gap="xs">
              <Icon name="headset" size={size.smallIcon} tone="ink" />
              <Text variant="tag" tone="ink">
                {room.callers}
              </Text>
            </Line>
          )}
          {room.unread > 0 && (
            <Badge count={room.unread} isPartial={room.isUnreadPartial} />
          )}
        </Line>
        {room.isOffline && (
          <Line gap="xs">
            <Icon
              name="cloud-offline-outline"
              size={size.smallIcon}
              tone={quiet}
            />
            <Text
              variant="caption"
              tone={quiet}
              numberOfLines={2}
              style={styles.text}
            >
              {mismatch
                ? needsUpdate(room.server, mismatch)
                : cannotReach(room.server)}
            </Text>
          </Line>
        )}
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
  text: { flex: 1 },
  lead: { flexShrink: 0, maxWidth: "75%" },
  shrinking: { flexShrink: 1 },
}));
