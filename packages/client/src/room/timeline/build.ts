import { isMessage } from "@alcove/protocol";
import { startOfDay } from "date-fns/startOfDay";
import { loggedAt } from "../ingest/lost";
import { nameOf, textOf } from "../ingest/preview";
import { queuedMessage, withUnsent } from "../ingest/relations";
import { attachmentIn } from "../store/fileNames";
import { isExpired, latestBelievable } from "../store/state";
import { chipsFor } from "./chips";
import { foldRuns } from "./folds";
import { isWithheld } from "./gaps";
import { resolveQuote } from "./quotes";
import { audienceOf } from "./readers";
import { describeUnsent } from "./unsent";
import type { LocalMessage } from "../ingest/relations";
import type {
  EntryWithReactions,
  StoredLine,
  StoredMessage,
} from "../store/model";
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
  if (!first || first.isWipe || state.ledger.start > first.place) return [];
  const joinedAt = state.ledger.value.people[state.me.id]?.stays[0]?.from;
  const cause =
    first.number === 1 && joinedAt === first.place ? "founded" : "invited";
  return [{ kind: "start", key, cause, at: first.madeAt }];
}

/** A time in the future is drawn as that of the next entry, or as now. */
function drawnTimes(state: RoomState, entries: EntryWithReactions[]): number[] {
  const limit = latestBelievable(state);
  const times = entries.map(({ entry }) => entry.sentAt);
  for (let at = times.length - 1; at >= 0; at--)
    if ((times[at] ?? 0) > limit)
      times[at] = times[at + 1] ?? state.serverNow();
  return times;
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

  function addLine({ id, seq, senderId, event }: StoredLine, sentAt: number) {
    openDay(sentAt);
    const subject =
      "memberId" in event && event.memberId
        ? nameOf(state, event.memberId)
        : null;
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

  async function addMessage(
    message: LocalMessage,
    sentAt: number,
    stored?: StoredMessage,
  ): Promise<void> {
    const { id, seq, senderId, expiresAt, body } = message;
    openDay(sentAt);
    const before = rows.at(-1);
    const isMine = senderId === state.me.id;
    const isDeleted = body.type === "deleted";
    const unsent = describeUnsent(state, message);
    let tick = unsent?.tick ?? null;
    if (isMine && !isDeleted && stored) {
      const logged = loggedAt(stored);
      tick ??=
        logged === null
          ? "queued"
          : tickFor(readersOf(stored.seq, senderId, logged));
    }
    const followsGap =
      !!stored?.previous && (await isWithheld(state, stored.previous));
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
      followsGap,
      startsRun:
        followsGap ||
        before?.kind !== "message" ||
        before.authorId !== senderId ||
        sentAt - before.sentAt > RUN_GAP_MS,
    });
  }

  const times = drawnTimes(state, entries);
  for (const [index, { entry, reactions }] of entries.entries()) {
    const sentAt = times[index] ?? entry.sentAt;
    if (entry.kind === "line") addLine(entry, sentAt);
    else if (!isExpired(state, entry))
      await addMessage(withUnsent(state, entry, reactions), sentAt, entry);
  }
  for (const entry of reachesEnd ? state.outbox.value : []) {
    const message = queuedMessage(state, entry);
    if (message) await addMessage(message, message.sentAt);
  }
  return foldRuns(rows);
}
