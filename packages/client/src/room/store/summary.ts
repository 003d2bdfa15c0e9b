import {
  keySchema,
  KNOWN_BODY_TYPES,
  randomKey,
  toHex,
} from "@alcove/protocol";
import { deepEqual } from "fast-equals";
import { z } from "zod";
import { fileNameOf } from "./fileNames";
import type { HistoryKey, SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";
import type { RoomContext } from "../context";
import type { LocalAttachment, StoredMessage } from "./model";
import type {
  Bytes,
  InviteSecret,
  MessageRef,
  Previous,
  Primitives,
  RefusalCode,
  RoomKind,
} from "@alcove/protocol";

export interface Preview {
  /** Null for this identity. */
  author: string | null;
  type: StoredMessage["body"]["type"];
  text: string;
  /** Set when the news is a reaction to the message, which is then mine. */
  emoji?: string;
  expiresAt: number | null;
}

/** How this identity means to get into a room whose server has yet to agree. */
export type PendingJoin =
  | { by: "founding"; record: Bytes }
  | { by: "invite"; secret: InviteSecret; pin?: Bytes; nickname: string }
  | { by: "memory" };

export type Span = [low: number, high: number];

const orNull = <T>(schema: z.ZodType<T>) => schema.nullable().default(null);
const ref = z.custom<MessageRef>();
const count = z.number().default(0);
const names = z.array(z.string()).default([]);

/** What a wipe begins afresh. */
const sinceWipe = z.object({
  history: z.object({ id: z.string(), key: keySchema<HistoryKey>() }),
  /** Content up to this `seq` has yet to be fetched; 0 once all is here. */
  backfill: count,
  latest: orNull(ref),
  latestReaction: orNull(z.object({ target: ref, seq: count })),
  preview: orNull(z.custom<Preview>()),
  nextDeadline: orNull(z.number()),
  unread: count,
  read: orNull(ref),
  /** The marker that the room should know, and whether the server has it. */
  receipt: orNull(z.object({ readUpTo: ref, isOwed: z.boolean() })),
  /** A receipt does not count unless it was sent with a cursor this far on. */
  receiptFloor: count,
  lastSent: orNull(z.custom<Previous>()),
  /** Where the device holds what a server has lost, and whether it has yet to offer that. */
  lost: z.array(z.custom<Span>()).default([]),
  owesLost: z.boolean().default(false),
  /** The history reaches this far, though the cursor has gone back. */
  heldThrough: count,
  /** The types that were known when a body of another was passed over. */
  passedOverBy: orNull(z.string()),
});

const schema = sinceWipe.extend({
  /** Shelves of wiped history that have yet to be destroyed. */
  discarded: names,
  /** The same for the files of erased messages. */
  discardedFiles: names,
  entrance: orNull(z.custom<PendingJoin>()),
  /** Why the room is read-only. */
  refusal: orNull(z.custom<RefusalCode>()),
  /** The backup's last epoch, if the user has chosen to go on without it. */
  forgoneEpoch: orNull(z.string()),
  title: orNull(z.string()),
  kind: z.custom<RoomKind>().default("group"),
  cursor: count,
  controlCursor: count,
  activityAt: count,
});

type Fields = z.infer<typeof schema>;

const NAMES = Object.keys(schema.shape);

// Unlocking reads every room's summary, and one that lacks no field needs no defaults.
const format = {
  schema: z
    .custom<Fields>((value) => NAMES.every((name) => name in Object(value)))
    .or(schema),
};

const newHistory = (crypto: Primitives) => ({
  history: { id: toHex(crypto.random(16)), key: randomKey<HistoryKey>(crypto) },
});

/** Whether history that has yet to be fetched may hold unread messages. */
export const hasUnreadToFetch = ({ backfill, read }: Readonly<Fields>) =>
  backfill > (read?.seq ?? 0);

/** The last place that the history can hold. */
export const reachOf = ({ cursor, heldThrough }: Readonly<Fields>) =>
  Math.max(cursor, heldThrough);

/** The last `seq` that the device has had, of either stream. */
export const lastSeen = ({ cursor, controlCursor }: Readonly<Fields>) =>
  Math.max(cursor, controlCursor);

/** All that the room list and a reconnect need, in one small value. */
export class Summary {
  static async open({ id, ports }: RoomContext, store: SealedStore) {
    const initial = () => newHistory(ports.crypto);
    return new Summary(await store.load(`${id}/summary`, format, initial));
  }

  private constructor(private readonly stored: StoredValue<Fields>) {}

  get value() {
    return this.stored.value;
  }

  get saved() {
    return this.stored.saved;
  }

  /** It holds the history's key, so it is never saved later than the history. */
  saveWithHistory(): void {
    this.stored.edit();
  }

  remove(): void {
    this.stored.remove();
  }

  setPendingJoin(entrance: PendingJoin | null): void {
    this.update({ entrance });
  }

  setRefusal(refusal: RefusalCode | null): void {
    this.update({ refusal });
  }

  forgo(forgoneEpoch: string): void {
    this.update({ forgoneEpoch });
  }

  setTitle(kind: RoomKind, title: string): void {
    this.update({ kind, title });
  }

  setPreview(preview: Preview | null): void {
    this.update({ preview });
  }

  /** A room that is new here follows the log from `head`, and fetches the rest later. */
  startAt(head: number): void {
    if (this.value.cursor === 0) this.update({ cursor: head, backfill: head });
  }

  advanceCursor(seq: number): void {
    if (seq > this.value.cursor) this.stored.edit().cursor = seq;
  }

  /** For a log that the device shares only up to these. */
  rewind(cursor: number, controlCursor: number): void {
    const { backfill, heldThrough, cursor: reached } = this.value;
    this.update({
      cursor: Math.min(cursor, reached),
      controlCursor,
      backfill: Math.min(backfill, cursor),
      receiptFloor: 0,
      heldThrough: Math.max(heldThrough, reached),
    });
  }

  setLost(lost: Span[]): void {
    this.update({ lost, owesLost: lost.length > 0 });
  }

  markLostOffered(): void {
    this.update({ owesLost: false });
  }

  notePassedOver(): void {
    this.update({ passedOverBy: this.value.passedOverBy ?? KNOWN_BODY_TYPES });
  }

  forgetPassedOver(): void {
    this.update({ passedOverBy: null });
  }

  advanceControlCursor(seq: number): void {
    this.stored.edit().controlCursor = seq;
  }

  setBackfill(backfill: number): void {
    this.update({ backfill });
  }

  /** Nothing counts as later than `limit`, not even what was noted before. */
  noteActivity(at: number, limit: number): void {
    const { activityAt } = this.value;
    if (at > activityAt || activityAt > limit)
      this.stored.edit().activityAt = Math.min(at, limit);
  }

  noteDeadline(deadline: number): void {
    if (deadline < (this.value.nextDeadline ?? Infinity))
      this.stored.edit().nextDeadline = deadline;
  }

  /** `unreadChange` is what storing the message did to the number of unread. */
  noteMessage({ id, seq }: MessageRef, unreadChange: number): void {
    const fields = this.stored.edit();
    fields.unread += unreadChange;
    if (seq > (fields.latest?.seq ?? 0)) fields.latest = { id, seq };
  }

  noteOwnMessage(lastSent: Previous): void {
    if (lastSent[1] > (this.value.lastSent?.[1] ?? 0))
      this.stored.edit().lastSent = lastSent;
  }

  noteReactionToMine(target: MessageRef, seq: number): void {
    if (seq > (this.value.latestReaction?.seq ?? 0))
      this.update({ latestReaction: { target, seq } });
  }

  noteErasure(left: Pick<Fields, "unread" | "latest" | "nextDeadline">): void {
    this.update(left);
  }

  setRead(read: MessageRef, unread: number): void {
    this.update({ read, unread });
  }

  setReceipt(readUpTo: MessageRef, isOwed: boolean): void {
    this.update({ receipt: { readUpTo, isOwed } });
  }

  /** The server has this receipt of mine. It keeps the last to arrive, which may be my other device's. */
  noteReceiptSent(readUpTo: MessageRef, cursor: number): void {
    const { receipt, receiptFloor } = this.value;
    if (receipt && receipt.readUpTo.seq > readUpTo.seq)
      this.setReceipt(receipt.readUpTo, true);
    else this.setReceipt(readUpTo, cursor < receiptFloor);
  }

  oweReceiptFrom(seq: number): void {
    const { receipt, receiptFloor } = this.value;
    this.update({ receiptFloor: Math.max(receiptFloor, seq) });
    if (receipt) this.setReceipt(receipt.readUpTo, true);
  }

  /** The file goes once the erasure of its message is saved. */
  discardFile(attachment: LocalAttachment | null): void {
    if (attachment)
      this.stored.edit().discardedFiles.push(fileNameOf(attachment));
  }

  /** For the wipe at `seq`. The old history goes once that is saved. */
  startNewHistory(crypto: Primitives, seq: number): void {
    const { discarded, history, cursor } = this.value;
    this.update({
      ...sinceWipe.parse(newHistory(crypto)),
      discarded: [...discarded, history.id],
    });
    if (cursor > 0) this.advanceCursor(seq);
  }

  forgetDiscarded(): void {
    this.update({ discarded: [], discardedFiles: [] });
  }

  private update(changes: Partial<Fields>): void {
    const isNew = Object.entries(changes).some(
      ([name, value]) => !deepEqual(value, this.value[name as keyof Fields]),
    );
    if (isNew) Object.assign(this.stored.edit(), changes);
  }
}
