import { countCharacters, isBlank, LIMITS } from "@alcove/protocol";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Input } from "../../components/Field";
import { Icon } from "../../components/Icon";
import { Column, Line } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { openDialog } from "../../dialogs/stack";
import { host } from "../../platform/host";
import { account } from "../../state/account";
import { useLifecycle } from "../../state/lifecycle";
import { radius, size, space, themedStyles, width } from "../../theme";
import { FileLabel } from "../files/AttachmentBlock";
import { AttachSheet } from "../files/AttachSheet";
import { QuoteBlock } from "./Bubble";
import { useChat } from "./chat";
import type { StagedFile } from "@alcove/client";
import type { TextInputProps } from "react-native";

const DRAFT_DELAY_MS = 250;
const COUNT_FROM = LIMITS.messageCharacters - 200;

/** The composer's text, saved as a draft soon after each change and on leaving. */
function useDraft() {
  const { actions, conversation } = useChat();
  const [text, setText] = useState(conversation.store.getState().savedText);
  const latest = useRef(text);
  const isActive = useLifecycle((state) => state.isActive);

  useEffect(() => {
    latest.current = text;
    const timer = setTimeout(
      () => actions.saveDraft(text).catch(toastFailure),
      DRAFT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [actions, text]);
  useEffect(
    () => () =>
      void actions.saveDraft(latest.current).catch(account.ports.report),
    [actions, isActive],
  );

  return [text, setText] as const;
}

export function Composer() {
  const styles = useStyles();
  const chat = useChat();
  const replyTo = useStore(chat.conversation.store, (view) => view.replyTo);
  const [text, setText] = useDraft();
  const length = text.length < COUNT_FROM ? 0 : countCharacters(text.trim());
  const isTooLong = length > LIMITS.messageCharacters;
  const [staged, setStaged] = useState<StagedFile | null>(null);
  const maySend = !isTooLong && (staged !== null || !isBlank(text));
  useEffect(
    () => () =>
      void (
        staged &&
        chat.room.attachments.unstage(staged).catch(account.ports.report)
      ),
    [chat, staged],
  );
  const isSendingFile = useRef(false);

  async function send() {
    if (!maySend || isSendingFile.current) return;
    isSendingFile.current = staged !== null;
    setText("");
    chat.composer.current?.focus();
    try {
      await (staged
        ? chat.actions.sendFile(staged, text, replyTo?.ref)
        : chat.actions.sendText(text, replyTo?.ref));
      setStaged(null);
      await chat.goToLatest();
    } catch (error) {
      setText((typedSince) => text + typedSince);
      toastFailure(error);
    } finally {
      isSendingFile.current = false;
    }
  }

  const onKeyPress: TextInputProps["onKeyPress"] = (event) => {
    const { key, shiftKey, isComposing } =
      event.nativeEvent as unknown as KeyboardEvent;
    if (key === "Escape" && replyTo) chat.reply(null);
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  };

  return (
    <Column gap="xs" style={styles.strip}>
      {replyTo && (
        <Line style={styles.target}>
          <Column grows>
            <QuoteBlock quote={replyTo} lead="Replying to " />
          </Column>
          <IconButton
            icon="close"
            tone="secondary"
            label="Cancel reply"
            onPress={() => chat.reply(null)}
          />
        </Line>
      )}
      {staged && (
        <Line style={styles.target}>
          <Column grows>
            <FileLabel attachment={staged.attachment} />
          </Column>
          <IconButton
            icon="close"
            tone="secondary"
            label="Remove attachment"
            onPress={() => setStaged(null)}
          />
        </Line>
      )}
      {length >= COUNT_FROM && (
        <Text
          variant="caption"
          tone={isTooLong ? "danger" : "secondary"}
          role="status"
          style={styles.counter}
        >
          {isTooLong && "Too long to send: "}
          {length.toLocaleString("en")} of{" "}
          {LIMITS.messageCharacters.toLocaleString("en")} characters
        </Text>
      )}
      <Line style={styles.line}>
        <IconButton
          icon="attach"
          tone="secondary"
          label="Attach"
          onPress={() =>
            openDialog(<AttachSheet room={chat.room} onStaged={setStaged} />)
          }
          style={styles.attach}
        />
        <Input
          ref={chat.composer}
          label="Message"
          placeholder="Message"
          multiline
          numberOfLines={host.isBrowser ? 1 : undefined}
          autoFocus={host.isDesktop}
          value={text}
          onChangeText={setText}
          onKeyPress={host.isDesktop ? onKeyPress : undefined}
          style={styles.field}
        />
        <Tap
          label="Send"
          disabled={!maySend}
          onPress={send}
          style={styles.send}
        >
          <View style={styles.circle}>
            <Icon name="arrow-up" size={size.smallIcon + 2} tone="onAction" />
          </View>
        </Tap>
      </Line>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    width: "100%",
    maxWidth: width.chat,
    alignSelf: "center",
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  target: { paddingLeft: space.xs },
  attach: { marginLeft: -space.sm },
  counter: { textAlign: "right" },
  line: { alignItems: "flex-end" },
  field: {
    flex: 1,
    minWidth: 0,
    maxHeight: 120,
    paddingRight: size.touch,
    borderRadius: radius.card,
    borderColor: palette.line,
  },
  send: {
    position: "absolute",
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
  circle: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: palette.action,
  },
}));
