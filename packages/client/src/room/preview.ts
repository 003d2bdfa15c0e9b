import {
  firstCharacters,
  joinLines,
  linesOf,
  safeFileName,
  sanitizeLine,
} from "@alcove/protocol";
import { queuedMessages, shownBody } from "./outbox";
import type { Preview, StoredMessage } from "./model";
import type { Names } from "./names";
import type { RoomState } from "./state";

const EXCERPT_CHARACTERS = 140;

export function excerptOf(body: StoredMessage["body"]): string {
  const text =
    ("text" in body && body.text) ||
    (body.type === "file" ? safeFileName(body.attachment.name) : "");
  const lines = linesOf(firstCharacters(text, 4 * EXCERPT_CHARACTERS))
    .map(sanitizeLine)
    .filter(Boolean);
  return joinLines(firstCharacters(lines.join("\n"), EXCERPT_CHARACTERS));
}

/** The newest of: my queued message, a reaction to mine, the last message. */
export async function findPreview(
  room: RoomState,
  names: Names,
): Promise<Preview | null> {
  const { latest, latestReaction } = room.summary.value;
  function previewOf(
    message: StoredMessage,
    authorId = message.senderId,
  ): Preview {
    const body = shownBody(room, message);
    const author = authorId === room.me.id ? null : (names[authorId] ?? "");
    return {
      author,
      type: body.type,
      text: excerptOf(body),
      expiresAt: message.expiresAt,
    };
  }

  const queued = queuedMessages(room).at(-1);
  if (queued) return previewOf(queued.message);

  if (latestReaction && latestReaction.seq > (latest?.seq ?? 0)) {
    const target = await room.history.message(latestReaction.target);
    const vote = target?.votes.find(
      ({ rank }) => rank[2] === latestReaction.seq,
    );
    const preview =
      target && vote?.on && previewOf(target.entry, vote.memberId);
    if (preview && preview.type !== "deleted")
      return { ...preview, emoji: vote.emoji };
  }
  const message = latest && (await room.history.message(latest))?.entry;
  return message ? previewOf(message) : null;
}
