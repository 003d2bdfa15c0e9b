import { z } from "zod";
import { field, labelled, parse } from "./encoding";
import { greetings } from "./greeting";
import { keySchema } from "./keyTypes";
import { LIMITS } from "./limits";
import { endOfValue } from "./nesting";
import { Refusal, REFUSALS } from "./refusals";
import { callerSchema } from "./signals";
import type { Bytes } from "./encoding";
import type { SigningKey } from "./keyTypes";

const ref = field.count;
const roomId = field.uuid;
const record = field.bytesUpTo(LIMITS.frameBytes);
const signal = field.bytesUpTo(LIMITS.signalBytes + 128);
const token = z.string().max(256).optional();
const entry = z.object({
  seq: field.count,
  record,
  /** For a record that was given back: the `seq` that it first had. */
  was: field.count.optional(),
  /** An epoch from before the reader's roster, sent only for its key. */
  isKeyOnly: z.boolean().optional(),
});
const proof = {
  roomId,
  origin: z.string().max(300),
  key: keySchema<SigningKey>(),
  signature: field.bytes(64),
};
const event = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.object({ type: z.literal(type), ...shape });

const clientEventSchema = z.discriminatedUnion("type", [
  event("ping", { ref }),
  /** `cursor` is the last `seq` that the device has had. */
  event("subscribe", { ref, ...proof, cursor: field.count.optional() }),
  event("unsubscribe", { ref, roomId }),
  event("invite", { ref, ...proof }),
  event("watch", { ref, roomId, on: z.boolean() }),
  event("send", { ref, record, token }),
  /** Gives back what the server has lost. Without a record, only moves its head past `was`. */
  event("restore", {
    ref,
    roomId,
    was: field.count.min(1),
    record: record.optional(),
    /** For an envelope, whose sender may be someone else. */
    senderKey: keySchema<SigningKey>().optional(),
    token,
  }),
  /** Takes a seat, or gives it up. `isResuming` never unseats a newer device. */
  event("voice", {
    ref,
    roomId,
    callId: field.id.nullable(),
    isResuming: z.boolean(),
  }),
  event("signal", { ref, roomId, to: field.id, sealed: signal }),
  event("page", {
    ref,
    roomId,
    stream: z.enum(["control", "content"]),
    /** Records with `after < seq <= through`, from the given end. */
    after: field.count,
    through: field.count,
    from: z.enum(["oldest", "newest"]),
    limit: z.int().min(1).max(LIMITS.pageRecords),
  }),
]);

export const serverEventSchema = z.discriminatedUnion("type", [
  ...greetings,
  event("pong", { ref, time: field.time }),
  event("subscribed", {
    ref,
    head: field.count,
    controlHead: field.count,
    epochHash: field.hash,
    stay: field.id,
    /** Sent if the cursor lies in one, or past the head. */
    gaps: z.array(z.tuple([field.count, field.count])).optional(),
    receipts: z.array(entry),
  }),
  event("restored", { ref, seq: field.count, lostBlobs: z.array(field.id) }),
  event("records", { ref, entries: z.array(entry), more: z.boolean() }),
  event("ack", { ref, seq: field.count }),
  event("refused", {
    ref: ref.nullable(),
    code: z.enum(REFUSALS),
    retryAfterMs: field.count.optional(),
  }),
  event("presence", {
    roomId,
    callers: z.array(callerSchema).max(LIMITS.voiceSeats),
  }),
  event("signal", { roomId, from: field.id, sealed: signal }),
  event("message", { roomId, ...entry.shape }),
  event("wipe", { roomId, ...entry.shape }),
]);

export type ClientEvent = z.infer<typeof clientEventSchema>;
export type ServerEvent = z.infer<typeof serverEventSchema>;
/** What the server says of a room without being asked. */
export type RoomNews = Extract<ServerEvent, { roomId: string }>;
export type LogEntry = z.infer<typeof entry>;
export type EventOf<T extends (ClientEvent | ServerEvent)["type"]> = Extract<
  ClientEvent | ServerEvent,
  { type: T }
>;

/** A frame is one or more events, back to back. Throws a `Refusal`. */
export function splitFrame(frame: Bytes, most = Infinity): Bytes[] {
  const events: Bytes[] = [];
  for (let at = 0; at < frame.length;) {
    if (events.length === most) throw new Refusal("too-large");
    const start = at;
    at = endOfValue(frame, start);
    events.push(frame.subarray(start, at));
  }
  return events;
}

export function readClientFrame(frame: Bytes): ClientEvent[] {
  if (frame.length > LIMITS.frameBytes) throw new Refusal("too-large");
  if (frame.length === 0) throw new Refusal("malformed");
  return splitFrame(frame, LIMITS.frameEvents).map((bytes) =>
    parse(clientEventSchema, bytes),
  );
}

/** The origin stops one server from passing a proof on to another. */
export const socketStatement = (
  purpose: "subscribe" | "invite",
  challenge: Bytes,
  origin: string,
  roomId: string,
) => labelled(purpose, challenge, origin, roomId);
