import { deepEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import { Problem } from "../problems";
import { moveMarker } from "../room/reading";
import { buildRows } from "./build";
import { resolveQuote } from "./quotes";
import { audienceOf } from "./readers";
import type { Held } from "../room/history";
import type { Draft } from "../room/model";
import type { Room } from "../room/room";
import type { RoomState } from "../room/state";
import type { Quote, Row } from "./rows";
import type { MessageRef } from "@alcove/protocol";

const STEP = 40;
const MOST_ENTRIES = 400;

export interface ConversationView {
  isReady: boolean;
  rows: Row[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Older history is still on its way from the server. */
  isBackfilling: boolean;
  /** Grows when the rows are replaced, and the list must start afresh. */
  generation: number;
  /** The row to start at; null for the end. */
  startKey: string | null;
  /** As it was stored when the room was opened. */
  savedText: string;
  replyTo: Quote | null;
}

const seqOf = (row: Row | undefined) => {
  if (row?.kind === "message") return row.ref.seq || Infinity;
  return row?.kind === "line" ? row.seq : null;
};

/** A room on screen: a bounded stretch of its history, as ready-made rows. */
export class Conversation {
  readonly store = createStore<ConversationView>(() => ({
    isReady: false,
    rows: [],
    hasOlder: false,
    hasNewer: false,
    isBackfilling: false,
    generation: 0,
    startKey: null,
    savedText: "",
    replyTo: null,
  }));
  private low = 0;
  private high = Infinity;
  /** Where the reader is, which trimming must keep. */
  private focus = Infinity;
  private unreadAfter: number | null = null;
  /** The newest message that the rows account for. */
  private latest: MessageRef | null = null;
  private readonly asked = new Set<number>();
  private readonly observer = (state: RoomState) => this.refresh(state);

  constructor(private readonly room: Room) {}

  async open(): Promise<void> {
    this.room.viewers++;
    this.room.observers.add(this.observer);
    await this.room.transact(this.observer, "quietly");
    this.room.poke();
  }

  close(): void {
    this.room.viewers--;
    this.room.observers.delete(this.observer);
    this.room.poke();
  }

  loadOlder(): Promise<void> {
    return this.move(async (state) => {
      if (!this.store.getState().hasOlder) return;
      this.focus = this.low - 1;
      this.low = await this.reach(state, "older", this.focus);
    });
  }

  loadNewer(): Promise<void> {
    return this.move(async (state) => {
      if (this.high === Infinity) return;
      this.focus = this.high;
      this.high = await this.reach(state, "newer", this.high + 1);
    });
  }

  /** Replaces the rows with those around a message, or with the newest. */
  async jumpTo(ref: MessageRef | null): Promise<void> {
    const { room } = this;
    const seq = ref?.seq || Infinity;
    while (seq <= room.summary.value.backfill) {
      if (!room.session?.isLive) throw new Problem("unreachable");
      await room.session.pager.fetchOlder();
    }
    await room.transact(async (state) => {
      await this.centre(state, seq);
      await this.refresh(state, ref?.id ?? null);
    }, "quietly");
  }

  /** Reports the lowest row that is really in front of the reader's eyes. */
  async seen(key: string): Promise<void> {
    const { room } = this;
    const { rows, hasNewer } = this.store.getState();
    const index = rows.findIndex((row) => row.key === key);
    const isSent = (row: Row) => row.kind === "message" && row.ref.seq > 0;
    const newest = rows
      .slice(0, index + 1)
      .filter(isSent)
      .at(-1);
    const isAtEnd =
      index >= 0 && !hasNewer && !rows.slice(index + 1).some(isSent);
    this.focus = isAtEnd
      ? Infinity
      : (seqOf(rows[index]) ?? seqOf(newest) ?? this.focus);
    if (newest?.kind !== "message" || !room.isShown) return;
    // At the end, it also passes what the server's time has already hidden.
    const readUpTo = (isAtEnd && this.latest) || newest.ref;
    if (readUpTo.seq <= (room.summary.value.read?.seq ?? 0)) return;
    await room.transact(async (state) => {
      const { unread } = state.summary.value;
      if (!(await moveMarker(state, readUpTo))) return;
      // Passing only my own messages is nothing to tell anyone.
      if (state.summary.value.unread === unread) return;
      if (state.sharesReceipts())
        state.summary.edit().receipt = { readUpTo, isOwed: true };
      else room.host.note({ read: readUpTo }).catch(room.ports.report);
    });
  }

  setReplyTo(replyTo: Draft["replyTo"]): Promise<void> {
    return this.move((state) => {
      const row = this.store
        .getState()
        .rows.find((it) => it.key === replyTo?.id);
      state.draft.edit().replyTo =
        row?.kind === "message" ? { ...row.ref } : null;
    });
  }

  /** Who has read a message and who has not; null with receipts off. */
  async readersOf({ id, seq }: MessageRef) {
    const state = await this.room.state();
    if (!state.sharesReceipts()) return null;
    const row = this.store.getState().rows.find((it) => it.key === id);
    const senderId = row?.kind === "message" ? row.authorId : state.me.id;
    return audienceOf(state)(seq, senderId).map((reader) => ({
      ...reader,
      name: this.room.names[reader.id] ?? "",
    }));
  }

  private move(work: (state: RoomState) => Promise<void> | void) {
    return this.room.transact(async (state) => {
      await work(state);
      await this.refresh(state);
    }, "quietly");
  }

  /** The bound that lies one step of entries away from `seq`. */
  private async reach(
    state: RoomState,
    direction: "older" | "newer",
    seq: number,
  ) {
    const floor = state.summary.value.backfill + 1;
    const isOlder = direction === "older";
    let count = 0;
    let bound = isOlder ? 0 : Infinity;
    const [low, high] = isOlder
      ? [floor, seq]
      : [Math.max(seq, floor), Infinity];
    await state.history.walk(direction, low, high, ({ entry }) => {
      if (++count === STEP) bound = entry.seq;
      return count < STEP;
    });
    return bound;
  }

  private async centre(state: RoomState, seq: number): Promise<void> {
    this.focus = seq;
    this.low = await this.reach(state, "older", seq);
    this.high = seq === Infinity ? seq : await this.reach(state, "newer", seq);
  }

  private async gather(state: RoomState) {
    const floor = state.summary.value.backfill + 1;
    const held: Held[] = [];
    let hasOlder = false;
    let hasNewer = false;
    const middle = Math.min(this.focus, this.high);
    await state.history.walk("older", floor, middle, (item) => {
      hasOlder = item.entry.seq < this.low || held.length >= MOST_ENTRIES;
      return !hasOlder && held.push(item) > 0;
    });
    held.reverse();
    const most = held.length + MOST_ENTRIES;
    if (middle < Infinity)
      await state.history.walk(
        "newer",
        Math.max(middle + 1, floor),
        Infinity,
        (item) => {
          hasNewer = item.entry.seq > this.high || held.length >= most;
          return !hasNewer && held.push(item) > 0;
        },
      );
    if (hasOlder) this.low = held[0]?.entry.seq ?? this.low;
    this.high = hasNewer ? (held.at(-1)?.entry.seq ?? this.high) : Infinity;
    return { held, hasOlder, hasNewer };
  }

  private async refresh(
    state: RoomState,
    startKey?: string | null,
  ): Promise<void> {
    const view = this.store.getState();
    const { unread, read, latest, backfill, cursor } = state.summary.value;
    // A room that is new here has no place to open at before its first page.
    const isAwaited =
      this.room.session?.phase === "syncing" &&
      !this.room.session.link.isClosed;
    if (!view.isReady && isAwaited && backfill === cursor) return;
    let start = startKey;
    if (!view.isReady) {
      this.unreadAfter = unread > 0 ? (read?.seq ?? 0) : null;
      await this.centre(state, this.unreadAfter ?? Infinity);
      start = unread > 0 ? "unread" : null;
    }
    const { held, hasOlder, hasNewer } = await this.gather(state);
    const { names } = this.room;
    const isDividerHere = !hasOlder || this.low <= (this.unreadAfter ?? 0);
    const built = await buildRows(state, names, {
      held,
      reachesStart: !hasOlder && backfill === 0,
      reachesEnd: !hasNewer,
      unreadAfter: isDividerHere ? this.unreadAfter : null,
    });
    this.latest = latest;
    this.fetchQuoted(built);
    const draft = state.draft.value;
    const replyTo =
      draft.replyTo && (await resolveQuote(state, names, draft.replyTo));
    this.store.setState({
      isReady: true,
      rows: reuseRows(view.rows, built),
      hasOlder,
      hasNewer,
      isBackfilling: backfill > 0,
      replyTo: deepEqual(replyTo, view.replyTo) ? view.replyTo : replyTo,
      ...(!view.isReady && { savedText: draft.text }),
      ...(start !== undefined && {
        startKey: start,
        generation: view.generation + 1,
      }),
    });
  }

  private fetchQuoted(rows: Row[]): void {
    const { session } = this.room;
    for (const row of session?.isLive ? rows : []) {
      if (row.kind !== "message" || row.quote?.state !== "loading") continue;
      const { seq } = row.quote.ref;
      if (this.asked.has(seq)) continue;
      this.asked.add(seq);
      session?.pager.fetchOne(seq).catch(() => this.asked.delete(seq));
    }
  }
}

/** An unchanged row stays the same object, so the list does not draw it again. */
function reuseRows(before: Row[], after: Row[]): Row[] {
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
