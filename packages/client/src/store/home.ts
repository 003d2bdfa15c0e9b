import { createMutex } from "@alcove/protocol";
import { ClientError } from "../errors";
import { commit, HOME_SHELF, SealedStore } from "./sealedStore";
import type { Ports } from "../ports";
import type { VaultKey } from "./sealedStore";

/** The values that belong to the identity as a whole, and their lock. */
export class HomeStore {
  readonly values: SealedStore;
  /** Runs after each transaction that saved something, however it then ended. */
  onSaved = () => {};
  private isClosed = false;
  private readonly mutex = createMutex();

  constructor(
    private readonly ports: Ports,
    private readonly key: VaultKey,
  ) {
    this.values = this.separate();
  }

  /** A store on the same shelf for one room, whose changes commit apart from these. */
  separate(): SealedStore {
    return new SealedStore(this.ports, { id: HOME_SHELF, key: this.key });
  }

  /**
   * Runs `work` alone, and saves all that it changed or none of it. It may take
   * a room's lock. A room's transaction never waits for this one.
   */
  transact<T>(work: () => Promise<T> | T): Promise<T> {
    return this.mutex(async () => {
      if (this.isClosed) throw new ClientError("closed");
      const { commits } = this.values;
      try {
        const result = await work();
        await commit(this.ports, [this.values]);
        return result;
      } catch (error) {
        this.values.rollBack();
        throw error;
      } finally {
        if (this.values.commits > commits) this.onSaved();
      }
    });
  }

  close(): Promise<void> {
    return this.mutex(() => void (this.isClosed = true));
  }
}
