import { bodySchemas, isMessage, tryParse } from "@alcove/protocol";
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
  sealedUnder?: string | null,
  rare?: Pick<StoredMessage, "previous" | "loggedAt">,
];

type FlatPage = [
  senders: string[],
  entries: (Row | StoredLine)[],
  reactions: Page["reactions"],
  envelopes?: Page["envelopes"],
];

function toRow(message: StoredMessage, senders: string[]): Row {
  const { seq, id, senderId, salt, sentAt, expiresAt, deadline, body } =
    message;
  const known = senders.indexOf(senderId);
  const sender = known < 0 ? senders.push(senderId) - 1 : known;
  const isBare = body.type === "text" && Object.keys(body).length === 2;
  const form = isBare ? body.text : body;
  const row: Row = [seq, id, sender, salt, sentAt, expiresAt, deadline, form];
  const { sealedUnder = null, previous, loggedAt } = message;
  if (previous || loggedAt !== undefined)
    row.push(sealedUnder, { previous, loggedAt });
  else if (sealedUnder) row.push(sealedUnder);
  return row;
}

function fromForm(form: Row[7]): StoredMessage["body"] {
  if (typeof form === "string") return { type: "text", text: form };
  // This release may be able to read what the one that stored it could not.
  const body =
    form.type === "unreadable" && tryParse(bodySchemas.content, form.bytes);
  return body && isMessage(body) ? body : form;
}

function fromRow(
  [
    seq,
    id,
    sender,
    salt,
    sentAt,
    expiresAt,
    deadline,
    form,
    sealedUnder,
    rare,
  ]: Row,
  senders: string[],
): StoredMessage {
  const message: StoredMessage = {
    kind: "message",
    seq,
    id,
    senderId: senders[sender] ?? "",
    salt,
    sentAt,
    expiresAt,
    deadline,
    body: fromForm(form),
    sealedUnder: sealedUnder ?? undefined,
  };
  return rare ? Object.assign(message, rare) : message;
}

/** Field names and repeated senders would double the time to encode a page. */
function flatten({ entries, reactions, envelopes = [] }: Page): FlatPage {
  const senders: string[] = [];
  const rows = entries.map((entry) =>
    entry.kind === "message" ? toRow(entry, senders) : entry,
  );
  return [senders, rows, reactions, envelopes];
}

const expand = ([
  senders,
  rows,
  reactions,
  envelopes = [],
]: FlatPage): Page => ({
  entries: rows.map((row) =>
    Array.isArray(row) ? fromRow(row, senders) : row,
  ),
  reactions,
  envelopes,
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
