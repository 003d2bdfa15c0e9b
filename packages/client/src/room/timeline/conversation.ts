import { shallowEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import { loggedAt } from "../ingest/lost";
import { isInLog } from "../store/model";
import { hasUnreadToFetch } from "../store/summary";
import { buildRows } from "./build";
import { ReadingPosition } from "./position";
import { audienceOf } from "./readers";
import { placeOf } from "./rows";
import { findFirstUnread, markRead } from "./unread";
import { TimelineWindow } from "./window";
import type { LocalRef } from "../store/model";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { Attention, Destination } from "./position";
import type { Row } from "./rows";
import type { Snapshot } from "./snapshot";
import type { MessageRef } from "@alcove/protocol";

/** A message that took longer to arrive is not live. */
const LATE_MS = 4000;
/** After this long without a late message, their backlog is all in. */
const BACKLOG_GAP_MS = 1500;
/** Scrolling reads something in every frame, and each save builds the rows again. */
const MARK_EVERY_MS = 200;

export interface ConversationView {
  isReady: boolean;
  rows: Row[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Older history is still on its way from the server. */
  isBackfilling: boolean;
  /** A jump is waiting for it. */
  isSeeking: boolean;
  destination: Destination | null;
  /** Grows whenever the list must ask `position` again where it stands. */
  revision: number;
}

/** The room that a conversation shows. */
interface Source {
  readonly store: RoomStore;
  readonly link: Snapshot["link"];
  /** Counts a screen in or out. */
  countViewer(change: 1 | -1): void;
  /** Both reject unless the link is live. */
  fetchOlder(): Promise<void>;
  fetchOne(seq: number): Promise<void>;
}

/** A room on screen. It gives the reader's position rows, and saves what was read. */
export class Conversation {
  readonly store = createStore<ConversationView>(() => ({
    isReady: false,
    rows: [],
    hasOlder: false,
    hasNewer: false,
    isBackfilling: false,
    isSeeking: false,
    destination: null,
    revision: 0,
  }));
  readonly position = new ReadingPosition(() => this.obey());
  private readonly window = new TimelineWindow();
  private phase: "closed" | "opening" | "open" = "closed";
  private attention: Attention = "away";
  private isLoading = false;
  private isMarking = false;
  private latestSeq = 0;
  private backlogTimer: ReturnType<typeof setTimeout> | undefined;
  private marked: MessageRef | null = null;
  private readonly asked = new Set<number>();
  private readonly listener = (state: RoomState) => this.refresh(state);

  /** `report` hears of failures in the work that no caller waits for. */
  constructor(
    private readonly room: Source,
    private readonly report = room.store.context.ports.report,
  ) {}

  async open(): Promise<void> {
    const { room } = this;
    this.phase = "opening";
    room.countViewer(1);
    room.store.listeners.add(this.listener);
    await room.store.read(this.listener);
    // Only now, so that what came meanwhile is not taken for live.
    if (this.phase === "opening") this.phase = "open";
    this.attend(this.attention);
  }

  close(): void {
    this.phase = "closed";
    this.position.attend("away");
    this.room.store.listeners.delete(this.listener);
    this.room.countViewer(-1);
  }

  /** The screen says how much of the reader's attention it has. */
  attend(attention: Attention): void {
    this.attention = attention;
    const isShown =
      this.phase === "open" && this.room.store.context.isAttended();
    this.position.attend(isShown ? attention : "away");
  }

  /** Without `rows`, whatever the position wants by the time that its turn comes. */
  load(rows?: ReadingPosition["wanted"]): Promise<void> {
    return this.room.store.read(async (state) => {
      const wanted = rows ?? this.position.wanted;
      if (typeof wanted === "number") return this.refresh(state, wanted);
      if (wanted === null) return;
      await this.window.extend(state, wanted);
      await this.refresh(state);
    });
  }

  /** `from` is the reply whose quote led there. False if the reader moved on first. */
  async jumpTo(ref: LocalRef, from?: LocalRef): Promise<boolean> {
    const { room, position } = this;
    const seq = placeOf(ref);
    const go = () => position.goTo(ref, from);
    if (position.rows.some((row) => row.key === ref.id)) {
      go();
      return true;
    }
    const sought = { ...ref };
    const isSought = () => position.sought === sought;
    position.seek(sought);
    try {
      while (isSought() && seq <= room.store.summary.value.backfill)
        await room.fetchOlder();
      return await room.store.read(async (state) => {
        if (!isSought()) return false;
        await this.refresh(state, seq, go);
        return true;
      });
    } finally {
      if (isSought()) position.seek(null);
    }
  }

  /** Shows the end, and counts all before it as read. */
  async goToLatest(): Promise<void> {
    const go = () => this.position.goToLatest();
    this.position.seek(null);
    if (!this.store.getState().hasNewer) return go();
    await this.room.store.read((state) => this.refresh(state, Infinity, go));
  }

  /** Who has read a message and who has not; null with receipts off. */
  async readersOf(ref: LocalRef) {
    const state = await this.room.store.state();
    if (!state.sharesReceipts()) return null;
    const row = this.position.rows.find((it) => it.key === ref.id);
    const senderId = row?.kind === "message" ? row.authorId : state.me.id;
    const stored = isInLog(ref) && (await state.history.find(ref)).entry;
    const logged = stored ? loggedAt(stored) : undefined;
    return audienceOf(state)(placeOf(ref), senderId, logged).map((reader) => ({
      ...reader,
      name: state.ledger.names[reader.id] ?? "",
    }));
  }

  /** Builds the rows again, around a `seq` if given. `then` runs before they are drawn. */
  private async refresh(
    state: RoomState,
    around?: number,
    then?: () => void,
  ): Promise<void> {
    const { room, position, window } = this;
    const view = this.store.getState();
    const { read, latest, backfill, cursor } = state.summary.value;
    const { link } = room;
    // A room that is new here has no place to open at before its first page.
    if (!view.isReady && link === "syncing" && backfill === cursor) return;

    const unread = await findFirstUnread(state, position.read?.seq ?? 0);
    await this.timeArrivals(state);
    const isWhole = !hasUnreadToFetch(state.summary.value);
    if (!view.isReady || position.isWaiting)
      around ??= (isWhole && unread?.seq) || Infinity;
    if (around === undefined) window.trim(position.kept);
    else await window.centre(state, around);
    const { entries, ...span } = await window.gather(state);
    const rows = await buildRows(state, {
      entries,
      reachesStart: !span.hasOlder && backfill === 0,
      reachesEnd: !span.hasNewer,
    });
    this.fetchQuoted(rows);

    position.update({
      ...span,
      rows,
      backfill,
      latest,
      readSeq: read?.seq ?? 0,
      firstUnread: unread?.seq ?? null,
      isLate: this.backlogTimer !== undefined,
      link,
    });
    then?.();
    this.store.setState({
      isReady: true,
      hasOlder: span.hasOlder,
      hasNewer: span.hasNewer,
      isBackfilling: backfill > 0,
    });
  }

  /** A link that stalled without closing delivers its backlog as if it were live. */
  private async timeArrivals(state: RoomState): Promise<void> {
    const isLive = this.phase === "open" && this.room.link === "live";
    const news = isLive && (await findFirstUnread(state, this.latestSeq));
    this.latestSeq = state.summary.value.latest?.seq ?? 0;
    if (!news) return;
    clearTimeout(this.backlogTimer);
    this.backlogTimer =
      state.serverNow() - news.sentAt > LATE_MS
        ? setTimeout(() => {
            this.backlogTimer = undefined;
            this.room.store.notify();
          }, BACKLOG_GAP_MS)
        : undefined;
  }

  /** Shows, saves and loads what the position has decided. */
  private obey(): void {
    const { rows, sought, destination, revision } = this.position;
    const view = this.store.getState();
    const { backfill } = this.room.store.summary.value;
    const isSeeking = !!sought && placeOf(sought) <= backfill;
    const next = { ...view, rows, isSeeking, destination, revision };
    if (!shallowEqual(next, view)) this.store.setState(next);
    this.saveMarker();
    this.loadWanted();
  }

  private saveMarker(): void {
    const { read } = this.position;
    if (this.isMarking || !read || read === this.marked) return;
    this.isMarking = true;
    this.marked = read;
    void markRead(this.room.store, read)
      .catch(this.report)
      .then(() =>
        setTimeout(() => {
          this.isMarking = false;
          this.saveMarker();
        }, MARK_EVERY_MS),
      );
  }

  private loadWanted(): void {
    if (this.isLoading || this.phase === "closed") return;
    if (this.position.wanted === null) return;
    this.isLoading = true;
    this.load()
      .finally(() => (this.isLoading = false))
      .then(() => this.loadWanted(), this.report);
  }

  private fetchQuoted(rows: Row[]): void {
    for (const row of this.room.link === "live" ? rows : []) {
      if (row.kind !== "message" || row.quote?.state !== "loading") continue;
      const seq = placeOf(row.quote.ref);
      if (this.asked.has(seq)) continue;
      this.asked.add(seq);
      this.room.fetchOne(seq).catch(() => this.asked.delete(seq));
    }
  }
}
