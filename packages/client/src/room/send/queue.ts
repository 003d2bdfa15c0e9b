// Sends what a live room owes its server, one record at a time: first an epoch,
// so that no message reaches someone who has left, then the outbox in order,
// then the read receipt. A body is sealed only when its turn comes, so it goes
// under the newest key, and keeps its id however often it is sent.
import { hasFile, isRefusal, isWipe } from "@alcove/protocol";
import { failureOf } from "../../net/rest";
import { Alarm, coalesce, retryDelay, waitAsked } from "../../scheduling";
import { sealNext, sealNow } from "./seal";
import type { SocketSession } from "../../net/socketSession";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { AdminQueue, EpochTurn } from "./adminQueue";
import type { Uploads } from "./uploads";
import type { Refusal, RefusalCode, Signed } from "@alcove/protocol";

const MOST_REFUSALS = 6;
const WORTH_RETRYING: RefusalCode[] = [
  "busy",
  "storage",
  "unaccounted",
  "slow-down",
];

/** The room's place on one socket. */
interface Session {
  readonly socket: SocketSession;
  readonly isLive: boolean;
  /** Once it is acked, the next drain takes it out of the outbox. */
  sendOwn(record: Signed<"envelope">): Promise<{ seq: number }>;
  /** Applies what has arrived, and `then`, in one transaction. */
  drain(then: (state: RoomState) => Promise<void> | void): Promise<void>;
  fail(error: unknown): unknown;
}

export class SendQueue {
  private isPaused = false;
  private refusals = 0;
  private lostBlobs = 0;
  private receiptDueAt = 0;
  /** The epoch that my last one replaced. A wipe's answer can overtake the socket. */
  private replacedEpoch: string | null = null;
  private readonly resume: Alarm;
  private readonly later: Alarm;

  constructor(
    private readonly store: RoomStore,
    private readonly session: Session,
    private readonly admin: AdminQueue,
    private readonly uploads: Uploads,
  ) {
    const { ports } = store.context;
    this.later = new Alarm(ports, () => void this.flush());
    this.resume = new Alarm(ports, () => {
      this.isPaused = false;
      void this.flush();
    });
  }

  readonly flush = coalesce(async () => {
    try {
      const state = await this.store.state();
      let isBusy = true;
      while (isBusy && this.maySend(state))
        isBusy =
          (await this.sendEpoch(state)) ||
          (await this.sendQueued(state)) ||
          (await this.sendReceipt(state));
    } catch (error) {
      this.session.fail(error);
    }
  });

  stop(): void {
    this.resume.stop();
    this.later.stop();
  }

  private maySend({ summary, ledger }: RoomState): boolean {
    return (
      this.session.isLive &&
      !this.isPaused &&
      !summary.value.refusal &&
      ledger.value.governance?.hash !== this.replacedEpoch
    );
  }

  private async sendEpoch(state: RoomState): Promise<boolean> {
    const { store, session, admin } = this;
    if (!admin.isDue(state)) {
      const wait = admin.joinsDueIn(state);
      if (wait > 0 && wait < Infinity) this.later.within(wait);
      return false;
    }
    const turn = await store.transact(() => admin.next(state));
    if (!turn) return false;
    const { record, attempt } = turn;
    const { governance } = state.ledger.value;
    if (attempt?.over.signal.aborted) {
      await store.transact(() => admin.withdraw(state, turn));
      return true;
    }
    if (attempt) attempt.stage = "sent";
    const outcome = await this.transmit(() => this.deliverEpoch(state, turn));
    // The refusal may have overtaken the records that it is about.
    if (isRefusal(outcome, "unaccounted"))
      await session.socket.ask({ type: "ping" });
    if (outcome === "acked") this.replacedEpoch = record.fields.previous;
    else if (outcome !== "unanswered")
      await session.drain(() => {
        const hasNews =
          state.ledger.value.governance !== governance ||
          (outcome.code === "unaccounted" &&
            state.summary.value.cursor > (record.fields.after ?? 0));
        const isFinal = !hasNews && !this.mayRetry(outcome, "stale-epoch");
        admin.withdraw(state, turn, isFinal ? outcome : undefined);
        if (isFinal) this.pause();
      });
    return true;
  }

  private async deliverEpoch(
    { id, me, rest }: RoomState,
    { record: { bytes, fields }, attempt }: EpochTurn,
  ): Promise<"acked" | "unanswered"> {
    if (!attempt || !isWipe(fields)) {
      await this.session.socket.askOnce({ type: "send", record: bytes });
      return "acked";
    }
    try {
      const path = `/rooms/${id}`;
      const { signal } = attempt.over;
      const answer = await rest().signed(me, "DELETE", path, bytes, signal);
      if (answer.status !== 200) throw failureOf(answer);
      return "acked";
    } catch (error) {
      if (isRefusal(error)) throw error;
      attempt.failure = error as Error;
      return "unanswered";
    }
  }

  private async sendQueued(state: RoomState): Promise<boolean> {
    const { store, session } = this;
    const { outbox, ledger } = state;
    if (!outbox.hasWork) return false;
    const notify = outbox.value.some(({ stage }) => stage === "overtaken");
    const sealed = await store.transact(sealNext, { notify });
    if (!sealed) {
      await store.read(() => {
        if (outbox.next) this.uploads.start(outbox.next, session.socket.ended);
      });
      return false;
    }
    const { record, isRepeat } = sealed;
    const { fields } = record;
    const outcome = await this.transmit(() => session.sendOwn(record));
    await session.drain(() => {
      if (!isRefusal(outcome)) return;
      if (!isRepeat) outbox.markReturned(fields.id);
      const hasRotated = ledger.value.governance?.number !== fields.epoch;
      if (!hasRotated && !this.mayRetry(outcome))
        this.markRefused(state, fields.id, outcome);
    });
    return true;
  }

  private markRefused({ outbox }: RoomState, id: string, { code }: Refusal) {
    const body = outbox.find(id)?.body;
    const isBlobLost = body && hasFile(body) && code === "unknown-blob";
    if (isBlobLost && ++this.lostBlobs <= MOST_REFUSALS)
      outbox.markBlobLost(id);
    else outbox.fail(code, (entry) => entry.id === id);
  }

  private async sendReceipt(state: RoomState): Promise<boolean> {
    const { ports, summary } = state;
    const { receipt } = summary.saved;
    if (!receipt?.isOwed || !state.sharesReceipts()) return false;
    const wait = this.receiptDueAt - ports.clock.elapsed();
    if (wait > 0) {
      this.later.within(wait);
      return false;
    }
    const { readUpTo } = receipt;
    const salt = ports.crypto.random(16);
    const { cursor } = summary.saved;
    const record = sealNow(state, { type: "receipt", readUpTo, cursor }, salt);
    if (!record) return false;
    this.receiptDueAt = ports.clock.elapsed() + ports.pace.receiptBatchMs;
    if (isRefusal(await this.send(record.bytes))) return true;
    await this.store.transact(() => summary.noteReceiptSent(readUpTo, cursor), {
      notify: false,
    });
    return true;
  }

  private send(record: Uint8Array) {
    return this.transmit(() =>
      this.session.socket.ask({ type: "send", record }),
    );
  }

  /** The answer, or the refusal. Throws if the link or the room is lost. */
  private async transmit<T>(deliver: () => Promise<T>): Promise<T | Refusal> {
    try {
      const answer = await deliver();
      this.refusals = 0;
      return answer;
    } catch (error) {
      if (!isRefusal(error) || isRefusal(error, "not-member", "unknown-room"))
        throw error;
      return error;
    }
  }

  /** Waits out a refusal that may pass, up to a point. */
  private mayRetry(refusal: Refusal, ...also: RefusalCode[]): boolean {
    const mayPass = isRefusal(refusal, ...WORTH_RETRYING, ...also);
    if (mayPass && ++this.refusals <= MOST_REFUSALS)
      this.pause(waitAsked(refusal));
    else this.refusals = 0;
    return this.isPaused;
  }

  private pause(askedMs = 0): void {
    const { ports } = this.store.context;
    this.isPaused = true;
    this.resume.within(askedMs || retryDelay(ports, this.refusals));
  }
}
