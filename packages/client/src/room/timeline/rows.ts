import { deepEqual } from "fast-equals";
import type { ErrorCode } from "../../errors";
import type {
  LocalAttachment,
  LocalRef,
  RelationBody,
  RoomEvent,
  StoredMessage,
} from "../store/model";
import type { Chip } from "./chips";
import type { MessageRef } from "@alcove/protocol";

export type Tick =
  "queued" | "failed" | "sent" | "read-by-some" | "read-by-all";

export type Quote = { ref: LocalRef } & (
  | {
      state: "shown";
      /** Null for this identity. */
      author: string | null;
      type: StoredMessage["body"]["type"];
      excerpt: string;
      attachment: LocalAttachment | null;
    }
  | { state: "loading" | "deleted" | "before-invite" | "gone" }
);

export interface MessageRow {
  kind: "message";
  key: string;
  ref: LocalRef;
  authorId: string;
  /** Null for this identity. */
  author: string | null;
  sentAt: number;
  expiresAt: number | null;
  type: StoredMessage["body"]["type"];
  /** As it was written. Screens draw it through `sanitizeText`. */
  text: string;
  attachment: LocalAttachment | null;
  quote: Quote | null;
  chips: Chip[];
  /** On my own messages only. */
  tick: Tick | null;
  failure: ErrorCode | null;
  /** What has failed, or else what the clock is for. */
  unsentPart: "message" | RelationBody["type"] | null;
  /** The server has been given it; or it waits for a failed message that it refers to. */
  unsentNote: "may-have-landed" | "behind-failure" | null;
  canDelete: boolean;
  startsRun: boolean;
  /** The server has not delivered the message that its sender wrote before it. */
  followsGap: boolean;
}

export interface LineRow {
  kind: "line";
  key: string;
  seq: number;
  actorId: string;
  /** Null for this identity, here and in `subject`. */
  actor: string | null;
  subject: string | null;
  event: RoomEvent;
}

/** A run of joins and leaves. */
export interface FoldRow {
  kind: "fold";
  /** Those of its first line. */
  key: string;
  seq: number;
  lines: LineRow[];
  /** How many people joined, and how many left. */
  joined: number;
  left: number;
}

export type Row =
  | MessageRow
  | LineRow
  | FoldRow
  | { kind: "day"; key: string; at: number }
  | { kind: "unread"; key: string }
  | { kind: "start"; key: string; cause: "founded" | "invited"; at: number };

export const UNREAD_KEY = "unread";

export const isSent = (row: Row): row is MessageRow & { ref: MessageRef } =>
  row.kind === "message" && row.ref.seq !== "queued";

/** What is queued stands after the whole log. */
export const placeOf = ({ seq }: LocalRef) =>
  seq === "queued" ? Infinity : seq;

/** Where a row stands in the log, or null for a header. */
export function seqOf(row: Row): number | null {
  if (row.kind === "message") return placeOf(row.ref);
  return "seq" in row ? row.seq : null;
}

/** Puts the Unread line above the first message from `seq` on, if there is one. */
export function withUnreadLine(rows: Row[], seq: number): Row[] {
  const at = rows.findIndex((row) => isSent(row) && row.ref.seq >= seq);
  const first = rows[at];
  if (first?.kind !== "message") return rows;
  return [
    ...rows.slice(0, at),
    { kind: "unread", key: UNREAD_KEY },
    { ...first, startsRun: true },
    ...rows.slice(at + 1),
  ];
}

/** An unchanged row stays the same object, so the list does not draw it again. */
export function reuseRows(before: Row[], after: Row[]): Row[] {
  const known = new Map(before.map((row) => [row.key, row]));
  const rows = after.map((row) => {
    const earlier = known.get(row.key);
    return earlier && deepEqual(earlier, row) ? earlier : row;
  });
  const isSame =
    rows.length === before.length &&
    rows.every((row, at) => row === before[at]);
  return isSame ? before : rows;
}
