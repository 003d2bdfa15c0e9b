import { unwrap } from "idb";
import { database } from "./database.web";
import type { Disk } from "@alcove/client";

export const openDisk = (): Disk => ({
  read: async (shelf, name) => (await database()).get("cells", [shelf, name]),
  async write(changes) {
    const transaction = (await database()).transaction("cells", "readwrite");
    // Unwrapped: a promise for each of hundreds of puts is wasted work.
    const cells = unwrap(transaction.store);
    for (const { shelf, name, value } of changes)
      if (value) cells.put(value, [shelf, name]);
      else cells.delete([shelf, name]);
    transaction.commit();
    await transaction.done;
  },
  destroy: async (shelf) =>
    (await database()).delete("cells", IDBKeyRange.bound([shelf], [shelf, []])),
  destroyAll: async () => (await database()).clear("cells"),
});
