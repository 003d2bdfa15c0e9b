import { directionOf, reactionKey } from "@alcove/protocol";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "../../components/Icon";
import { Line } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { useCalendar } from "../../state/calendar";
import { radius, size, space, themedStyles } from "../../theme";
import { STAND_INS, timeOfDay, who } from "../../wording";
import { AttachmentBlock, QuotedThumbnail } from "../files/AttachmentBlock";
import { useChat } from "./chat";
import { MessageText } from "./MessageText";
import type { IconName } from "../../components/Icon";
import type { MessageRow, Quote, Tick } from "@alcove/client";

export const TICKS: Record<Tick, { icon: IconName; label: string }> = {
  queued: { icon: "time-outline", label: "Queued" },
  failed: { icon: "alert-circle", label: "Not sent" },
  sent: { icon: "checkmark", label: "Sent" },
  "read-by-some": { icon: "checkmark-done", label: "Read by some" },
  "read-by-all": { icon: "checkmark-done-circle", label: "Read by all" },
};

const MISSING_QUOTES = {
  loading: "Loading the original…",
  deleted: "Message deleted",
  "before-invite": "A message from before your invite",
  gone: "This message has expired or is no longer here",
};

export const quoteText = (quote: Quote) =>
  quote.state === "shown"
    ? quote.excerpt || STAND_INS[quote.type]
    : MISSING_QUOTES[quote.state];

export function QuoteBlock({
  quote,
  isOnWash,
  lead = "",
}: {
  quote: Quote;
  isOnWash?: boolean;
  lead?: string;
}) {
  const styles = useStyles();
  const isShown = quote.state === "shown";
  const excerpt = quoteText(quote);
  return (
    <Line testID="quote" gap="sm" style={styles.quote}>
      {isShown && quote.attachment && (
        <QuotedThumbnail attachment={quote.attachment} />
      )}
      <View style={styles.quoted}>
        {isShown && (
          <Text variant="tag" tone="ink" numberOfLines={1}>
            {lead}
            {lead && quote.author === null ? "yourself" : who(quote.author)}
          </Text>
        )}
        <Text
          variant="note"
          tone={isOnWash ? "ink" : "secondary"}
          numberOfLines={lead ? 1 : 2}
          direction={directionOf(excerpt) ?? "ltr"}
          style={[styles.excerpt, !isShown && styles.absent]}
        >
          {excerpt}
        </Text>
      </View>
    </Line>
  );
}

export function Bubble({
  row,
  onLongPress,
}: {
  row: MessageRow;
  onLongPress(): void;
}) {
  const styles = useStyles();
  const chat = useChat();
  useCalendar();
  const isGroup = useStore(
    chat.room.store,
    ({ info }) => info?.kind !== "direct",
  );
  const { author, quote, tick } = row;
  const isMine = author === null;
  const quiet = isMine ? "ink" : "secondary";
  const isAbsent = row.type === "deleted" || row.type === "unreadable";
  return (
    <View style={[styles.bubble, isMine && styles.mine]}>
      {!isMine && isGroup && row.startsRun && (
        <Text variant="tag" tone="ink" numberOfLines={1} style={styles.author}>
          {author}
        </Text>
      )}
      {quote &&
        (quote.state === "shown" ? (
          <Tap
            isLarge
            label={`Go to the original. ${who(quote.author)}: ${quoteText(quote)}`}
            onPress={() => chat.show(quote.ref, row.ref)}
            onLongPress={onLongPress}
          >
            <QuoteBlock quote={quote} isOnWash={isMine} />
          </Tap>
        ) : (
          <QuoteBlock quote={quote} isOnWash={isMine} />
        ))}
      {row.attachment && (
        <AttachmentBlock
          row={row}
          attachment={row.attachment}
          onLongPress={onLongPress}
        />
      )}
      <View style={styles.content}>
        {isAbsent ? (
          <Text
            variant="small"
            tone={quiet}
            style={[styles.absent, styles.text]}
          >
            {STAND_INS[row.type]}
          </Text>
        ) : (
          row.text !== "" && (
            <MessageText
              text={row.text}
              tone={isMine ? "ink" : "text"}
              isJumbo={!quote && reactionKey(row.text) !== null}
              onLongPress={onLongPress}
              style={styles.text}
            />
          )
        )}
        <Line gap="xs" style={styles.facts}>
          {row.expiresAt !== null && (
            <View role="img" aria-label="Will disappear">
              <Icon
                name="timer-outline"
                size={size.smallIcon - 3}
                tone={quiet}
              />
            </View>
          )}
          <Text variant="caption" tone={quiet} selectable={false}>
            {timeOfDay(row.sentAt)}
          </Text>
          {tick && (
            <View role="img" aria-label={TICKS[tick].label}>
              <Icon
                name={TICKS[tick].icon}
                size={size.smallIcon}
                tone={
                  tick === "failed"
                    ? "danger"
                    : tick === "read-by-all"
                      ? "action"
                      : "ink"
                }
              />
            </View>
          )}
        </Line>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    gap: space.xs,
    overflow: "hidden",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  mine: { backgroundColor: palette.wash },
  author: { alignSelf: "flex-start", maxWidth: "100%" },
  // The time shares the line of a short text, and drops below a long one.
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    columnGap: space.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
  facts: { marginBottom: 1 },
  quoted: { flexShrink: 1 },
  excerpt: { alignSelf: "flex-start", maxWidth: "100%" },
  absent: { fontStyle: "italic" },
  quote: {
    paddingLeft: space.sm,
    paddingVertical: 2,
    borderLeftWidth: 3,
    borderRadius: 2,
    borderColor: palette.action,
  },
}));
