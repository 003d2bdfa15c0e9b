import { isRefusal, Refusal } from "@alcove/protocol";
import { LRUCache } from "lru-cache";
import { reportFailure } from "../report";
import { Batch } from "./batch";
import { collect } from "./purge";
import { RoomStates } from "./roomStates";
import type { Admission, BatchRules, Offer } from "./batch";
import type { Hub, Listener } from "./hub";
import type { Stores } from "./purge";

const HOLD_MS = 5000;

export interface Submission extends Offer {
  author?: Listener;
  /** A callback, so that the ack shares a frame with the same commit's fan-out. */
  settle(outcome: number | Refusal): void;
}

/** Orders records, commits them in groups, and only then tells anyone. */
export class RoomLog {
  readonly states: RoomStates;
  private readonly rules: BatchRules;
  private waiting: Submission[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  private draining: Promise<void> | undefined;

  constructor(
    private readonly stores: Stores,
    private readonly hub: Hub,
  ) {
    this.states = new RoomStates(stores.tables);
    this.rules = {
      seqFloor: stores.now() * 1000,
      held: new LRUCache<string, true>({ max: 1000, ttl: HOLD_MS }),
    };
  }

  submit(submission: Submission): void {
    this.waiting.push(submission);
    this.draining ??= this.drain();
  }

  /** Runs between commits, so that what it reads is all that has been delivered. */
  between<T>(read: () => Promise<T>): Promise<T> {
    const result = this.turn.then(read);
    this.turn = result.catch(() => undefined);
    return result;
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await new Promise(setImmediate);
      const group = this.waiting;
      this.waiting = [];
      await this.between(() => this.commit(group));
    }
    this.draining = undefined;
  }

  private async commit(group: Submission[]): Promise<void> {
    const batch = new Batch(this.stores, this.states, this.rules);
    const outcomes: [Submission, Admission | Refusal][] = [];
    try {
      for (const submission of group) {
        const outcome = await batch
          .admit(submission)
          .catch((error: unknown) => {
            if (isRefusal(error)) return error;
            throw error;
          });
        outcomes.push([submission, outcome]);
      }
      await this.stores.tables.sql.commit(batch.statements());
    } catch (error) {
      reportFailure("Writing to the database", error);
      for (const submission of group) submission.settle(new Refusal("storage"));
      return;
    }
    if (batch.erases)
      await collect(this.stores).catch((error: unknown) =>
        reportFailure("Erasing", error),
      );
    for (const [roomId, room] of batch.rooms)
      this.states.remember(roomId, room);
    for (const [submission, outcome] of outcomes) {
      if (outcome instanceof Refusal) submission.settle(outcome);
      else {
        if (outcome.isNew)
          this.hub.publish(submission.record, outcome, submission.author);
        submission.settle(outcome.seq);
      }
    }
  }
}
