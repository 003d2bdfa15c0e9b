import { Button } from "../components/Button";
import { Line } from "../components/layout";
import { Text } from "../components/Text";
import { useCloseDialog } from "./DialogHost";

const half = { flex: 1 };

/** Stands in for a dialog's actions, so that the text stays in sight. */
export function DiscardQuestion({ onKeep }: { onKeep(): void }) {
  const close = useCloseDialog();
  return (
    <>
      <Text variant="label" role="alert" centred>
        Discard what you typed?
      </Text>
      <Line gap="md">
        <Button kind="outline" label="Keep" onPress={onKeep} style={half} />
        <Button kind="danger" label="Discard" onPress={close} style={half} />
      </Line>
    </>
  );
}
