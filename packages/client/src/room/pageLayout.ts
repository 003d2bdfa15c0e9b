import type { Layout } from "../store/shelf";
import type { Page, StoredLine, StoredMessage } from "./model";
import type { Bytes } from "@alcove/protocol";

type Row = [
  seq: number,
  id: string,
  senderIndex: number,
  salt: Bytes,
  sentAt: number,
  expiresAt: number | null,
  deadline: number | null,
  bodyOrText: StoredMessage["body"] | string,
];

type FlatPage = [
  senders: string[],
  entries: (Row | StoredLine)[],
  reactions: Page["reactions"],
];

function toRow(message: StoredMessage, senders: string[]): Row {
  const { seq, id, senderId, salt, sentAt, expiresAt, deadline, body } =
    message;
  const known = senders.indexOf(senderId);
  const sender = known < 0 ? senders.push(senderId) - 1 : known;
  const bodyOrText = body.type === "text" && !body.replyTo ? body.text : body;
  return [seq, id, sender, salt, sentAt, expiresAt, deadline, bodyOrText];
}

const fromRow = (
  [seq, id, sender, salt, sentAt, expiresAt, deadline, body]: Row,
  senders: string[],
): StoredMessage => ({
  kind: "message",
  seq,
  id,
  senderId: senders[sender] ?? "",
  salt,
  sentAt,
  expiresAt,
  deadline,
  body: typeof body === "string" ? { type: "text", text: body } : body,
});

/** Field names and repeated senders would double the time to encode a page. */
export const pageLayout: Layout<Page, FlatPage> = {
  flatten({ entries, reactions }) {
    const senders: string[] = [];
    const rows = entries.map((entry) =>
      entry.kind === "message" ? toRow(entry, senders) : entry,
    );
    return [senders, rows, reactions];
  },
  expand: ([senders, rows, reactions]) => ({
    entries: rows.map((row) =>
      Array.isArray(row) ? fromRow(row, senders) : row,
    ),
    reactions,
  }),
};
