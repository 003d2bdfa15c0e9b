import { Line } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { openDialog } from "../../dialogs/stack";
import { radius, space, themedStyles } from "../../theme";
import { who } from "../../wording";
import { useChat } from "./chat";
import { Reactions } from "./MessageInfo";
import type { MessageRow } from "@alcove/client";

/** Makes a 30-point chip a 44-point target. Browsers ignore `hitSlop`. */
const REACH = 7;

export function Chips({ row }: { row: MessageRow }) {
  const styles = useStyles();
  const chat = useChat();
  return (
    <Line
      gap="xs"
      style={[styles.chips, row.author === null && styles.trailing]}
    >
      {row.chips.map(({ emoji, names, isMine }) => (
        <Tap
          key={emoji}
          testID="chip"
          label={`${emoji} ${names.length}: ${names.map(who).join(", ")}`}
          role="checkbox"
          aria-checked={isMine}
          onPress={() => chat.react(row.ref, emoji)}
          onLongPress={() => openDialog(<Reactions chat={chat} id={row.key} />)}
          style={styles.target}
        >
          <Line gap="xs" style={[styles.chip, isMine && styles.mine]}>
            <Text variant="body" selectable={false}>
              {emoji}
            </Text>
            <Text
              variant="tag"
              tone={isMine ? "ink" : "secondary"}
              selectable={false}
            >
              {names.length}
            </Text>
          </Line>
        </Tap>
      ))}
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { maxWidth: "80%", flexWrap: "wrap", paddingVertical: space.xs },
  trailing: { justifyContent: "flex-end" },
  target: { paddingVertical: REACH, marginVertical: -REACH },
  chip: {
    minHeight: 30,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  mine: { borderColor: palette.action, backgroundColor: palette.wash },
}));
