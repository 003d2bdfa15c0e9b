import { isRefusal } from "@alcove/protocol";
import { attachmentIn } from "../files/naming";
import { failureOf } from "../net/rest";
import { Alarm, coalesce, retryDelay } from "../scheduling";
import { takeEntries, takeEnvelope } from "./intake";
import { nextInLine, sealNext, sealNow, settleOutbox } from "./outbox";
import { needsRotation, nextEpoch } from "./steward";
import type { Room } from "./room";
import type { RoomSession } from "./session";
import type { RoomState } from "./state";
import type { Refusal, Signed } from "@alcove/protocol";

const MOST_REFUSALS = 6;

/** Sends what a live room owes the server, one record at a time. */
export class Courier {
  private isWatching = false;
  private isPaused = false;
  private refusals = 0;
  private lostBlobs = 0;
  private receiptDueAt = 0;
  private readonly resume: Alarm;
  private readonly receiptAlarm: Alarm;

  constructor(
    private readonly room: Room,
    private readonly session: RoomSession,
  ) {
    this.receiptAlarm = new Alarm(room.ports, () => void this.run());
    this.resume = new Alarm(room.ports, () => {
      this.isPaused = false;
      void this.run();
    });
  }

  readonly run = coalesce(async () => {
    try {
      const state = await this.room.state();
      let isBusy = true;
      while (isBusy && this.session.isLive && !this.isPaused)
        // A key change goes first, so that no message reaches someone who left.
        isBusy =
          !state.summary.value.refusal &&
          ((await this.sendEpoch(state)) ||
            (await this.watch(state)) ||
            (await this.sendQueued(state)) ||
            (await this.sendReceipt(state)));
    } catch (error) {
      this.session.fail(error);
    }
  });

  stop(): void {
    this.resume.stop();
    this.receiptAlarm.stop();
  }

  private async watch(state: RoomState): Promise<boolean> {
    const on = this.room.isShown && state.sharesReceipts();
    if (on === this.isWatching) return false;
    const { link } = this.session;
    const { entries } = await link.ask({ type: "watch", roomId: state.id, on });
    this.isWatching = on;
    if (on) await this.session.drain(() => takeEntries(state, entries));
    return true;
  }

  private async sendEpoch(state: RoomState): Promise<boolean> {
    const { governance } = state.ledger.value;
    const { aims, signed } = state.agenda.value;
    const isDue =
      governance?.adminId === state.me.id && needsRotation(governance);
    if (!isDue && !signed && aims.length === 0) return false;
    const record = await this.room.transact(nextEpoch);
    if (!record) return false;
    const outcome = await this.transmit(state, record);
    await this.session.drain(() => {
      if (state.ledger.value.governance?.hash !== record.fields.previous)
        return;
      // Acked but not in our log yet: a wipe's answer can overtake the socket.
      if (typeof outcome === "number") return this.pause();
      state.agenda.edit().signed = null;
      const hasNews = state.ledger.value.governance !== governance;
      if (hasNews || this.mayRetry(outcome)) return;
      const aim = state.agenda.edit().aims.shift();
      if (aim) this.room.abandoned.set(aim.id, outcome);
      this.pause();
    });
    return true;
  }

  private async sendQueued(state: RoomState): Promise<boolean> {
    if (
      state.outbox.value.every((entry) => entry.failure && !entry.isCancelled)
    )
      return false;
    const record = await this.room.transact(sealNext, "quietly");
    if (!record) {
      const waiting = nextInLine(state);
      if (waiting) this.room.attachments.upload(waiting, this.session.link);
      return false;
    }
    const { fields } = record;
    const outcome = await this.transmit(state, record);
    await this.session.drain(async () => {
      if (typeof outcome === "number") {
        if (fields.class === "content")
          await takeEnvelope(state, { seq: outcome, record });
        settleOutbox(state, fields, outcome);
        if (outcome > state.summary.value.cursor)
          state.summary.edit().cursor = outcome;
        return;
      }
      const hasRotated = state.ledger.value.governance?.number !== fields.epoch;
      if (hasRotated || this.mayRetry(outcome)) return;
      const entry = state.outbox.edit().find(({ id }) => id === fields.id);
      const attachment = entry && attachmentIn(entry.body);
      // The blob waited too long to be claimed, so it is uploaded again.
      if (
        attachment &&
        outcome.code === "unknown-blob" &&
        ++this.lostBlobs <= MOST_REFUSALS
      )
        attachment.blobId = "";
      else if (entry) entry.failure = outcome.code;
    });
    return true;
  }

  private async sendReceipt(state: RoomState): Promise<boolean> {
    const { ports } = state;
    const { receipt } = state.summary.value;
    if (!receipt?.isOwed || !state.sharesReceipts()) return false;
    const wait = this.receiptDueAt - ports.clock.elapsed();
    if (wait > 0) {
      this.receiptAlarm.within(wait);
      return false;
    }
    const body = { type: "receipt", readUpTo: receipt.readUpTo } as const;
    const record = sealNow(state, body, ports.crypto.random(16));
    if (!record) return false;
    this.receiptDueAt = ports.clock.elapsed() + ports.pace.receiptBatchMs;
    const outcome = await this.transmit(state, record);
    if (typeof outcome === "number")
      await this.room.transact(() => {
        if (state.summary.value.receipt === receipt)
          state.summary.edit().receipt = { ...receipt, isOwed: false };
      }, "quietly");
    return true;
  }

  /** The record's `seq`, or the refusal of it. Throws if the room is lost. */
  private async transmit(
    state: RoomState,
    record: Signed<"epoch"> | Signed<"envelope">,
  ): Promise<number | Refusal> {
    const { link } = this.session;
    try {
      const seq =
        record.type === "epoch" && record.fields.wipe
          ? await this.requestWipe(state, record)
          : (await link.ask({ type: "send", record: record.bytes })).seq;
      this.refusals = 0;
      return seq;
    } catch (error) {
      if (!isRefusal(error) || isRefusal(error, "not-member", "unknown-room"))
        throw error;
      return error;
    }
  }

  private async requestWipe({ id, me }: RoomState, { bytes }: Signed<"epoch">) {
    const rest = this.room.host.rest();
    const answer = await rest.signed(me, "DELETE", `/rooms/${id}`, bytes);
    if (answer.status !== 200) throw failureOf(answer);
    return 0;
  }

  /** Waits out a refusal that may pass, up to a point. */
  private mayRetry(refusal: Refusal): boolean {
    const mayPass = isRefusal(refusal, "busy", "storage", "unaccounted");
    if (mayPass && ++this.refusals <= MOST_REFUSALS) this.pause();
    else this.refusals = 0;
    return this.isPaused;
  }

  private pause(): void {
    this.isPaused = true;
    this.resume.within(retryDelay(this.room.ports, this.refusals));
  }
}
