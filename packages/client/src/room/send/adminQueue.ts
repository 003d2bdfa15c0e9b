// The admin's requests are tried while their caller waits, and never later.
//
// A ping goes first, so that a stalled link is given nothing. Just before the
// signed epoch leaves, the request is saved as unconfirmed, and only the log
// settles it: either the epoch is there, or another has its number, which makes
// it void for good. If neither is so, or if the server refused it, a plain key
// change is sent to take that number. A request that turns out void with nobody
// waiting is kept as missed, for the admin to be asked again.
import { readRecord, recordHash, toHex } from "@alcove/protocol";
import { ClientError, throwIfCancelled } from "../../errors";
import { isUpToDate } from "../store/anchor";
import { requireWritable } from "../store/state";
import { isMet, maySign, obstacleTo, requestFor } from "./adminRequests";
import {
  hasJoinsToSettle,
  hasSettingsToSettle,
  mustRotate,
  shouldRotate,
  signEpoch,
} from "./epochs";
import type { SocketSession } from "../../net/socketSession";
import type { AdminRequest } from "../store/adminLog";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { AdminAction } from "./adminRequests";
import type { Governance, Signed } from "@alcove/protocol";

const SETTLE_SETTINGS_EVERY_MS = 10 * 60_000;

/** A request whose caller is waiting. */
class Attempt {
  stage: "probing" | "ready" | "sent" = "probing";
  /** What went wrong on the way, to tell once the request is known to be void. */
  failure: Error = new ClientError("unreachable");
  /** Aborted when the caller has its answer. */
  readonly over = new AbortController();

  constructor(
    readonly request: AdminRequest,
    private readonly answer: (error?: Error) => void,
  ) {}

  finish(error?: Error): void {
    this.over.abort();
    this.answer(error);
  }

  /** Once the epoch has left, nobody can say that it will not happen. */
  giveUp(code: "cancelled" | "unreachable" | "read-only"): void {
    this.finish(new ClientError(this.stage === "sent" ? "unconfirmed" : code));
  }
}

/** An epoch to send, and the request that it is for, if any. */
export interface EpochTurn {
  record: Signed<"epoch">;
  attempt?: Attempt;
}

export class AdminQueue {
  private readonly attempts = new Map<string, Attempt>();
  /** The epoch whose successor the server would not take. */
  private declinedAt = "";
  private settingsSettledAt = -Infinity;
  private lastJoins: { joins: Governance["joins"]; at: number } | undefined;

  constructor(private readonly store: RoomStore) {}

  /** Resolves when the log shows it done. Any failure but `unconfirmed` is final. */
  async submit(
    action: AdminAction,
    socket: SocketSession | undefined,
    signal?: AbortSignal,
  ): Promise<void> {
    const { store, attempts } = this;
    const { crypto, pace } = store.context.ports;
    const id = toHex(crypto.random(8));
    const request = await store.read((state) => {
      requireWritable(state);
      return requestFor(state, id, action);
    });
    throwIfCancelled(signal);
    if (!socket || socket.isClosed)
      throw new ClientError(store.context.mismatch() ?? "unreachable");
    await new Promise<void>((resolve, reject) => {
      const cancel = () => attempt.giveUp("cancelled");
      const timer = setTimeout(
        () => attempt.giveUp("unreachable"),
        pace.adminTimeoutMs,
      );
      const attempt = new Attempt(request, (error) => {
        if (!attempts.delete(id)) return;
        clearTimeout(timer);
        signal?.removeEventListener("abort", cancel);
        store.notify();
        if (error) reject(error);
        else resolve();
      });
      attempts.set(id, attempt);
      signal?.addEventListener("abort", cancel);
      void socket.ended.then(
        () => attempt.stage === "sent" || attempt.giveUp("unreachable"),
      );
      socket.ask({ type: "ping" }).then(() => {
        attempt.stage = "ready";
        store.notify();
      }, attempt.finish.bind(attempt));
    });
  }

  isAwaited(id: string): boolean {
    return this.attempts.has(id);
  }

  /** For a room that has closed, or turned read-only. */
  giveUpAll(): void {
    for (const attempt of this.attempts.values()) attempt.giveUp("read-only");
  }

  /** Without a disk, a request that has not left cannot be saved, and so cannot leave. */
  failUnsent(error: Error): void {
    for (const attempt of this.attempts.values())
      if (attempt.stage !== "sent") attempt.finish(error);
  }

  isDue(state: RoomState): boolean {
    const { governance } = state.ledger.value;
    const { unconfirmed, missed, rotation } = state.adminLog.value;
    return (
      this.ready().length + unconfirmed.length > 0 ||
      rotation !== null ||
      missed.some((request) => isMet(state, request)) ||
      (!!governance && this.wantsRotation(state, governance))
    );
  }

  /** How long until an epoch is due for the joins since the last. Infinity if it is not to be. */
  joinsDueIn({ ledger, me, ports }: RoomState): number {
    const { governance } = ledger.value;
    if (governance?.adminId !== me.id || !hasJoinsToSettle(governance))
      return Infinity;
    const now = ports.clock.elapsed();
    if (this.lastJoins?.joins !== governance.joins)
      this.lastJoins = { joins: governance.joins, at: now };
    return this.lastJoins.at + ports.pace.joinsQuietMs - now;
  }

  /** Settles what the log has decided, and signs what is to go next. In a transaction. */
  async next(state: RoomState): Promise<EpochTurn | null> {
    const { ledger, adminLog, me, ports } = state;
    const { governance } = ledger.value;
    if (!governance) return null;
    this.settle(state, governance.number);
    const { rotation, unconfirmed } = adminLog.value;
    const earlier = rotation && readRecord(rotation);
    if (
      earlier?.type === "epoch" &&
      earlier.version > 1 &&
      earlier.fields.previous === governance.hash
    )
      return { record: earlier };
    adminLog.setRotation(null);
    if (governance.adminId !== me.id || !maySign(governance)) return null;

    const [attempt] = this.ready();
    const isOwed =
      unconfirmed.length > 0 || this.wantsRotation(state, governance);
    if (!attempt && !isOwed) return null;
    if (hasSettingsToSettle(state, governance))
      this.settingsSettledAt = ports.clock.elapsed();
    const record = await signEpoch(state, governance, attempt?.request);
    const hash = recordHash(ports.crypto, record);
    if (attempt)
      adminLog.markUnconfirmed(attempt.request, record.fields.number, hash);
    else adminLog.setRotation(record.bytes);
    return { record, attempt };
  }

  /** The epoch is not in the log. With `error`, it is not tried again. In a transaction. */
  withdraw(state: RoomState, { record, attempt }: EpochTurn, error?: Error) {
    const { adminLog, ledger, ports } = state;
    if (attempt) {
      const { number } = record.fields;
      const hash = recordHash(ports.crypto, record);
      if (attempt.stage === "sent")
        adminLog.setRefused([...adminLog.value.refused, { number, hash }]);
      if (this.isAwaited(attempt.request.id) || attempt.stage !== "sent")
        adminLog.forget(attempt.request.id);
      else adminLog.markMissed(attempt.request);
      attempt.stage = "ready";
      if (error) attempt.finish(error);
      return;
    }
    adminLog.setRotation(null);
    // The server holds the room up until the epoch is signed again.
    if (!error) return void (this.settingsSettledAt = -Infinity);
    // A server that takes no key change must not hold up messages for ever.
    this.declinedAt = ledger.value.governance?.hash ?? "";
    this.settle(state, record.fields.number);
  }

  private wantsRotation(state: RoomState, governance: Governance): boolean {
    const { adminLog, me, ports } = state;
    if (governance.adminId !== me.id || !maySign(governance)) return false;
    if (!isUpToDate(state)) return false;
    if (mustRotate(state, governance)) return true;
    if (this.declinedAt === governance.hash) return false;
    const sinceSettings = ports.clock.elapsed() - this.settingsSettledAt;
    return (
      adminLog.value.refused.some(({ number }) => number > governance.number) ||
      shouldRotate(state, governance) ||
      this.joinsDueIn(state) <= 0 ||
      (sinceSettings > SETTLE_SETTINGS_EVERY_MS &&
        hasSettingsToSettle(state, governance))
    );
  }

  private ready(): Attempt[] {
    return [...this.attempts.values()].filter(({ stage }) => stage === "ready");
  }

  /** Answers each request that no epoch after number `decided` can change. */
  private settle(state: RoomState, decided: number): void {
    const { adminLog, ledger } = state;
    for (const { request, number, hash } of adminLog.value.unconfirmed) {
      if (number > decided) continue;
      const attempt = this.attempts.get(request.id);
      const isDone = ledger.isFolded(hash) || isMet(state, request);
      if (isDone || attempt) adminLog.forget(request.id);
      else adminLog.markMissed(request);
      attempt?.finish(
        isDone ? undefined : (obstacleTo(state, request) ?? attempt.failure),
      );
    }
    const { refused } = adminLog.value;
    const unnamed = refused.filter(({ hash }) => !ledger.isMerged(hash));
    if (unnamed.length < refused.length) adminLog.setRefused(unnamed);
    for (const request of adminLog.value.missed)
      if (isMet(state, request)) adminLog.forget(request.id);
    for (const attempt of this.ready()) {
      const obstacle = obstacleTo(state, attempt.request);
      if (isMet(state, attempt.request)) attempt.finish();
      else if (obstacle) attempt.finish(obstacle);
    }
  }
}
