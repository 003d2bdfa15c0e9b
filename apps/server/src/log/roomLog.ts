import { isRefusal, Refusal } from "@alcove/protocol";
import { LRUCache } from "lru-cache";
import { reportFailure } from "../report";
import { Batch } from "./batch";
import { RoomStates } from "./roomStates";
import type { Tables } from "../db/tables";
import type { Admission, BatchRules } from "./batch";
import type { Hub, Listener } from "./hub";
import type { LogRecord } from "@alcove/protocol";

const HOLD_MS = 5000;

export interface Submission {
  record: LogRecord;
  isRepair?: boolean;
  author?: Listener;
  /** A callback, so that the ack shares a frame with the same commit's fan-out. */
  settle(outcome: number | Refusal): void;
}

/** Orders records, commits them in groups, and only then tells anyone. */
export class RoomLog {
  readonly states: RoomStates;
  private readonly rules: BatchRules;
  private waiting: Submission[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly tables: Tables,
    private readonly hub: Hub,
    bootTime: number,
  ) {
    this.states = new RoomStates(tables);
    this.rules = {
      seqFloor: bootTime * 1000,
      held: new LRUCache<string, true>({ max: 1000, ttl: HOLD_MS }),
    };
  }

  submit(submission: Submission): void {
    this.waiting.push(submission);
    this.draining ??= this.drain();
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await new Promise(setImmediate);
      const group = this.waiting;
      this.waiting = [];
      await this.commit(group);
    }
    this.draining = undefined;
  }

  private async commit(group: Submission[]): Promise<void> {
    const batch = new Batch(this.tables, this.states, this.rules);
    const outcomes: [Submission, Admission | Refusal][] = [];
    try {
      for (const submission of group) {
        const outcome = await batch
          .admit(submission.record, submission.isRepair ?? false)
          .catch((error: unknown) => {
            if (isRefusal(error)) return error;
            throw error;
          });
        outcomes.push([submission, outcome]);
      }
      await this.tables.sql.commit(batch.statements());
    } catch (error) {
      reportFailure("Writing to the database", error);
      for (const submission of group) submission.settle(new Refusal("storage"));
      return;
    }
    if (batch.erases)
      await this.tables.sql
        .scrub()
        .catch((error: unknown) => reportFailure("Scrubbing", error));
    for (const [roomId, room] of batch.rooms) this.states.set(roomId, room);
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
