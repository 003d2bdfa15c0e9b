import { blobSize, derive, shortHash } from "@alcove/protocol";
import { createStore } from "zustand/vanilla";
import type { FilePlace, Transfer } from "../../ports";
import type { RoomContext } from "../context";
import type { RoomStore } from "../store/roomStore";
import type { Watcher } from "./cipher";
import type { Bytes } from "@alcove/protocol";

export const folderOf = ({ ports, master, id }: RoomContext) =>
  shortHash(derive(ports.crypto, master, "files-folder", id));

/** A room's uploads and downloads that are under way, by `fileNameOf`. */
export class Transfers {
  /** How far each has come, from 0 to 1. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly running = new Map<string, AbortController>();

  constructor(private readonly store: RoomStore) {}

  get names(): string[] {
    return [...this.running.keys()];
  }

  isRunning(name: string): boolean {
    return this.running.has(name);
  }

  cancel(name: string): void {
    this.running.get(name)?.abort();
  }

  place(name: string): FilePlace {
    return { folder: folderOf(this.store.context), name };
  }

  /** Signs the request that moves a file of `size` plain bytes. */
  async prepare(
    request: { method: string; path: string; bodyHash: Bytes; size: number },
    { signal, onProgress }: Watcher,
  ): Promise<Transfer> {
    const { method, path, bodyHash, size } = request;
    const { me, rest } = await this.store.state();
    return {
      ...(await rest().prepare(me, method, path, bodyHash)),
      signal,
      onProgress: (bytes) => onProgress(bytes / blobSize(size)),
    };
  }

  async track(
    name: string,
    work: (watcher: Watcher) => Promise<void>,
    controller = new AbortController(),
  ): Promise<void> {
    const onProgress = (fraction: number) => {
      const rounded = Math.floor(Math.min(fraction, 1) * 100) / 100;
      if (
        this.running.get(name) === controller &&
        rounded !== this.progress.getState()[name]
      )
        this.progress.setState({ [name]: rounded });
    };
    this.running.set(name, controller);
    onProgress(0);
    try {
      await work({ signal: controller.signal, onProgress });
    } finally {
      this.running.delete(name);
      this.progress.setState(({ [name]: _done, ...others }) => others, true);
    }
  }
}
