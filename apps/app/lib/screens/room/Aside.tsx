import { StyleSheet, View } from "react-native";
import { Line } from "../../components/layout";
import { Text } from "../../components/Text";
import { useCalendar } from "../../state/calendar";
import { space, themedStyles } from "../../theme";
import { dayLabel, describeLine, moment, who } from "../../wording";
import type { Row } from "@alcove/client";

type AsideRow = Exclude<Row, { kind: "fold" }>;

function describe(row: Exclude<AsideRow, { kind: "day" | "unread" }>): string {
  if (row.kind === "line") return describeLine(row);
  if (row.kind === "message")
    return `The server hasn't delivered an earlier message from ${row.author === null ? "you" : who(row.author)}`;
  return row.cause === "founded"
    ? "You created this room. Everything in it is end-to-end encrypted."
    : `Your history begins here, when your invite was made: ${moment(row.at)}.`;
}

/** A row that is not a message, or the gap above one. */
export function Aside({ row }: { row: AsideRow }) {
  const styles = useStyles();
  useCalendar();
  if (row.kind === "day")
    return (
      <Text
        variant="section"
        tone="secondary"
        centred
        role="heading"
        aria-level={2}
        style={styles.day}
      >
        {dayLabel(row.at)}
      </Text>
    );
  if (row.kind === "unread")
    return (
      <Line gap="md" style={styles.day}>
        <View style={styles.rule} />
        <Text variant="section" tone="ink" role="heading" aria-level={2}>
          Unread
        </Text>
        <View style={styles.rule} />
      </Line>
    );
  return (
    <Text variant="caption" tone="secondary" centred style={styles.line}>
      {describe(row)}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  rule: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.ink,
    opacity: 0.5,
  },
  line: {
    overflow: "hidden",
    paddingHorizontal: space.xxl,
    paddingTop: space.sm,
  },
}));
