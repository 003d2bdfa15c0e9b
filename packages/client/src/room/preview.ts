import { tameLine } from "@alcove/protocol";
import type { Preview, StoredMessage } from "./model";
import type { Names } from "./names";
import type { RoomState } from "./state";

const EXCERPT_CHARACTERS = 140;

export function excerptOf(body: StoredMessage["body"]): string {
  const text = ("text" in body && body.text) || "";
  const line = tameLine(text.slice(0, 4 * EXCERPT_CHARACTERS));
  return Array.from(line).slice(0, EXCERPT_CHARACTERS).join("");
}

const previewOf = (
  { body, expiresAt }: Pick<StoredMessage, "body" | "expiresAt">,
  author: string | null,
): Preview => ({ author, type: body.type, text: excerptOf(body), expiresAt });

/** The newest of: my queued message, a reaction to mine, the last message. */
export async function findPreview(
  room: RoomState,
  names: Names,
): Promise<Preview | null> {
  const { latest, latestReaction } = room.summary.value;
  const queued = room.outbox.value
    .flatMap(({ body, isCancelled }) =>
      isCancelled || "target" in body || "value" in body ? [] : body,
    )
    .at(-1);
  if (queued) return previewOf({ body: queued, expiresAt: null }, null);

  if (latestReaction && latestReaction.seq > (latest?.seq ?? 0)) {
    const target = await room.history.message(latestReaction.target);
    const vote = target?.votes.find(
      ({ rank }) => rank[2] === latestReaction.seq,
    );
    if (target && vote?.on)
      return {
        ...previewOf(target.entry, names[vote.memberId] ?? ""),
        emoji: vote.emoji,
      };
  }
  const message = latest && (await room.history.message(latest))?.entry;
  if (!message) return null;
  const isMine = message.senderId === room.me.id;
  return previewOf(message, isMine ? null : (names[message.senderId] ?? ""));
}
