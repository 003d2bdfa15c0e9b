import { useRef, useState } from "react";
import { View } from "react-native";
import { boxOf } from "../../components/box";
import { Line } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { Tooltip } from "../../components/Tooltip";
import { openDialog } from "../../dialogs/stack";
import { host } from "../../platform/host";
import { radius, size, space, themedStyles } from "../../theme";
import { who } from "../../wording";
import { useChat } from "./chat";
import { Reactions } from "./MessageInfo";
import { describeReactors } from "./reactors";
import type { Box } from "../../components/box";
import type { Chip, MessageRow } from "@alcove/client";
import type { ComponentRef } from "react";
import type { GestureResponderEvent } from "react-native";

function ChipButton({ row, chip }: { row: MessageRow; chip: Chip }) {
  const styles = useStyles();
  const chat = useChat();
  const face = useRef<ComponentRef<typeof View>>(null);
  const [hovered, setHovered] = useState<Box | null>(null);
  const { emoji, names, isMine, isPending } = chip;

  function showReactions() {
    setHovered(null);
    openDialog(<Reactions chat={chat} id={row.key} />);
  }
  const mouse = host.isDesktop && {
    onHoverIn: () => setHovered(boxOf(face.current)),
    onHoverOut: () => setHovered(null),
    onContextMenu(event: GestureResponderEvent) {
      // Already handled if it comes from a finger's long press.
      if (event.defaultPrevented) return;
      event.preventDefault();
      showReactions();
    },
  };

  return (
    <Tap
      testID="chip"
      label={`${emoji} ${names.length}: ${names.map(who).join(", ")}${isPending ? ", not sent yet" : ""}`}
      role="checkbox"
      aria-checked={isMine}
      onPress={() => chat.react(row.ref, emoji)}
      onLongPress={showReactions}
      {...mouse}
    >
      <View ref={face} style={styles.target}>
        <Line
          gap="xs"
          style={[
            styles.chip,
            isMine && styles.mine,
            isPending && styles.pending,
          ]}
        >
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
      </View>
      {hovered && <Tooltip text={describeReactors(chip)} anchor={hovered} />}
    </Tap>
  );
}

export function Chips({ row }: { row: MessageRow }) {
  const styles = useStyles();
  return (
    <Line style={[styles.chips, row.author === null && styles.trailing]}>
      {row.chips.map((chip) => (
        // With the message in the key, a recycled row starts with no hover.
        <ChipButton key={`${row.key} ${chip.emoji}`} row={row} chip={chip} />
      ))}
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { maxWidth: "80%", flexWrap: "wrap", columnGap: space.sm },
  trailing: { justifyContent: "flex-end" },
  // The whole target takes up room, so that it overlaps nothing. The chip sits
  // high in it, nearer its own message than the next.
  target: { minHeight: size.touch, paddingTop: space.xs },
  chip: {
    minWidth: size.touch,
    minHeight: size.chip,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  mine: { borderColor: palette.action, backgroundColor: palette.wash },
  pending: { borderStyle: "dashed", backgroundColor: palette.card },
}));
