import { ScrollView } from "react-native";
import { Line } from "../../components/layout";
import { copyText } from "../../components/overlays";
import { LinkRow } from "../../components/rows";
import { Frame } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { askToConfirm } from "../../dialogs/prompts";
import { openDialog } from "../../dialogs/stack";
import { useMessengerView } from "../../state/account";
import { useRoom } from "../../state/useRoom";
import { space, themedStyles } from "../../theme";
import { EmojiButton, EmojiPicker } from "./EmojiPicker";
import { MessageInfo } from "./MessageInfo";
import type { Point } from "../../dialogs/Dialog";
import type { Chat } from "./chat";
import type { MessageRow } from "@alcove/client";

const TONES = ["", "🏻", "🏼", "🏽", "🏾", "🏿"];

interface Props {
  chat: Chat;
  row: MessageRow;
  anchor?: Point;
}

export function MessageMenu({ chat, row, anchor }: Props) {
  const styles = useStyles();
  const close = useCloseDialog();
  const tone =
    TONES[useMessengerView((view) => view.preferences.skinTone)] ?? "";
  const mayWrite = !useRoom(chat.room).listing?.refusal;
  const choose = (act: () => unknown) => () => {
    close();
    act();
  };
  const isQueued = row.ref.seq === 0;
  const confirmDelete = () =>
    askToConfirm({
      title: "Delete this message?",
      message: isQueued
        ? "It hasn't been sent yet, and now it won't be."
        : "It goes from the server, and everyone sees “Message deleted” in its place.",
      action: "Delete",
      isDanger: true,
      onConfirm: () => chat.actions.deleteMessage(row.ref),
    });

  return (
    <Frame isSheet anchor={anchor}>
      <ScrollView contentContainerStyle={styles.menu}>
        {mayWrite && (
          <>
            <Line style={styles.quick}>
              {["❤️", `👍${tone}`, "😂", "😮", "😢", `🙏${tone}`].map(
                (emoji) => (
                  <EmojiButton
                    key={emoji}
                    emoji={emoji}
                    label={`React with ${emoji}`}
                    isChosen={row.chips.some(
                      (chip) => chip.emoji === emoji && chip.isMine,
                    )}
                    onPress={choose(() => chat.react(row.ref, emoji))}
                  />
                ),
              )}
            </Line>
            <LinkRow
              isPlain
              icon="happy-outline"
              label="React"
              onPress={choose(() =>
                openDialog(<EmojiPicker chat={chat} target={row.ref} />),
              )}
            />
            <LinkRow
              isPlain
              icon="arrow-undo-outline"
              label="Reply"
              onPress={choose(() => chat.reply(row.ref))}
            />
          </>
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
        {row.author === null && (mayWrite || isQueued) && (
          <LinkRow
            isPlain
            isDanger
            icon="trash-outline"
            label="Delete"
            onPress={choose(confirmDelete)}
          />
        )}
      </ScrollView>
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  menu: { padding: space.sm },
  quick: {
    justifyContent: "space-between",
    padding: space.sm,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
}));
