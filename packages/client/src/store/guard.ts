import { errorCode, storageCode, storageError } from "../errors";
import type { StorageCode } from "../errors";
import type { Ports } from "../ports";

/**
 * The same ports, but every failure of storage has a code, and `show` hears of
 * it even if no caller is waiting. The next write that lands clears it.
 */
export function guardStorage(
  ports: Ports,
  show: (failure: StorageCode | null) => void,
): Ports {
  const { disk, secrets, files } = ports;
  async function guarded<T>(use: () => Promise<T>): Promise<T> {
    try {
      return await use();
    } catch (cause) {
      const error = storageError(cause);
      show(storageCode(error));
      throw error;
    }
  }
  const written = (write: () => Promise<void>) =>
    guarded(write).then(() => show(null));

  return {
    ...ports,
    disk: {
      read: (shelf, name) => guarded(() => disk.read(shelf, name)),
      write: (changes, erase) => written(() => disk.write(changes, erase)),
      destroy: (shelf) => guarded(() => disk.destroy(shelf)),
      destroyAll: () => guarded(() => disk.destroyAll()),
    },
    secrets: {
      get: (name) => guarded(() => secrets.get(name)),
      set: (name, value) => written(() => secrets.set(name, value)),
      remove: (name) => guarded(() => secrets.remove(name)),
    },
    files: {
      list: (folder) => guarded(() => files.list(folder)),
      remove: (place) => guarded(() => files.remove(place)),
      removeAll: () => guarded(() => files.removeAll()),
      // These fail for one file or for the link, which their callers tell apart.
      create: (place) => files.create(place),
      open: (place) => files.open(place),
      upload: (place, transfer) => files.upload(place, transfer),
      download: (place, transfer) => files.download(place, transfer),
    },
    report(error) {
      if (storageCode(error)) show(storageCode(error));
      else if (errorCode(error) !== "closed") ports.report(error);
    },
  };
}
