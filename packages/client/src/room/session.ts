import { isRefusal, writeJoin } from "@alcove/protocol";
import { Problem, problemCode } from "../problems";
import { Alarm, coalesce, retryDelay } from "../scheduling";
import { keptRecords } from "./control";
import { Courier } from "./courier";
import { takeEntries } from "./intake";
import { openInvite } from "./invitation";
import { firstReadableEpoch } from "./ledger";
import type { Link } from "../net/link";
import type { Entrance } from "./model";
import type { Room } from "./room";
import type { RoomState } from "./state";
import type {
  Caller,
  EventOf,
  LogEntry,
  RefusalCode,
  RoomNews,
} from "@alcove/protocol";

const FIRST_PAGE = 20;
const PAGE = 500;
/** A save rewrites most of the seen ids, however few pages it covers. */
const PAGES_PER_SAVE = 6;
/** Drawing rows that the next pages will replace only slows a catch-up down. */
const REDRAW_EVERY_MS = 1500;
const MOST_JOIN_TRIES = 8;
const PASSING: RefusalCode[] = ["busy", "storage", "stale-epoch"];

type PageRequest = Omit<EventOf<"page">, "type" | "ref" | "roomId">;

/** One room on one link: gets in, catches up, then follows the live log. */
export class RoomSession {
  phase: "syncing" | "live" | "ended" = "syncing";
  /** Who the server says is in voice. */
  callers: Caller[] = [];
  readonly courier: Courier;
  private inbox: LogEntry[] = [];
  private readonly retry: Alarm;

  constructor(
    private readonly room: Room,
    readonly link: Link,
    private readonly failures = 0,
  ) {
    this.courier = new Courier(room, this);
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

  /** Fetches the next page of history behind what the device holds. */
  readonly fetchOlder = coalesce(() => this.backfill(PAGE));

  async fetchOne(seq: number): Promise<void> {
    const range = { after: seq - 1, through: seq, limit: 1 };
    const page = await this.page({
      stream: "content",
      from: "oldest",
      ...range,
    });
    await this.room.transact((state) => takeEntries(state, page.entries));
  }

  fail(error: unknown): void {
    if (this.phase === "ended") return;
    this.phase = "ended";
    const code = problemCode(error);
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
    await this.catchUp(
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
    await this.catchUp("content", state.summary.value.cursor, head);
    if (state.summary.value.backfill === head) await this.backfill(FIRST_PAGE);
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

  private async catchUp(
    stream: PageRequest["stream"],
    start: number,
    through: number,
  ): Promise<void> {
    const fetch = async (after: number, most: number) => {
      const pages: LogEntry[][] = [];
      while (after < through && pages.length < most) {
        const range = { stream, after, through, limit: PAGE };
        const { entries, more } = await this.page({ ...range, from: "oldest" });
        pages.push(entries);
        after = (more && entries.at(-1)?.seq) || through;
      }
      return { pages, reached: after };
    };
    const { clock } = this.room.ports;
    let drawnAt = clock.elapsed();
    for (let next = fetch(start, 1); ;) {
      const { pages, reached } = await next;
      // What follows a catch-up counts on it being whole.
      if (this.phase === "ended") throw new Problem("unreachable");
      if (pages.length === 0) return;
      // The next pages travel while these are verified.
      next = fetch(reached, Math.min(2 * pages.length, PAGES_PER_SAVE));
      next.catch(() => undefined);
      const isQuiet =
        stream === "content" &&
        reached < through &&
        clock.elapsed() - drawnAt < REDRAW_EVERY_MS;
      if (!isQuiet) drawnAt = clock.elapsed();
      await this.room.transact(
        async (state) => {
          await takeEntries(state, pages.flat());
          if (stream === "content" && reached > state.summary.value.cursor)
            state.summary.edit().cursor = reached;
        },
        isQuiet ? "quietly" : undefined,
      );
    }
  }

  private async backfill(limit: number): Promise<void> {
    const state = await this.room.state();
    const through = state.summary.value.backfill;
    const after = firstReadableEpoch(state.ledger.value)?.seq ?? through;
    const { entries, more } =
      after < through
        ? await this.page({
            stream: "content",
            after,
            through,
            from: "newest",
            limit,
          })
        : { entries: [], more: false };
    await this.room.transact(async () => {
      // A wipe may have come in between.
      if (through === 0 || state.summary.value.backfill !== through) return;
      await takeEntries(state, entries);
      state.summary.edit().backfill =
        more && entries[0] ? entries[0].seq - 1 : 0;
    });
  }

  private async page(request: PageRequest) {
    const { entries, more } = await this.link.ask({
      type: "page",
      roomId: this.room.id,
      ...request,
    });
    const asked = entries.filter(
      ({ seq }) => seq > request.after && seq <= request.through,
    );
    return { entries: asked.sort((a, b) => a.seq - b.seq), more };
  }
}
