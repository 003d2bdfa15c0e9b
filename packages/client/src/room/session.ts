import { isRefusal, writeJoin } from "@alcove/protocol";
import { errorCode } from "../problems";
import { Alarm, retryDelay } from "../scheduling";
import { keptRecords } from "./control";
import { Courier } from "./courier";
import { takeEntries } from "./intake";
import { openInvite } from "./invitation";
import { Pager } from "./pager";
import type { Link } from "../net/link";
import type { Entrance } from "./model";
import type { Room } from "./room";
import type { RoomState } from "./state";
import type { Caller, LogEntry, RefusalCode, RoomNews } from "@alcove/protocol";

const MOST_JOIN_TRIES = 8;
const PASSING: RefusalCode[] = ["busy", "storage", "stale-epoch"];

/** One room on one link: gets in, catches up, then follows the live log. */
export class RoomSession {
  phase: "syncing" | "live" | "ended" = "syncing";
  /** Who the server says is in voice. */
  callers: Caller[] = [];
  readonly courier: Courier;
  readonly pager: Pager;
  private inbox: LogEntry[] = [];
  private readonly retry: Alarm;

  constructor(
    private readonly room: Room,
    readonly link: Link,
    private readonly failures = 0,
  ) {
    this.courier = new Courier(room, this);
    this.pager = new Pager(room, this);
    this.retry = new Alarm(room.ports, () => room.connect(link, failures + 1));
    this.establish().catch((error: unknown) => this.fail(error));
  }

  get isLive(): boolean {
    return this.phase === "live" && !this.link.isClosed;
  }

  hear(news: RoomNews): void {
    if (this.phase === "ended") return;
    if (news.type === "signal")
      return this.room.onSignal?.(news.from, news.sealed);
    if (news.type === "presence") this.callers = news.callers;
    else if (this.inbox.push(news) > 1) return;
    if (this.isLive) this.drain().catch((error: unknown) => this.fail(error));
  }

  /** Applies what has arrived live, with `then` in the same write. */
  drain(then?: (state: RoomState) => Promise<void> | void): Promise<void> {
    return this.room.transact(async (state) => {
      const { cursor, unread } = state.summary.value;
      // A receipt carries the `seq` of the record before it, so it may tie.
      const entries = this.inbox.splice(0).filter(({ seq }) => seq >= cursor);
      await takeEntries(state, entries);
      const last = entries.at(-1)?.seq ?? 0;
      if (last > cursor) state.summary.edit().cursor = last;
      if (state.summary.value.unread > unread) this.room.host.announce();
      await then?.(state);
    });
  }

  fail(error: unknown): void {
    if (this.phase === "ended") return;
    this.phase = "ended";
    const code = errorCode(error);
    if (!code) this.room.ports.report(error);
    if (isRefusal(error) && !PASSING.includes(error.code))
      return void this.room.refuse(error.code).catch(this.room.ports.report);
    this.room.redraw();
    if (!this.link.isClosed)
      this.retry.within(retryDelay(this.room.ports, this.failures));
  }

  end(): void {
    this.phase = "ended";
    this.retry.stop();
    this.courier.stop();
  }

  private async establish(): Promise<void> {
    const { room } = this;
    const state = await room.host.slices.run(() => room.state());
    const { entrance } = state.summary.value;
    const { head, controlHead, receipts } = await this.enter(state, entrance);
    await this.pager.catchUp(
      "control",
      state.summary.value.controlCursor,
      controlHead,
    );
    await room.transact(async () => {
      if (state.summary.value.cursor === 0)
        Object.assign(state.summary.edit(), { cursor: head, backfill: head });
      const { receipt } = state.summary.value;
      if (receipt && !receipt.isOwed && receipts.length === 0)
        state.summary.edit().receipt = { ...receipt, isOwed: true };
      await takeEntries(state, receipts);
    });
    await this.pager.catchUp("content", state.summary.value.cursor, head);
    if (state.summary.value.backfill === head) await this.pager.fetchNewest();
    if (entrance) await room.host.confirmJoined(head);
    if (this.phase === "ended") return;
    this.phase = "live";
    await this.drain(() => {
      const summary = state.summary.value;
      if (summary.entrance || summary.refusal)
        Object.assign(state.summary.edit(), { entrance: null, refusal: null });
    });
  }

  private async enter(state: RoomState, entrance: Entrance | null) {
    const { link } = this;
    const subscribe = () =>
      state.slices.run(() =>
        link.ask(link.prove("subscribe", state.me, state.id)),
      );
    const known = state.ledger.value.governance;
    const token =
      String(this.room.host.creationToken() ?? "").slice(0, 256) || undefined;
    if (entrance?.by === "founding")
      await link.ask({ type: "send", record: entrance.record, token });
    try {
      const answer = await subscribe();
      const isBehind =
        known &&
        (answer.epoch < known.number ||
          (answer.epoch === known.number &&
            answer.unsettled < known.unsettled.length));
      if (!isBehind) return answer;
      await this.repair(answer.epoch);
    } catch (error) {
      if (!isRefusal(error, "not-member")) throw error;
      if (entrance?.by === "invite") await this.join(state, entrance);
      else if (known?.members[state.me.id]) await this.repair(0);
      else throw error;
    }
    return subscribe();
  }

  private async join(
    { id: roomId, me, ports, serverNow }: RoomState,
    { secret, nickname }: Extract<Entrance, { by: "invite" }>,
  ): Promise<void> {
    for (let tries = 1; ; tries++) {
      const { epoch } = await openInvite(ports.crypto, this.link, {
        roomId,
        secret,
      });
      const arrival = { roomId, epoch, secret, nickname, now: serverNow() };
      const { bytes } = writeJoin(ports.crypto, me, arrival);
      try {
        await this.link.ask({ type: "send", record: bytes });
        return;
      } catch (error) {
        if (!isRefusal(error, "stale-epoch") || tries === MOST_JOIN_TRIES)
          throw error;
      }
    }
  }

  /** Gives a server that was restored from an old copy the records it lacks. */
  private async repair(fromEpoch: number): Promise<void> {
    const kept = await this.room.transact(keptRecords);
    let epoch = 0;
    for (const { record } of kept) {
      if (record.type === "epoch") epoch = record.fields.number;
      if (epoch < fromEpoch || record.type === "envelope") continue;
      await this.link
        .ask({ type: "send", record: record.bytes, repair: true })
        .catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
        });
    }
  }
}
