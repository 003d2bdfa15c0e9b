// Every change to a room is a transaction: it runs alone, and is saved in one
// write. If the work throws or the write fails, memory goes back to what the
// disk has. Listeners hear only of what is saved, and cannot fail it.
import { createMutex } from "@alcove/protocol";
import { ClientError } from "../../errors";
import { commit } from "../../store/sealedStore";
import { eraseExpired } from "./expiry";
import { loadRoomState, openHistory } from "./state";
import type { SealedStore } from "../../store/sealedStore";
import type { RoomContext } from "../context";
import type { RoomState } from "./state";
import type { Summary } from "./summary";

/** The pages around the reader. */
const CACHED_VALUES = 150;

type Work<T> = (state: RoomState) => Promise<T> | T;

interface TransactOptions {
  /** False for a change that no screen shows. */
  notify?: boolean;
  /** Its changes go in the same write. The caller holds its lock, and rolls it back. */
  alongWith?: SealedStore;
}

export interface RoomStoreHooks {
  /** Brings what is computed from the state up to date, before it is saved. */
  derive(state: RoomState): Promise<void>;
  /** Changes were undone. It runs before any other work can. */
  rolledBack(error: unknown): void;
}

/** A room's stored state, and the lock that guards it. */
export class RoomStore {
  /** Run in order after each change, while the lock is still held. */
  readonly listeners = new Set<Work<void>>();
  isClosed = false;
  private loading: Promise<RoomState> | undefined;
  private readonly mutex = createMutex();

  constructor(
    readonly context: RoomContext,
    private readonly values: SealedStore,
    readonly summary: Summary,
    private readonly hooks: RoomStoreHooks,
  ) {}

  get isLoaded(): boolean {
    return this.loading !== undefined;
  }

  /** Loaded on first use, so that the room list needs summaries only. */
  state(): Promise<RoomState> {
    return (this.loading ??= loadRoomState(
      this.context,
      this.values,
      this.summary,
    ).catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    }));
  }

  /** Runs `work`, which changes nothing, between transactions. */
  read<T>(work: Work<T>): Promise<T> {
    return this.mutex(async () => {
      if (this.isClosed) throw new ClientError("closed");
      return work(await this.state());
    });
  }

  /** Runs `work` alone, and saves all that it changed or none of it. */
  transact<T>(work: Work<T>, options: TransactOptions = {}): Promise<T> {
    return this.atomically(async (state) => {
      await eraseExpired(state);
      // What `defer` left is not this work's to lose.
      if (this.hasChanges(state)) await this.save(state, {});
      const result = await work(state);
      await this.save(state, options);
      return result;
    });
  }

  /** Like `transact`, but the saving is left to the next one. */
  defer(work: Work<void>): Promise<void> {
    return this.atomically(work);
  }

  /** Saves what `defer` left, and erases what has expired. */
  flush(): Promise<void> {
    return this.transact(() => undefined);
  }

  /** Tells the listeners of a change that lies outside the stored state. */
  notify(): void {
    this.read((state) => this.tell(state)).catch(this.context.ports.report);
  }

  close(): Promise<void> {
    return this.mutex(() => void (this.isClosed = true));
  }

  /** Removes the room's values, in one write with what `work` changes in `home`. */
  erase(home: SealedStore, work: Work<void>): Promise<void> {
    return this.atomically(async (state) => {
      await work(state);
      const { summary, ledger, outbox, markers, draft, adminLog } = state;
      for (const value of [summary, ledger, outbox, markers, draft, adminLog])
        value.remove();
      await commit(state.ports, [this.values, home], { erase: true });
      this.isClosed = true;
    });
  }

  private atomically<T>(work: Work<T>): Promise<T> {
    return this.read(async (state) => {
      try {
        return await work(state);
      } catch (error) {
        if (this.hasChanges(state)) {
          this.values.rollBack();
          state.history = openHistory(state, this.summary);
          this.hooks.rolledBack(error);
        }
        throw error;
      }
    });
  }

  private hasChanges({ history }: RoomState): boolean {
    return this.values.changed.size + history.values.changed.size > 0;
  }

  private async save(
    state: RoomState,
    { notify = true, alongWith }: TransactOptions,
  ): Promise<void> {
    if (!this.hasChanges(state)) return;
    await eraseExpired(state);
    const { ports, slices, history, summary } = state;
    const erase = history.hasErased;
    if (notify || erase) await this.hooks.derive(state);
    if (history.values.changed.size > 0) summary.saveWithHistory();
    const stores = [
      this.values,
      history.values,
      ...(alongWith ? [alongWith] : []),
    ];
    await commit(ports, stores, { erase, slices });
    history.hasErased = false;
    history.values.shrink(CACHED_VALUES);
    if (notify || erase) await this.tell(state);
  }

  private async tell(state: RoomState): Promise<void> {
    for (const listener of this.listeners)
      try {
        await listener(state);
      } catch (error) {
        state.ports.report(error);
      }
  }
}
