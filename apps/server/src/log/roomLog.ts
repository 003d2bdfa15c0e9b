import {
  createMutex,
  isRefusal,
  LIMITS,
  memberIdOf,
  readRecord,
  Refusal,
} from "@alcove/protocol";
import { LRUCache } from "lru-cache";
import { crypto } from "../crypto";
import { WHOLE_LOG } from "../db/repositories/horizons";
import { reportFailure } from "../report";
import { admitControl, admitHead } from "./admitControl";
import { admitEnvelope } from "./admitEnvelope";
import { Batch } from "./batch";
import { forReader } from "./entries";
import { collect } from "./purge";
import { RoomStates } from "./roomStates";
import type { Admission, BatchRules, Offer } from "./batch";
import type { Delivery, Hub, Listener } from "./hub";
import type { Stores } from "./stores";
import type { LogEntry } from "@alcove/protocol";

const HOLD_MS = 10_000;

export interface Submission extends Offer {
  author?: Listener;
  /** A callback, so that the ack shares a frame with the same commit's fan-out. */
  settle(outcome: Admission | Refusal): void;
}

function admit(batch: Batch, offer: Offer): Promise<Admission> | Admission {
  const { roomId, record, returned } = offer;
  if (record?.type === "envelope")
    return admitEnvelope(batch, record, returned);
  if (record) return admitControl(batch, record, offer);
  if (returned) return admitHead(batch, roomId, returned);
  throw new Refusal("malformed");
}

/** Orders records, commits them in groups, and only then tells anyone. */
export class RoomLog {
  readonly states: RoomStates;
  /** Runs between this process's commits, when nothing is half delivered. */
  readonly between = createMutex();
  private rules: BatchRules | undefined;
  private readonly held = new LRUCache<string, true>({
    max: 1000,
    ttl: HOLD_MS,
  });
  private waiting: Submission[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly stores: Stores,
    private readonly hub: Hub,
  ) {
    this.states = new RoomStates(stores.tables);
  }

  submit(submission: Submission): void {
    this.waiting.push(submission);
    this.draining ??= this.drain();
  }

  hold(name: string): void {
    this.held.set(name, true);
  }

  /** Reads from the log what another process wrote. Call it `between` commits. */
  async deliverUpTo(roomId: string, through: number): Promise<void> {
    const { hub, stores } = this;
    for (
      let after;
      (after = hub.positions.get(roomId) ?? Infinity) < through;
    ) {
      const range = {
        roomId,
        after,
        through,
        stream: "all",
        from: "oldest",
        limit: LIMITS.pageRecords,
      } as const;
      const { entries, more } = await stores.tables.records.page(
        range,
        WHOLE_LOG,
        stores.expiryNow(),
      );
      const read = await forReader(stores.tables, roomId, entries, WHOLE_LOG);
      for (const entry of read) hub.publish(await this.deliveryOf(entry));
      if (!more && hub.positions.has(roomId))
        hub.positions.set(roomId, through);
    }
  }

  async idle(): Promise<void> {
    await this.draining;
    await this.between(() => undefined);
  }

  private async deliveryOf({
    seq,
    was,
    ...entry
  }: LogEntry): Promise<Delivery> {
    const record = readRecord(entry.record);
    if (record.type === "envelope" || record.type === "join")
      return { seq, was, record };
    const { roomId } = record.fields;
    let exits =
      record.type === "epoch"
        ? record.fields.removed
        : [memberIdOf(crypto, record.fields.signingKey)];
    // Whom a lost record puts out depends on what came before it.
    if (was !== undefined) {
      const [state] = await this.states.loadAll([roomId]);
      exits = Array.from(
        this.hub.subscriptionsTo(roomId),
        (it) => it.memberId,
      ).filter((id) => !state?.governance.members[id]);
    }
    const wraps = await this.stores.tables.annexes.wrapsOfEpoch(roomId, seq);
    return { seq, was, record, exits, wraps };
  }

  private async loadRules(): Promise<BatchRules> {
    return (this.rules ??= {
      boot: (await this.stores.tables.rooms.lastBoot()) + 1,
      isHeld: (name) => this.held.has(name),
      hold: (name) => {
        this.hold(name);
        this.hub.relay?.send({ about: "hold", name });
      },
    });
  }

  private async drain(): Promise<void> {
    await new Promise(setImmediate);
    // The next commit starts first, and this one's frames leave while it syncs.
    while (this.waiting.length > 0)
      await this.between(() => this.commit(this.waiting.splice(0)));
    this.draining = undefined;
  }

  private async commit(group: Submission[]): Promise<void> {
    let batch: Batch;
    const outcomes: [Submission, Admission | Refusal][] = [];
    try {
      batch = new Batch(this.stores, this.states, await this.loadRules());
      const roomIds = group.map(({ roomId }) => roomId);
      await this.stores.tables.sql.commitAlone(roomIds, async () => {
        await batch.prepare(group);
        await Promise.all(
          Array.from(batch.states, ([id, state]) =>
            this.deliverUpTo(id, state?.head ?? 0),
          ),
        );
        for (const submission of group) {
          try {
            outcomes.push([submission, await admit(batch, submission)]);
          } catch (error) {
            if (!isRefusal(error)) throw error;
            outcomes.push([submission, error]);
          }
        }
        return batch.statements();
      });
    } catch (error) {
      reportFailure("Writing to the database", error);
      for (const submission of group) submission.settle(new Refusal("storage"));
      return;
    }
    if (batch.erases)
      await collect(this.stores).catch((error: unknown) =>
        reportFailure("Erasing", error),
      );
    for (const [roomId, state] of batch.states)
      this.states.remember(roomId, state);
    for (const [submission, outcome] of outcomes) {
      if (!(outcome instanceof Refusal) && outcome.delivery)
        this.announce(outcome.delivery, submission.author);
      submission.settle(outcome);
    }
    this.hub.relay?.send({
      about: "heads",
      heads: Array.from(batch.states, ([id, state]) => [id, state?.head ?? 0]),
    });
  }

  private announce(delivery: Delivery, author?: Listener): void {
    const { record, seq } = delivery;
    this.hub.publish(delivery, author);
    if (record.type === "envelope" && record.fields.class === "receipt")
      this.hub.relay?.send({
        about: "receipt",
        seq,
        record: Buffer.from(record.bytes).toString("base64"),
      });
  }
}
