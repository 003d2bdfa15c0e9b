import { hostOf } from "@alcove/protocol";
import { StyleSheet } from "react-native";
import { Card, Column, Line } from "../../components/layout";
import { Text } from "../../components/Text";
import { space, themedStyles } from "../../theme";
import type { ReactNode } from "react";

interface Props {
  words: string[];
  server: string;
  /** Stands beside the server's address. */
  children?: ReactNode;
}

/** The words never appear without the server, which a restore needs too. */
export function PhraseCard({ words, server, children }: Props) {
  const styles = useStyles();
  return (
    <Card isBordered>
      <Line role="list" aria-label="Recovery phrase" style={styles.words}>
        {words.map((word, index) => (
          <Line
            key={index}
            role="listitem"
            accessible
            gap="xs"
            style={styles.word}
          >
            <Text variant="caption" tone="secondary" style={styles.number}>
              {index + 1}
            </Text>
            <Text variant="label" testID="phrase-word">
              {word}
            </Text>
          </Line>
        ))}
      </Line>
      <Line style={styles.server}>
        <Column grows>
          <Text variant="section" tone="secondary">
            Server · write this down too
          </Text>
          <Text variant="strong">{hostOf(server)}</Text>
        </Column>
        {children}
      </Line>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  words: { flexWrap: "wrap", rowGap: space.md },
  word: { width: "33.33%", minWidth: 104, flexGrow: 1, alignItems: "baseline" },
  number: {
    minWidth: space.lg,
    textAlign: "right",
    fontVariant: ["tabular-nums"],
  },
  server: {
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
