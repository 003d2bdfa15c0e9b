import { outranks } from "@alcove/protocol";
import type {
  Attachment,
  Bytes,
  ContentBody,
  MessageRef,
  OfKind,
  Previous,
  SettingBody,
} from "@alcove/protocol";

/** Names a message that is in the log, or one of mine that is still to be sent. */
export interface LocalRef {
  id: string;
  seq: number | "queued";
}

export const isInLog = (ref: LocalRef): ref is MessageRef =>
  ref.seq !== "queued";

/** Enough of a hash to tell it from the others in one room. */
export const shortened = (hash: string) => hash.slice(0, 16);

/** It gets its blob when it has been uploaded. */
export type LocalAttachment = Omit<Attachment, "blobId"> & { blobId?: string };

type Local<B> = {
  [K in keyof B]: K extends "target" | "replyTo"
    ? LocalRef
    : K extends "attachment"
      ? LocalAttachment
      : B[K];
};

/** A body as this device holds it, before or after it is sent. */
export type LocalBody = Local<ContentBody | SettingBody>;
export type MessageBody = OfKind<LocalBody, "message">;
export type RelationBody = OfKind<LocalBody, "relation">;

export interface StoredMessage extends MessageRef {
  kind: "message";
  senderId: string;
  salt: Bytes;
  /** As it was signed. */
  sentAt: number;
  /** By the server's clock. */
  expiresAt: number | null;
  /** By this device's clock, fixed on first arrival. */
  deadline: number | null;
  body:
    | MessageBody
    | { type: "deleted" }
    // The bytes stay, for a later release that knows their type.
    | { type: "unreadable"; bytes: Bytes | null };
  /** The sender's message before it, if the device lacked that when this one came. */
  previous?: Previous;
  /** On my own: the start of the hash of the epoch whose key sealed it. */
  sealedUnder?: string;
  /** Set once a server has lost it: null, then the `seq` at which it came back. */
  loggedAt?: number | null;
}

/** A signed envelope that has no row: a delete, my reaction, or a body of an unknown type. */
export interface KeptEnvelope extends MessageRef {
  /** Null while the server has lost it. */
  loggedAt: number | null;
  deadline: number | null;
  bytes: Bytes;
  isUnknown: boolean;
}

export type RoomEvent = (
  | { type: "joined" | "left" | "invites-ended" }
  // Someone has `arrived` or is `gone` in records that this device never got.
  | { type: "added" | "arrived" | "gone" | "handed-over"; memberId: string }
  | { type: "removed"; memberId: string; isByEndedLink?: true }
  | { type: "returned"; from: number }
  | { type: "nickname"; value: string; before: string; memberId?: string }
  | Exclude<SettingBody, { type: "nickname" }>
) & {
  /** The device knows how things stand, and not who made them so. */
  isSummary?: true;
};

export interface StoredLine extends MessageRef {
  kind: "line";
  senderId: string;
  sentAt: number;
  event: RoomEvent;
  /** The start of the hash of the record that it tells of. */
  of?: string;
}

export type StoredEntry = StoredMessage | StoredLine;

/** Of two conflicting statements, the later one holds. */
export type Rank = [epoch: number, after: number, place: number];

// `after` decides first: a lost hand-over can bring a lower epoch back into force.
const inOrder = ([epoch, after, place]: Rank) => [after, epoch, place];
export const isLater = (rank: Rank, other: Rank) =>
  outranks(inOrder(rank), inOrder(other));

/** A member's last word on one emoji, which may be to take it back. */
export interface Reaction {
  memberId: string;
  emoji: string;
  on: boolean;
  rank: Rank;
}

export interface EntryWithReactions<E = StoredEntry> {
  entry: E;
  reactions: readonly Reaction[];
}

export interface Page {
  entries: StoredEntry[];
  /** By target. They can arrive before it, and then carry their own deadline. */
  reactions: Record<
    string,
    { deadline: number | null; votes: readonly Reaction[] }
  >;
  envelopes: KeptEnvelope[];
}
