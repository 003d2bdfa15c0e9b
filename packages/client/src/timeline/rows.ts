import type { ProblemCode } from "../problems";
import type { RoomEvent, StoredMessage } from "../room/model";
import type { Chip } from "./chips";
import type { Attachment, MessageRef } from "@alcove/protocol";

export type Tick =
  "queued" | "failed" | "sent" | "read-by-some" | "read-by-all";

export type Quote = { ref: MessageRef } & (
  | {
      state: "shown";
      /** Null for this identity. */
      author: string | null;
      type: StoredMessage["body"]["type"];
      excerpt: string;
      attachment: Attachment | null;
    }
  | { state: "loading" | "deleted" | "before-invite" | "gone" }
);

export interface MessageRow {
  kind: "message";
  key: string;
  /** Its `seq` is 0 while it is queued. */
  ref: MessageRef;
  authorId: string;
  /** Null for this identity. */
  author: string | null;
  sentAt: number;
  expiresAt: number | null;
  type: StoredMessage["body"]["type"];
  /** As it was written. Screens draw it through `tameText`. */
  text: string;
  attachment: Attachment | null;
  quote: Quote | null;
  chips: Chip[];
  /** On my own messages only. */
  tick: Tick | null;
  failure: ProblemCode | null;
  startsRun: boolean;
}

export interface LineRow {
  kind: "line";
  key: string;
  seq: number;
  /** Null for this identity, here and in `subject`. */
  actor: string | null;
  subject: string | null;
  event: RoomEvent;
}

export type Row =
  | MessageRow
  | LineRow
  | { kind: "day"; key: string; at: number }
  | { kind: "unread"; key: string }
  | { kind: "start"; key: string; cause: "founded" | "invited"; at: number };
