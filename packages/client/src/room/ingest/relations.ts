// A relation changes an earlier message: a reaction, or a delete. `apply` says
// how, for all of them. What the log holds goes through it once, into the
// history. What my outbox holds goes through it whenever a message is shown, so
// that taking it out of the outbox undoes it.
import {
  envelopeId,
  isMessage,
  isRelation,
  LIMITS,
  placeIn,
  reactionKey,
} from "@alcove/protocol";
import { scheduleExpiry } from "../store/expiry";
import { isInLog, isLater } from "../store/model";
import { isRelatedTo } from "../store/outbox";
import { noteActivity } from "../store/state";
import { keepEnvelope, storeMessage } from "./messages";
import type {
  LocalRef,
  Rank,
  Reaction,
  RelationBody,
  StoredMessage,
} from "../store/model";
import type { OutboxEntry } from "../store/outbox";
import type { RoomState } from "../store/state";
import type { Arrival } from "./messages";
import type { ContentBody, MessageRef, OfKind } from "@alcove/protocol";

/** What relations can change. A target that has yet to arrive has no body. */
interface Content<Body> {
  body: Body | StoredMessage["body"];
  reactions: readonly Reaction[];
}

/** A member can give back several at one rank, and devices meet them in any order. */
function follows(a: Reaction, b: Reaction): boolean {
  if (isLater(a.rank, b.rank)) return true;
  if (isLater(b.rank, a.rank)) return false;
  return a.on === b.on ? a.memberId + a.emoji > b.memberId + b.emoji : b.on;
}

function apply<Body extends StoredMessage["body"] | undefined>(
  content: Content<Body>,
  relation: RelationBody,
  memberId: string,
  rank: Rank,
): Content<Body> {
  if (content.body?.type === "deleted") return content;
  switch (relation.type) {
    case "delete":
      return { body: { type: "deleted" }, reactions: [] };
    case "reaction": {
      const emoji = reactionKey(relation.emoji);
      const earlier = content.reactions.find(
        (it) => it.memberId === memberId && it.emoji === emoji,
      );
      if (!emoji) return content;
      const reaction = { memberId, emoji, on: relation.on, rank };
      if (earlier && !follows(reaction, earlier)) return content;
      const others = content.reactions.filter((it) => it !== earlier);
      return { ...content, reactions: [...others, reaction] };
    }
  }
}

/** A message that was lost and sent anew has had two places, and a delete may name either. */
async function targetOf(
  { history }: RoomState,
  { type, target }: OfKind<ContentBody, "relation">,
): Promise<MessageRef> {
  if (type !== "delete" || (await history.find(target)).entry) return target;
  const { id, seq } = (await history.findById(target.id)) ?? target;
  return { id, seq };
}

/** Whether this very reaction holds already. The host can play it again at any place. */
export async function isCounted(
  { history }: RoomState,
  { record: { fields } }: Arrival,
  relation: OfKind<ContentBody, "relation">,
): Promise<boolean> {
  if (relation.type !== "reaction") return false;
  const { reactions } = await history.find(relation.target);
  return reactions.some(
    ({ memberId, emoji, rank: [epoch, after] }) =>
      memberId === fields.senderMemberId &&
      emoji === reactionKey(relation.emoji) &&
      epoch === fields.epoch &&
      after === (fields.after ?? 0),
  );
}

/** Applies a verified relation from the log, which may come before its target. */
export async function takeRelation(
  state: RoomState,
  arrival: Arrival,
  relation: OfKind<ContentBody, "relation">,
): Promise<void> {
  const { history, ledger, summary, me, ports } = state;
  const envelope = arrival.record.fields;
  const { senderMemberId: senderId, epoch, after } = envelope;
  const place = placeIn(arrival);
  if (relation.target.seq >= arrival.seq) return;
  const target = await targetOf(state, relation);
  const { entry: message, reactions } = await history.find(target);
  // Whoever gives an epoch back can move the start past messages that are here.
  if (!message && target.seq <= ledger.start) return;
  const before = { body: message?.body, reactions };
  const now = apply(before, relation, senderId, [epoch, after ?? 0, place]);
  if (now === before) return;

  if (relation.type === "reaction") {
    const deadline = message ? null : scheduleExpiry(state, envelope);
    await history.setReactions(target, now.reactions, deadline);
    if (senderId === me.id) return keepEnvelope(state, arrival);
    if (!relation.on || message?.senderId !== me.id) return;
    summary.noteReactionToMine(target, place);
    return noteActivity(state, envelope.sentAt);
  }
  // An id is a hash of its sender, so this holds even if we never saw it.
  const { salt, sentAt } = relation;
  const id = envelopeId(ports.crypto, state.id, senderId, salt);
  if (id !== target.id || !now.body) return;
  await history.seen.add(id);
  // Whoever holds it can keep a restored server from bringing the message back.
  if (envelope.replaces === id) await keepEnvelope(state, arrival);
  await storeMessage(state, {
    kind: "message",
    ...target,
    senderId,
    salt,
    sentAt,
    expiresAt: envelope.expiresAt,
    deadline: scheduleExpiry(state, envelope),
    body: now.body,
  });
}

/** A delete under a key that this device lacks still names its target. */
export async function takeSealedDelete(state: RoomState, arrival: Arrival) {
  const { replaces, senderMemberId } = arrival.record.fields;
  if (!replaces) return;
  const message = await state.history.findById(replaces);
  if (message?.senderId !== senderMemberId || message.body.type === "deleted")
    return;
  const { previous: _previous, loggedAt: _loggedAt, ...kept } = message;
  await keepEnvelope(state, arrival);
  await storeMessage(state, { ...kept, body: { type: "deleted" } });
}

/** A message as it is shown: from the log or the outbox, with my queued relations. */
export interface LocalMessage
  extends LocalRef, Omit<StoredMessage, keyof LocalRef | "kind" | "salt"> {
  reactions: readonly Reaction[];
  /** What the outbox holds of it: the message itself, and my relations to it. */
  unsent: OutboxEntry[];
}

/** Mine outrank all that the log holds, and each other in the outbox's order. */
const QUEUED = Infinity;

export const isQueuedReaction = ({ rank }: Reaction) => rank[0] === QUEUED;

export function withUnsent(
  { outbox, me }: RoomState,
  message: Omit<LocalMessage, "reactions" | "unsent">,
  reactions: readonly Reaction[],
): LocalMessage {
  const { id, seq, senderId, sentAt, expiresAt, deadline, body } = message;
  // Spelt out, since a spread would make every row a third slower to build.
  const shown: LocalMessage = {
    id,
    seq,
    senderId,
    sentAt,
    expiresAt,
    deadline,
    body,
    reactions,
    unsent: [],
  };
  for (const entry of outbox.value) {
    if (entry.id !== id && !isRelatedTo(id, entry)) continue;
    const rank: Rank = [QUEUED, QUEUED, shown.unsent.push(entry)];
    if (isRelation(entry.body) && !entry.failure)
      Object.assign(shown, apply(shown, entry.body, me.id, rank));
  }
  return shown;
}

/** Undefined unless the entry is a message that is still to be sent. */
export function queuedMessage(
  state: RoomState,
  { id, body, queuedAt, stage }: OutboxEntry,
): LocalMessage | undefined {
  if (stage === "withdrawn" || !isMessage(body)) return;
  const times = { sentAt: queuedAt, expiresAt: null, deadline: null };
  const senderId = state.me.id;
  return withUnsent(state, { id, seq: "queued", senderId, body, ...times }, []);
}

export async function findMessage(
  state: RoomState,
  ref: LocalRef,
): Promise<LocalMessage | undefined> {
  if (isInLog(ref)) {
    const { entry, reactions } = await state.history.find(ref);
    return entry && withUnsent(state, entry, reactions);
  }
  const entry = state.outbox.find(ref.id);
  return entry && queuedMessage(state, entry);
}

/** The reactions that count, oldest first. */
export function standingReactions({ reactions }: LocalMessage): Reaction[] {
  const counts = new Map<string, number>();
  return reactions
    .filter(({ on }) => on)
    .sort((a, b) => (follows(a, b) ? 1 : -1))
    .filter(({ memberId }) => {
      const count = (counts.get(memberId) ?? 0) + 1;
      counts.set(memberId, count);
      return count <= LIMITS.reactionsPerPerson;
    });
}
