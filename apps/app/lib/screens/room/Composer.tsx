import {
  countCharacters,
  excessOf,
  isBlank,
  TEXT_LIMITS,
} from "@alcove/protocol";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { GrowingInput } from "../../components/Field";
import { Icon } from "../../components/Icon";
import { Column, Line } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { openDialog } from "../../dialogs/stack";
import { host } from "../../platform/host";
import { ports } from "../../state/ports";
import {
  radius,
  size,
  space,
  themedStyles,
  useIsCramped,
  width,
} from "../../theme";
import { describeLength } from "../../wording";
import { FileLabel } from "../files/AttachmentBlock";
import { AttachSheet } from "../files/AttachSheet";
import { QuoteBlock } from "./Bubble";
import { useChat } from "./chat";
import type { StagedFile } from "@alcove/client";
import type { Excess } from "@alcove/protocol";
import type { TextInputProps } from "react-native";

const LIMIT = TEXT_LIMITS.message;
const COUNT_FROM = LIMIT.characters - 200;
const [TWO_LINES, TALLEST] = [66, 120];

/** Shown near the limit, and past it. */
function Counter({ text, excess }: { text: string; excess: Excess | null }) {
  const styles = useStyles();
  const amount = text.length < COUNT_FROM ? 0 : countCharacters(text);
  if (!excess && amount < COUNT_FROM) return null;
  return (
    <Text
      variant="caption"
      tone={excess ? "danger" : "secondary"}
      role="status"
      style={styles.counter}
    >
      {excess
        ? `Too long to send: ${describeLength(excess)}`
        : describeLength({
            unit: "characters",
            amount,
            most: LIMIT.characters,
          })}
    </Text>
  );
}

export function Composer() {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const chat = useChat();
  const { draft } = chat.room;
  const { text, replyTo } = useStore(draft.store);
  const excess = excessOf(text.trim(), LIMIT);
  const [staged, setStaged] = useState<StagedFile | null>(null);
  const maySend = !excess && (staged !== null || !isBlank(text));
  useEffect(
    () => () =>
      void (
        staged && chat.room.attachments.unstage(staged).catch(ports.report)
      ),
    [chat, staged],
  );
  const isSendingFile = useRef(false);

  async function send() {
    if (!maySend || isSendingFile.current) return;
    isSendingFile.current = staged !== null;
    chat.composer.current?.focus();
    try {
      await draft.send(staged);
      setStaged(null);
      await chat.goToLatest();
    } catch (error) {
      toastFailure(error);
    } finally {
      isSendingFile.current = false;
    }
  }

  const onKeyPress: TextInputProps["onKeyPress"] = (event) => {
    const { key, shiftKey } = event.nativeEvent as unknown as KeyboardEvent;
    if (key === "Escape" && replyTo) chat.reply(null);
    if (key !== "Enter" || shiftKey) return;
    event.preventDefault();
    void send();
  };

  return (
    <Column gap="xs" style={[styles.strip, isCramped && styles.lowStrip]}>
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
      <Counter text={text.trim()} excess={excess} />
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
        <GrowingInput
          ref={chat.composer}
          label="Message"
          placeholder="Message"
          maxHeight={isCramped ? TWO_LINES : TALLEST}
          autoFocus={host.isDesktop}
          value={text}
          onChangeText={(typed) => draft.edit(typed)}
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
  lowStrip: { paddingBottom: space.xs },
  target: { paddingLeft: space.xs },
  attach: { marginLeft: -space.sm },
  counter: { textAlign: "right" },
  line: { alignItems: "flex-end" },
  field: {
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
