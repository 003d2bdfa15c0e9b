import { startOfDay } from "date-fns/startOfDay";
import { attachmentIn } from "../files/naming";
import { firstReadableEpoch } from "../room/ledger";
import { queuedDelete, queuedMessages, shownBody } from "../room/outbox";
import { isPastExpiry } from "../room/state";
import { chipsFor } from "./chips";
import { foldRuns } from "./folds";
import { resolveQuote } from "./quotes";
import { audienceOf } from "./readers";
import type { ErrorCode } from "../problems";
import type { Held } from "../room/history";
import type { StoredLine, StoredMessage } from "../room/model";
import type { Names } from "../room/names";
import type { RoomState } from "../room/state";
import type { Reader } from "./readers";
import type { MessageRow, Row, Tick } from "./rows";

const RUN_GAP_MS = 5 * 60_000;

export interface Stretch {
  held: Held[];
  reachesStart: boolean;
  reachesEnd: boolean;
}

function tickFor(readers: Reader[]): Tick {
  const read = readers.filter((reader) => reader.readBy !== null).length;
  if (read === 0) return "sent";
  return read === readers.length ? "read-by-all" : "read-by-some";
}

function startRow(state: RoomState): Row[] {
  const key = "start";

  const first = firstReadableEpoch(state.ledger.value);
  if (!first || first.isWipe) return [];
  const joinedAt = state.ledger.value.people[state.me.id]?.stays[0]?.from;
  const cause =
    first.number === 1 && joinedAt === first.seq ? "founded" : "invited";
  return [{ kind: "start", key, cause, at: first.madeAt }];
}

/** Turns a stretch of history into the rows that a screen draws. */
export async function buildRows(
  state: RoomState,
  names: Names,
  { held, reachesStart, reachesEnd }: Stretch,
): Promise<Row[]> {
  const nameOf = (id: string) =>
    id === state.me.id ? null : (names[id] ?? "");
  const readersOf = state.sharesReceipts() ? audienceOf(state) : () => [];
  const rows: Row[] = reachesStart ? startRow(state) : [];
  let day = -Infinity;

  function openDay(sentAt: number): void {
    // Rows are in `seq` order, so a sender's odd clock must not repeat a day.
    if (sentAt < day + 22 * 3_600_000) return;
    const at = startOfDay(sentAt).getTime();
    if (at <= day) return;
    day = at;
    // Above the first row that is loaded, the day may have begun earlier.
    if (reachesStart || rows.length > 0)
      rows.push({ kind: "day", key: `day/${at}`, at });
  }

  function addLine({ id, seq, senderId, sentAt, event }: StoredLine): void {
    openDay(sentAt);
    const subject = "memberId" in event ? nameOf(event.memberId) : null;
    rows.push({
      kind: "line",
      key: id,
      seq,
      actorId: senderId,
      actor: nameOf(senderId),
      subject,
      event,
    });
  }

  async function addMessage(
    { entry, votes }: Held<StoredMessage>,
    queuedFailure: ErrorCode | null = null,
  ): Promise<void> {
    const { id, seq, senderId, sentAt, expiresAt } = entry;
    const isMine = senderId === state.me.id;
    const deletion = isMine ? queuedDelete(state, id) : undefined;
    const body = shownBody(state, entry);
    const isDeleted = body.type === "deleted";
    openDay(sentAt);
    const before = rows.at(-1);
    const failure = queuedFailure ?? deletion?.failure ?? null;
    let tick: MessageRow["tick"] = null;
    if (failure) tick = "failed";
    else if (seq === 0 || deletion) tick = "queued";
    else if (isMine && !isDeleted) tick = tickFor(readersOf(seq, senderId));
    rows.push({
      kind: "message",
      key: id,
      ref: { id, seq },
      authorId: senderId,
      author: nameOf(senderId),
      sentAt,
      expiresAt,
      type: body.type,
      text: ("text" in body && body.text) || "",
      attachment: attachmentIn(body),
      quote:
        "replyTo" in body && body.replyTo
          ? await resolveQuote(state, names, body.replyTo)
          : null,
      chips: isDeleted ? [] : chipsFor(state, names, id, votes),
      tick,
      failure,
      startsRun:
        before?.kind !== "message" ||
        before.authorId !== senderId ||
        sentAt - before.sentAt > RUN_GAP_MS,
    });
  }

  for (const { entry, votes } of held)
    if (entry.kind === "line") addLine(entry);
    else if (!isPastExpiry(state, entry.expiresAt))
      await addMessage({ entry, votes });
  const refusal = state.summary.value.refusal;
  for (const { message, failure } of reachesEnd ? queuedMessages(state) : [])
    await addMessage({ entry: message, votes: [] }, failure ?? refusal);
  return foldRuns(rows);
}
