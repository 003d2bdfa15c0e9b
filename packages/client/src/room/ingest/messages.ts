import { scheduleExpiry } from "../store/expiry";
import { attachmentIn } from "../store/fileNames";
import { believableTime, isUnread } from "../store/state";
import type { StoredMessage } from "../store/model";
import type { RoomState } from "../store/state";
import type { Envelope } from "@alcove/protocol";

/** Writes a message, or a new version of one, into the history and the counts. */
export async function storeMessage(
  state: RoomState,
  message: StoredMessage,
): Promise<void> {
  const earlier = await state.history.put(message);
  if (earlier?.kind === "message") {
    if (earlier.body.type === "deleted") return;
    if (message.body.type === "deleted")
      state.summary.discardFile(attachmentIn(earlier.body));
  }
  state.summary.noteMessage(
    message,
    Number(isUnread(state, message)) -
      Number(!!earlier && isUnread(state, earlier)),
  );
}

export const takeMessage = (
  state: RoomState,
  seq: number,
  envelope: Envelope,
  body: StoredMessage["body"],
) =>
  storeMessage(state, {
    kind: "message",
    seq,
    id: envelope.id,
    senderId: envelope.senderMemberId,
    salt: envelope.salt,
    sentAt: believableTime(state, envelope.sentAt),
    expiresAt: envelope.expiresAt,
    deadline: scheduleExpiry(state, envelope),
    body,
  });
