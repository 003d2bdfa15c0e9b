import { fileNameOf } from "@alcove/client";
import { safeFileName } from "@alcove/protocol";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Column, Line } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { openDialog } from "../../dialogs/stack";
import { radius, size, space, themedStyles } from "../../theme";
import { fileSize } from "../../wording";
import { useChat } from "../room/chat";
import { Thumbnail } from "./Picture";
import { FileSheet, PhotoViewer } from "./Viewer";
import type { Tone } from "../../components/Text";
import type { Chat } from "../room/chat";
import type { MessageRow, LocalAttachment } from "@alcove/client";

const PHOTO_WIDTH = 240;

export function FileLabel({
  attachment,
  tone = "text",
}: {
  attachment: LocalAttachment;
  tone?: Tone;
}) {
  const styles = useStyles();
  const { room } = useChat();
  return (
    <Line gap="sm" style={styles.file}>
      {attachment.thumbCipher ? (
        <Thumbnail room={room} attachment={attachment} style={styles.small} />
      ) : (
        <Icon
          name="document-outline"
          size={size.avatar - space.sm}
          tone="ink"
        />
      )}
      <Column style={styles.file}>
        <Text variant="label" tone={tone}>
          {safeFileName(attachment.name)}
        </Text>
        <Text variant="caption" tone={tone === "ink" ? tone : "secondary"}>
          {fileSize(attachment.size)}
        </Text>
      </Column>
    </Line>
  );
}

export function QuotedThumbnail({
  attachment,
}: {
  attachment: LocalAttachment;
}) {
  return (
    <Thumbnail
      room={useChat().room}
      attachment={attachment}
      style={useStyles().small}
    />
  );
}

function Upload({
  row,
  attachment,
}: {
  row: MessageRow;
  attachment: LocalAttachment;
}) {
  const { room } = useChat();
  const name = fileNameOf(attachment);
  const progress = useStore(room.attachments.progress, (all) => all[name]);
  if (progress === undefined) return null;
  return (
    <Line>
      <Text role="status" variant="caption" tone="ink" style={{ flex: 1 }}>
        Uploading… {Math.round(progress * 100)}%
      </Text>
      <IconButton
        icon="close"
        tone="ink"
        label="Cancel upload"
        onPress={() => room.deleteMessage(row.ref).catch(toastFailure)}
      />
    </Line>
  );
}

export function openAttachment(
  chat: Chat,
  { key, type, attachment }: MessageRow,
) {
  const Opened = type === "image" ? PhotoViewer : FileSheet;
  if (attachment)
    openDialog(<Opened chat={chat} id={key} attachment={attachment} />);
}

export function AttachmentBlock({
  row,
  attachment,
  onLongPress,
}: {
  row: MessageRow;
  attachment: LocalAttachment;
  onLongPress(): void;
}) {
  const styles = useStyles();
  const chat = useChat();
  const isPhoto = row.type === "image";
  const aspectRatio = Math.min(
    3,
    Math.max(2 / 3, (attachment.width || 1) / (attachment.height || 1)),
  );
  return (
    <>
      <Tap
        isLarge
        label={isPhoto ? "Open photo" : null}
        onPress={() => openAttachment(chat, row)}
        onLongPress={onLongPress}
        style={isPhoto ? [styles.photo, { aspectRatio }] : styles.target}
      >
        {isPhoto ? (
          <Thumbnail
            room={chat.room}
            attachment={attachment}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <FileLabel
            attachment={attachment}
            tone={row.author === null ? "ink" : "text"}
          />
        )}
      </Tap>
      {row.tick === "queued" && <Upload row={row} attachment={attachment} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  photo: {
    width: PHOTO_WIDTH,
    maxWidth: "100%",
    overflow: "hidden",
    marginTop: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.line,
  },
  target: { minHeight: size.touch, justifyContent: "center" },
  file: { flexShrink: 1 },
  small: { width: size.avatar, height: size.avatar, borderRadius: space.xs },
}));
