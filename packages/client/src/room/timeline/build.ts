import { isMessage } from "@alcove/protocol";
import { startOfDay } from "date-fns/startOfDay";
import { nameOf, textOf } from "../ingest/preview";
import { queuedMessage, withUnsent } from "../ingest/relations";
import { attachmentIn } from "../store/fileNames";
import { isExpired } from "../store/state";
import { chipsFor } from "./chips";
import { foldRuns } from "./folds";
import { resolveQuote } from "./quotes";
import { audienceOf } from "./readers";
import { describeUnsent } from "./unsent";
import type { LocalMessage } from "../ingest/relations";
import type { EntryWithReactions, StoredLine } from "../store/model";
import type { RoomState } from "../store/state";
import type { Reader } from "./readers";
import type { Row, Tick } from "./rows";

const RUN_GAP_MS = 5 * 60_000;

interface WindowContents {
  entries: EntryWithReactions[];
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
  const first = state.ledger.firstReadableEpoch;
  if (!first || first.isWipe) return [];
  const joinedAt = state.ledger.value.people[state.me.id]?.stays[0]?.from;
  const cause =
    first.number === 1 && joinedAt === first.seq ? "founded" : "invited";
  return [{ kind: "start", key, cause, at: first.madeAt }];
}

/** Turns a window of history into the rows that a screen draws. */
export async function buildRows(
  state: RoomState,
  { entries, reachesStart, reachesEnd }: WindowContents,
): Promise<Row[]> {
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
    const subject = "memberId" in event ? nameOf(state, event.memberId) : null;
    rows.push({
      kind: "line",
      key: id,
      seq,
      actorId: senderId,
      actor: nameOf(state, senderId),
      subject,
      event,
    });
  }

  async function addMessage(message: LocalMessage): Promise<void> {
    const { id, seq, senderId, sentAt, expiresAt, body } = message;
    openDay(sentAt);
    const before = rows.at(-1);
    const isMine = senderId === state.me.id;
    const isDeleted = body.type === "deleted";
    const unsent = describeUnsent(state, message);
    let tick = unsent?.tick ?? null;
    if (isMine && !isDeleted && seq !== "queued")
      tick ??= tickFor(readersOf(seq, senderId));
    rows.push({
      kind: "message",
      key: id,
      ref: { id, seq },
      authorId: senderId,
      author: nameOf(state, senderId),
      sentAt,
      expiresAt,
      type: body.type,
      text: textOf(body),
      attachment: attachmentIn(body),
      quote:
        isMessage(body) && body.replyTo
          ? await resolveQuote(state, body.replyTo)
          : null,
      chips: chipsFor(state, message),
      tick,
      failure: unsent?.failure ?? null,
      unsentPart: unsent?.unsentPart ?? null,
      unsentNote: unsent?.unsentNote ?? null,
      canDelete:
        isMine &&
        !isDeleted &&
        (seq === "queued" || !state.summary.value.refusal),
      startsRun:
        before?.kind !== "message" ||
        before.authorId !== senderId ||
        sentAt - before.sentAt > RUN_GAP_MS,
    });
  }

  for (const { entry, reactions } of entries)
    if (entry.kind === "line") addLine(entry);
    else if (!isExpired(state, entry))
      await addMessage(withUnsent(state, entry, reactions));
  for (const entry of reachesEnd ? state.outbox.value : []) {
    const message = queuedMessage(state, entry);
    if (message) await addMessage(message);
  }
  return foldRuns(rows);
}
