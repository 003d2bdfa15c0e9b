import type {
  Attachment,
  Bytes,
  ContentBody,
  MessageRef,
  OfKind,
  SettingBody,
} from "@alcove/protocol";

/** Names a message that is in the log, or one of mine that is still to be sent. */
export interface LocalRef {
  id: string;
  seq: number | "queued";
}

export const isInLog = (ref: LocalRef): ref is MessageRef =>
  ref.seq !== "queued";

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
}

export type RoomEvent =
  | { type: "joined" | "left" | "invites-ended" }
  | { type: "removed" | "handed-over"; memberId: string }
  | { type: "nickname"; value: string; before: string }
  | Exclude<SettingBody, { type: "nickname" }>;

export interface StoredLine extends MessageRef {
  kind: "line";
  senderId: string;
  sentAt: number;
  event: RoomEvent;
}

export type StoredEntry = StoredMessage | StoredLine;

/** (epoch, after, seq): of two conflicting statements, the higher one holds. */
export type Rank = [number, number, number];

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
}
