import { useEffect } from "react";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Line } from "../../components/layout";
import { copyText } from "../../components/overlays";
import { LinkRow } from "../../components/rows";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { askToConfirm } from "../../dialogs/prompts";
import { openDialog } from "../../dialogs/stack";
import { useMessengerView } from "../../state/account";
import { size, space, themedStyles } from "../../theme";
import { EmojiButton, EmojiPicker } from "./EmojiPicker";
import { MessageInfo } from "./MessageInfo";
import { useMessage } from "./useMessage";
import type { Chat } from "./chat";
import type { MessageRow } from "@alcove/client";
import type { StyleProp, ViewStyle } from "react-native";

const TONES = ["", "🏻", "🏼", "🏽", "🏾", "🏿"];
const quickEmoji = (tone = "") => [
  "❤️",
  `👍${tone}`,
  "😂",
  "😮",
  "😢",
  `🙏${tone}`,
];

/** The quick emoji and the "+". */
export const QUICK_ROW_WIDTH = (quickEmoji().length + 1) * size.touch;

interface Props {
  chat: Chat;
  row: MessageRow;
}

/** The message that a menu acts on. The menu closes if it is deleted or expires. */
export function useMenuMessage(chat: Chat, id: string) {
  const close = useCloseDialog();
  const found = useMessage(chat, id);
  const row = found?.type === "deleted" ? undefined : found;
  useEffect(() => void (row || close()), [row, close]);
  return row;
}

export const useMayWrite = (chat: Chat) =>
  useStore(chat.room.store, (view) => view.can.send);

function useChoose() {
  const close = useCloseDialog();
  return (act: () => unknown) => () => {
    close();
    act();
  };
}

export function QuickReactions({
  chat,
  row,
  style,
}: Props & { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const choose = useChoose();
  const tone = useMessengerView((view) => TONES[view.preferences.skinTone]);
  return (
    <Line style={style}>
      {quickEmoji(tone).map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={`React with ${emoji}`}
          isChosen={row.chips.some(
            (chip) => chip.emoji === emoji && chip.isMine,
          )}
          onPress={choose(() => chat.react(row.ref, emoji))}
        />
      ))}
      <IconButton
        icon="add"
        label="React"
        onPress={choose(() =>
          openDialog(<EmojiPicker chat={chat} target={row.ref} />),
        )}
        style={styles.more}
      />
    </Line>
  );
}

/** The menu's rows, for its frame to lay out. */
export function MessageActions({ chat, row }: Props) {
  const choose = useChoose();
  const mayWrite = useMayWrite(chat);
  const confirmDelete = () =>
    askToConfirm({
      title: "Delete this message?",
      message:
        row.ref.seq === "queued"
          ? "It won't be sent. If the server already has it, it is deleted for everyone once this room is connected."
          : "It goes from the server, and everyone sees “Message deleted” in its place.",
      action: "Delete",
      isDanger: true,
      onConfirm: () => chat.room.deleteMessage(row.ref),
    });

  return (
    <>
      {mayWrite && (
        <LinkRow
          isPlain
          icon="arrow-undo-outline"
          label="Reply"
          onPress={choose(() => chat.reply(row.ref))}
        />
      )}
      {row.text !== "" && (
        <LinkRow
          isPlain
          icon="copy-outline"
          label="Copy"
          onPress={choose(() => copyText(row.text, "Copied"))}
        />
      )}
      <LinkRow
        isPlain
        icon="information-circle-outline"
        label="Info"
        onPress={choose(() =>
          openDialog(<MessageInfo chat={chat} id={row.key} />),
        )}
      />
      {row.canDelete && (
        <LinkRow
          isPlain
          isDanger
          icon="trash-outline"
          label="Delete"
          onPress={choose(confirmDelete)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // A disc the size of the emoji beside it, inside a full target.
  more: {
    borderWidth: space.xs,
    borderColor: palette.page,
    backgroundColor: palette.line,
  },
}));
