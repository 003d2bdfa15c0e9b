import {
  firstCharacters,
  isMessage,
  joinLines,
  linesOf,
  safeFileName,
  sanitizeLine,
} from "@alcove/protocol";
import { findMessage, queuedMessage } from "./relations";
import type { StoredMessage } from "../store/model";
import type { RoomState } from "../store/state";
import type { Preview } from "../store/summary";
import type { LocalMessage } from "./relations";

const EXCERPT_CHARACTERS = 140;

export const textOf = (body: StoredMessage["body"]) =>
  (isMessage(body) && body.text) || "";

export function excerptOf(body: StoredMessage["body"]): string {
  const text =
    textOf(body) ||
    (body.type === "file" ? safeFileName(body.attachment.name) : "");
  const lines = linesOf(firstCharacters(text, 4 * EXCERPT_CHARACTERS))
    .map(sanitizeLine)
    .filter(Boolean);
  return joinLines(firstCharacters(lines.join("\n"), EXCERPT_CHARACTERS));
}

/** Null for this identity. */
export const nameOf = ({ me, ledger }: RoomState, memberId: string) =>
  memberId === me.id ? null : (ledger.names[memberId] ?? "");

/** The newest of: my queued message, a reaction to mine, the last message. */
export async function findPreview(state: RoomState): Promise<Preview | null> {
  const { latest, latestReaction } = state.summary.value;
  const previewOf = (message: LocalMessage, authorId = message.senderId) => ({
    author: nameOf(state, authorId),
    type: message.body.type,
    text: excerptOf(message.body),
    expiresAt: message.expiresAt,
  });

  const entry = state.outbox.value.findLast(
    ({ body, stage }) => isMessage(body) && stage !== "withdrawn",
  );
  const queued = entry && queuedMessage(state, entry);
  if (queued) return previewOf(queued);

  if (latestReaction && latestReaction.seq > (latest?.seq ?? 0)) {
    const target = await findMessage(state, latestReaction.target);
    const reaction = target?.reactions.find(
      ({ rank }) => rank[2] === latestReaction.seq,
    );
    if (target && reaction?.on)
      return { ...previewOf(target, reaction.memberId), emoji: reaction.emoji };
  }
  const message = latest && (await findMessage(state, latest));
  return message ? previewOf(message) : null;
}
