import { unwrap } from "idb";
import { withDatabase } from "./database.web";
import type { Disk } from "@alcove/client";

export const openDisk = (): Disk => ({
  read: (shelf, name) =>
    withDatabase((database) => database.get("cells", [shelf, name])),
  write: (changes) =>
    withDatabase(async (database) => {
      const transaction = database.transaction("cells", "readwrite");
      // Unwrapped: a promise for each of hundreds of puts is wasted work.
      const cells = unwrap(transaction.store);
      try {
        for (const { shelf, name, value } of changes)
          if (value) cells.put(value, [shelf, name]);
          else cells.delete([shelf, name]);
      } catch (error) {
        // Otherwise the puts before it would commit by themselves.
        transaction.done.catch(() => undefined);
        transaction.abort();
        throw error;
      }
      transaction.commit();
      await transaction.done;
    }),
  destroy: (shelf) =>
    withDatabase((database) =>
      database.delete("cells", IDBKeyRange.bound([shelf], [shelf, []])),
    ),
  destroyAll: () => withDatabase((database) => database.clear("cells")),
});
