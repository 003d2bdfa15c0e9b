import type { ErrorCode } from "../problems";
import type { ShelfKey } from "../store/shelf";
import type {
  Bytes,
  ContentBody,
  MessageRef,
  RefusalCode,
  RoomKind,
  SettingBody,
} from "@alcove/protocol";

export type MessageBody = Extract<
  ContentBody,
  { type: "text" | "file" | "image" }
>;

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

export interface Vote {
  memberId: string;
  emoji: string;
  on: boolean;
  rank: Rank;
}

export interface Page {
  entries: StoredEntry[];
  /** By target. They can arrive before it, and then carry their own deadline. */
  reactions: Record<string, { deadline: number | null; votes: Vote[] }>;
}

export interface OutboxEntry {
  id: string;
  salt: Bytes;
  /** A reference with `seq` 0 names an entry that is still in the outbox. */
  body: ContentBody | SettingBody;
  queuedAt: number;
  wasTransmitted: boolean;
  /** Deleted after it was transmitted: if it landed, a delete must follow. */
  isCancelled: boolean;
  failure: ErrorCode | null;
}

export interface Draft {
  text: string;
  replyTo: MessageRef | null;
}

export interface ReadMarker {
  seq: number;
  at: number;
}

export interface Preview {
  /** Null for this identity. */
  author: string | null;
  type: StoredMessage["body"]["type"];
  text: string;
  /** Set when the news is a reaction to the message, which is then mine. */
  emoji?: string;
  expiresAt: number | null;
}

export type Entrance =
  | { by: "founding"; record: Bytes }
  | { by: "invite"; secret: Bytes; nickname: string }
  | { by: "memory" };

/** All that the room list and a reconnect need, in one small value. */
export interface Summary {
  history: ShelfKey;
  /** Shelves of wiped history that have yet to be destroyed. */
  discarded: string[];
  /** The same for the files of erased messages. */
  discardedFiles: string[];
  entrance: Entrance | null;
  /** Why the room is read-only. */
  refusal: RefusalCode | null;
  title: string | null;
  kind: RoomKind;
  cursor: number;
  controlCursor: number;
  /** Content up to this `seq` has yet to be fetched; 0 once all is here. */
  backfill: number;
  latest: MessageRef | null;
  latestReaction: { target: MessageRef; seq: number } | null;
  preview: Preview | null;
  activityAt: number;
  nextDeadline: number | null;
  unread: number;
  read: MessageRef | null;
  /** The marker that the room should know, and whether the server has it. */
  receipt: { readUpTo: MessageRef; isOwed: boolean } | null;
}
