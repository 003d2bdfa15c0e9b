import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { ErrorText, Line } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { Text } from "../../components/Text";
import { useMessengerView } from "../../state/account";
import { notSentText } from "../../wording";
import { useChat } from "./chat";
import type { MessageRow } from "@alcove/client";

const LEADS = {
  message: "Not sent.",
  reaction: "Reaction not sent.",
  delete: "Not deleted.",
};

/** Below a message: why it, or my change to it, has not gone, and the ways on. */
export function Unsent({
  row: { key, failure, unsentPart, unsentNote },
}: {
  row: MessageRow;
}) {
  const { room } = useChat();
  const canSend = useStore(room.store, (view) => view.can.send);
  const isOffline = useMessengerView(
    ({ reach }) => reach[room.server] === "offline",
  );
  const discard = () => room.discard(key).catch(toastFailure);
  if (!unsentPart) return null;
  if (!failure && unsentNote === "behind-failure")
    return (
      <Text variant="caption" tone="secondary">
        Waits for the message that it replies to.
      </Text>
    );
  if (!failure)
    return (
      unsentPart === "delete" &&
      !unsentNote &&
      isOffline && <Button kind="quiet" label="Undo delete" onPress={discard} />
    );
  return (
    <Line style={{ maxWidth: "90%" }}>
      <ErrorText>{`${unsentNote === "may-have-landed" ? "May not have been sent." : LEADS[unsentPart]} ${notSentText(failure)}`}</ErrorText>
      {unsentPart !== "message" && (
        <Button kind="quiet" label="Dismiss" onPress={discard} />
      )}
      {canSend && (
        <Button
          kind="quiet"
          label="Retry"
          onPress={() => room.retry(key).catch(toastFailure)}
        />
      )}
    </Line>
  );
}
