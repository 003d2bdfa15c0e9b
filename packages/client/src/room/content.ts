import {
  bodySchemas,
  envelopeId,
  reactionKey,
  tryParse,
} from "@alcove/protocol";
import { firstReadableEpoch } from "./ledger";
import { isUnread } from "./reading";
import { believableTime, discardFileOf, noteActivity } from "./state";
import type { StoredMessage, Vote } from "./model";
import type { RoomState } from "./state";
import type {
  Bytes,
  ContentBody,
  Envelope,
  MessageRef,
} from "@alcove/protocol";

type BodyOf<T> = Extract<ContentBody, { type: T }>;

function deadlineOf(room: RoomState, { sentAt, expiresAt }: Envelope) {
  if (expiresAt === null) return null;
  const left = expiresAt - Math.max(sentAt, room.serverNow());
  const deadline = room.ports.clock.now() + left;
  if (deadline < (room.summary.value.nextDeadline ?? Infinity))
    room.summary.edit().nextDeadline = deadline;
  return deadline;
}

async function store(room: RoomState, message: StoredMessage): Promise<void> {
  const earlier = await room.history.put(message);
  if (earlier?.kind === "message") {
    if (earlier.body.type === "deleted") return;
    if (message.body.type === "deleted") discardFileOf(room, earlier.body);
  }
  const summary = room.summary.edit();
  summary.unread +=
    Number(isUnread(room, message)) -
    Number(!!earlier && isUnread(room, earlier));
  if (message.seq > (summary.latest?.seq ?? 0))
    summary.latest = { id: message.id, seq: message.seq };
  noteActivity(room, message.sentAt);
}

const isReachable = (room: RoomState, target: MessageRef, seq: number) =>
  target.seq < seq &&
  target.seq > (firstReadableEpoch(room.ledger.value)?.seq ?? Infinity);

async function takeReaction(
  room: RoomState,
  seq: number,
  envelope: Envelope,
  { target, on, emoji: spelling }: BodyOf<"reaction">,
): Promise<void> {
  const emoji = reactionKey(spelling);
  if (!emoji || !isReachable(room, target, seq)) return;
  const message = (await room.history.message(target))?.entry;
  if (message?.body.type === "deleted") return;
  const memberId = envelope.senderMemberId;
  const rank: Vote["rank"] = [envelope.epoch, envelope.after ?? 0, seq];
  const deadline = message ? null : deadlineOf(room, envelope);
  await room.history.vote(target, { memberId, emoji, on, rank }, deadline);
  const isNews =
    on &&
    memberId !== room.me.id &&
    message?.senderId === room.me.id &&
    seq > (room.summary.value.latestReaction?.seq ?? 0);
  if (!isNews) return;
  room.summary.edit().latestReaction = { target, seq };
  noteActivity(room, believableTime(room, envelope.sentAt));
}

async function takeDelete(
  room: RoomState,
  seq: number,
  envelope: Envelope,
  { target, salt, sentAt }: BodyOf<"delete">,
): Promise<void> {
  const { senderMemberId: senderId, expiresAt } = envelope;
  // An id is a hash of its sender, so this holds even if we never saw it.
  const isOwn =
    target.id === envelopeId(room.ports.crypto, room.id, senderId, salt);
  if (!isOwn || !isReachable(room, target, seq)) return;
  await room.history.seen.add(target.id);
  await store(room, {
    kind: "message",
    ...target,
    senderId,
    salt,
    sentAt: believableTime(room, sentAt),
    expiresAt,
    deadline: deadlineOf(room, envelope),
    body: { type: "deleted" },
  });
}

/** Applies a verified content envelope; `plain` is null if it would not open. */
export async function takeContent(
  room: RoomState,
  seq: number,
  envelope: Envelope,
  plain: Bytes | null,
): Promise<void> {
  const { id, senderMemberId: senderId, salt, expiresAt } = envelope;
  if (!(await room.history.seen.add(id))) return;
  const body = tryParse(bodySchemas.content, plain);
  if (body?.type === "reaction") return takeReaction(room, seq, envelope, body);
  if (body?.type === "delete") return takeDelete(room, seq, envelope, body);
  await store(room, {
    kind: "message",
    seq,
    id,
    senderId,
    salt,
    sentAt: believableTime(room, envelope.sentAt),
    expiresAt,
    deadline: deadlineOf(room, envelope),
    body: body ?? { type: "unreadable", bytes: plain },
  });
}

/** Erases, for good, whatever is past its deadline on this device's clock. */
export async function sweep(room: RoomState): Promise<void> {
  const now = room.ports.clock.now();
  if ((room.summary.value.nextDeadline ?? Infinity) > now) return;
  const expired = await room.history.expire(now);
  const summary = room.summary.edit();
  summary.unread -= expired.filter((entry) => isUnread(room, entry)).length;
  for (const { body } of expired) discardFileOf(room, body);
  summary.nextDeadline = await room.history.nextDeadline();
  if (!expired.some(({ id }) => id === summary.latest?.id)) return;
  summary.latest = null;
  await room.history.walk("older", 0, Infinity, ({ entry }) => {
    if (entry.kind === "message")
      summary.latest = { id: entry.id, seq: entry.seq };
    return !summary.latest;
  });
}
