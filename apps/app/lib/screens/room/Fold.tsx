import { Icon } from "../../components/Icon";
import { Column } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { openDialog } from "../../dialogs/stack";
import { size, space, themedStyles } from "../../theme";
import { describeLine } from "../../wording";
import type { FoldRow } from "@alcove/client";

const people = (amount: number) =>
  amount === 1 ? "1 person" : `${amount.toLocaleString("en")} people`;

function summary({ joined, left }: FoldRow): string {
  if (joined === 0) return `${people(left)} left`;
  return `${people(joined)} joined${left > 0 ? `, ${left.toLocaleString("en")} left` : ""}`;
}

function FoldedLines({ row }: { row: FoldRow }) {
  return (
    <Dialog isSheet title={summary(row)}>
      {/* Focusable, so that a keyboard can scroll it. */}
      <Column gap="md" role="list" tabIndex={0}>
        {row.lines.map((line) => (
          <Text key={line.key} variant="small" role="listitem">
            {describeLine(line)}
          </Text>
        ))}
      </Column>
    </Dialog>
  );
}

/** A run of joins and leaves, as one line that opens. */
export function Fold({ row }: { row: FoldRow }) {
  return (
    <Tap
      label={`${summary(row)}. Show who`}
      onPress={() => openDialog(<FoldedLines row={row} />)}
      style={useStyles().fold}
    >
      <Text variant="tag" tone="secondary" selectable={false}>
        {summary(row)}
      </Text>
      <Icon name="chevron-forward" size={size.smallIcon - 3} tone="secondary" />
    </Tap>
  );
}

const useStyles = themedStyles(() => ({
  fold: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
  },
}));
