import { isRefusal, Refusal } from "@alcove/protocol";
import { ClientError, isWorthReporting } from "../../errors";
import { takeOwn } from "../ingest/own";
import { repeatNickname } from "../ingest/settings";
import { readPassedOver, takeAcked, takeEntries } from "../ingest/verify";
import { setRefusal } from "../store/state";
import { enterRoom, requireTrueLine } from "./entry";
import { Pager } from "./pager";
import { followControl, spoiledEpochs } from "./resync";
import type { SocketSession } from "../../net/socketSession";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type {
  Bytes,
  Caller,
  LogEntry,
  RefusalCode,
  RoomNews,
  Signed,
} from "@alcove/protocol";

const PASSING_REFUSALS: RefusalCode[] = ["busy", "storage", "stale-epoch"];

export interface SessionEvents {
  /** The server has this identity in the room, from `seq` on. */
  joined(seq: number): Promise<void>;
  signal(from: string, sealed: Bytes): void;
  /** An unread message has arrived live. */
  unread(): void;
  /** It has caught up, and saved that. */
  live(): void;
  /** It has ended for a cause that may pass. */
  interrupted(cause: unknown): void;
}

/** One room on one socket: gets in, catches up, then follows the live log. */
export class RoomSession {
  phase: "syncing" | "live" | "ended" = "syncing";
  /** Who the server says is in voice. */
  callers: Caller[] = [];
  readonly pager: Pager;
  /** Resolves once it is live, or has ended and saved why. */
  readonly established: Promise<void>;
  private isWatching = false;
  /** The control records after this one arrive live. */
  private controlHead = Infinity;
  private interruptedBy: unknown;
  private readonly inbox: LogEntry[] = [];
  private readonly acked: { seq: number; record: Signed<"envelope"> }[] = [];

  constructor(
    private readonly store: RoomStore,
    readonly socket: SocketSession,
    after: Promise<unknown>,
    private readonly events: SessionEvents,
  ) {
    this.pager = new Pager(store, this);
    this.established = this.establish(after).catch((error: unknown) =>
      this.fail(error),
    );
  }

  get isLive(): boolean {
    return this.phase === "live" && !this.socket.isClosed;
  }

  get isSyncing(): boolean {
    return this.phase === "syncing" && !this.socket.isClosed;
  }

  hear(news: RoomNews): void {
    if (this.phase === "ended") return;
    if (news.type === "signal")
      return this.events.signal(news.from, news.sealed);
    if (news.type === "presence") {
      this.callers = news.callers;
      if (this.isLive) this.store.notify();
    } else if (this.inbox.push(news) === 1 && this.isLive)
      this.drain().catch((error: unknown) => this.fail(error));
  }

  /**
   * The server does not echo my envelope. So the next drain takes it, along with
   * whatever followed it, and no saved cursor is past a message that is missing.
   */
  sendOwn(record: Signed<"envelope">) {
    return this.socket.ask({ type: "send", record: record.bytes }, ({ seq }) =>
      this.acked.push({ seq, record }),
    );
  }

  /** Applies what has arrived live, with `then` in the same transaction. */
  async drain(
    then?: (state: RoomState) => Promise<void> | void,
  ): Promise<void> {
    let isInStep = true;
    const hasUnread = await this.store.transact(async (state) => {
      // What an ended session missed must not be stepped over.
      if (this.phase === "ended") return false;
      const { summary, ledger, me } = state;
      const { cursor, controlCursor, unread } = summary.value;
      // A receipt carries the `seq` of the record before it, so it may tie.
      const entries = this.inbox.splice(0).filter(({ seq }) => seq >= cursor);
      const acked = this.acked.splice(0);
      const wasRestored = ledger.value.governance?.isRestored;
      try {
        const hasMissedNothing = controlCursor >= this.controlHead;
        isInStep = await takeEntries(state, entries, hasMissedNothing);
        for (const { seq, record } of acked) {
          if (record.fields.class === "content")
            await takeAcked(state, { seq, record });
          takeOwn(state, seq, record.fields);
          summary.advanceCursor(seq);
        }
      } catch (error) {
        this.interrupt(error);
        throw error;
      }
      summary.advanceCursor(entries.at(-1)?.seq ?? 0);
      const hasUnread = summary.value.unread > unread;
      await then?.(state);
      const { governance, debts } = ledger.value;
      const isSettled = wasRestored && !governance?.isRestored;
      if (isSettled && spoiledEpochs(state).length > 0) isInStep = false;
      if (debts.strays[me.id]) isInStep = false;
      else if (governance && !governance.members[me.id])
        setRefusal(state, "not-member");
      else if (this.isLive) repeatNickname(state);
      return hasUnread;
    });
    if (hasUnread) this.events.unread();
    // The next session finds out where this device and the log part.
    if (!isInStep) this.interrupt(new Refusal("stale-epoch"));
  }

  /** The server sends others' receipts only to a device that asks for them. */
  watchReceipts(on: boolean): void {
    if (on === this.isWatching || !this.isLive) return;
    this.isWatching = on;
    this.socket
      .ask({ type: "watch", roomId: this.store.context.id, on })
      .then(async ({ entries }) => {
        if (on)
          await this.drain(
            async (state) => void (await takeEntries(state, entries)),
          );
      })
      .catch((error: unknown) => this.fail(error));
  }

  /** Like the socket's, but a session that has ended asks nothing more. */
  readonly ask: SocketSession["ask"] = async (question) => {
    this.requireOpen();
    const answer = await this.socket.ask(question);
    this.requireOpen();
    return answer;
  };

  requireOpen(): void {
    if (this.phase === "ended") throw new ClientError("unreachable");
  }

  /** A lasting refusal makes the room read-only. Nothing is erased on the server's word. */
  async fail(cause: unknown): Promise<void> {
    if (!isRefusal(cause) || PASSING_REFUSALS.includes(cause.code))
      return this.interrupt(cause);
    // If it undid a transaction, it has ended the session already.
    if (this.phase === "ended" && this.interruptedBy !== cause) return;
    this.end();
    // Another device may yet give the server what it lacks.
    if (cause.code === "behind") this.askToRestart(cause);
    await this.store
      .transact((state) => {
        setRefusal(state, cause.code);
        // A room that the server would not found is offered to it again later.
        if (state.summary.value.entrance?.by !== "founding")
          state.summary.setPendingJoin(null);
      })
      .catch((error: unknown) => this.askToRestart(error));
    this.store.notify();
  }

  /** Ends it for a cause that says nothing of this identity's place in the room. */
  interrupt(cause: unknown): void {
    if (this.phase === "ended") return;
    this.end();
    this.interruptedBy = cause;
    this.askToRestart(cause);
    this.store.notify();
  }

  end(): void {
    this.phase = "ended";
  }

  private askToRestart(cause: unknown): void {
    if (isWorthReporting(cause)) this.store.context.ports.report(cause);
    this.events.interrupted(cause);
  }

  private async establish(after: Promise<unknown>): Promise<void> {
    await after;
    const { store, pager, ask, socket } = this;
    const state = await store.context.slices.run(() => store.state());
    const { summary } = state;
    const join = summary.saved.entrance;
    const channel = { ask, prove: socket.prove.bind(socket) };
    const found = await enterRoom(store, channel, join);
    const { head, controlHead, receipts } = await followControl(
      { store, channel, pager },
      found,
    );
    requireTrueLine(state, join);
    this.controlHead = controlHead;
    await store.transact(async () => {
      // A rollback may have taken the control records just fetched, and a wipe with them.
      this.requireOpen();
      summary.startAt(head);
      const { receipt } = summary.value;
      if (receipt && receipts.length === 0)
        summary.setReceipt(receipt.readUpTo, true);
      await readPassedOver(state);
      await takeEntries(state, receipts);
    });
    await pager.catchUp("content", summary.value.cursor, head);
    if (summary.value.backfill === head) await pager.fetchNewest();
    const stay = state.ledger.value.people[state.me.id]?.stays.at(-1);
    // A later place would outrank a leave that my other device has made since.
    if (join) await this.events.joined(stay?.until === null ? stay.from : head);
    this.requireOpen();
    this.phase = "live";
    await this.drain(() => {
      summary.setPendingJoin(null);
      setRefusal(state, null);
    });
    if (this.isLive) this.events.live();
    store.notify();
  }
}
