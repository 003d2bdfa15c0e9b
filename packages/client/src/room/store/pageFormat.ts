import { z } from "zod";
import type { Format } from "../../store/storedValue";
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
function flatten({ entries, reactions }: Page): FlatPage {
  const senders: string[] = [];
  const rows = entries.map((entry) =>
    entry.kind === "message" ? toRow(entry, senders) : entry,
  );
  return [senders, rows, reactions];
}

const expand = ([senders, rows, reactions]: FlatPage): Page => ({
  entries: rows.map((row) =>
    Array.isArray(row) ? fromRow(row, senders) : row,
  ),
  reactions,
});

export const pageFormat: Format<Page> = {
  schema: z
    .custom<FlatPage>(Array.isArray)
    .default((): FlatPage => [[], [], {}])
    .transform(expand),
  // Version 1 was the page as it is in memory.
  migrations: [flatten],
  encode: flatten,
};
