import {
  createMutex,
  isRefusal,
  LIMITS,
  readRecord,
  Refusal,
} from "@alcove/protocol";
import { LRUCache } from "lru-cache";
import { reportFailure } from "../report";
import { Batch } from "./batch";
import { collect } from "./purge";
import { RoomStates } from "./roomStates";
import type { Admission, BatchRules, Offer } from "./batch";
import type { Hub, Listener } from "./hub";
import type { Stores } from "./stores";

const HOLD_MS = 5000;

export interface Submission extends Offer {
  author?: Listener;
  /** A callback, so that the ack shares a frame with the same commit's fan-out. */
  settle(outcome: number | Refusal): void;
}

/** Orders records, commits them in groups, and only then tells anyone. */
export class RoomLog {
  readonly states: RoomStates;
  /** Runs between this process's commits, when nothing is half delivered. */
  readonly between = createMutex();
  private readonly rules: BatchRules;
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
    this.rules = {
      seqFloor: stores.now() * 1000,
      isHeld: (epochHash) => this.held.has(epochHash),
      hold: (epochHash) => {
        this.hold(epochHash);
        hub.relay?.send({ about: "hold", epochHash });
      },
    };
  }

  submit(submission: Submission): void {
    this.waiting.push(submission);
    this.draining ??= this.drain();
  }

  hold(epochHash: string): void {
    this.held.set(epochHash, true);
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
        stores.expiryNow(),
      );
      for (const { seq, record } of entries)
        hub.publish(readRecord(record), seq);
      if (!more && hub.positions.has(roomId))
        hub.positions.set(roomId, through);
    }
  }

  async idle(): Promise<void> {
    await this.draining;
    await this.between(() => undefined);
  }

  private async drain(): Promise<void> {
    await new Promise(setImmediate);
    // The next commit starts first, and this one's frames leave while it syncs.
    while (this.waiting.length > 0)
      await this.between(() => this.commit(this.waiting.splice(0)));
    this.draining = undefined;
  }

  private async commit(group: Submission[]): Promise<void> {
    const batch = new Batch(this.stores, this.states, this.rules);
    const outcomes: [Submission, Admission | Refusal][] = [];
    try {
      const roomIds = group.map(({ record }) => record.fields.roomId);
      await this.stores.tables.sql.commitAlone(roomIds, async () => {
        await batch.prepare(group);
        await Promise.all(
          Array.from(batch.states, ([id, state]) =>
            this.deliverUpTo(id, state?.head ?? 0),
          ),
        );
        for (const submission of group) {
          try {
            outcomes.push([submission, await batch.admit(submission)]);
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
      if (!(outcome instanceof Refusal) && outcome.isNew)
        this.announce(submission, outcome.seq);
      submission.settle(outcome instanceof Refusal ? outcome : outcome.seq);
    }
    this.hub.relay?.send({
      about: "heads",
      heads: Array.from(batch.states, ([id, state]) => [id, state?.head ?? 0]),
    });
  }

  private announce({ record, author }: Submission, seq: number): void {
    this.hub.publish(record, seq, author);
    if (record.type === "envelope" && record.fields.class === "receipt")
      this.hub.relay?.send({
        about: "receipt",
        seq,
        record: Buffer.from(record.bytes).toString("base64"),
      });
  }
}
