import { ClientError } from "@alcove/client";
import { openDB } from "idb";
import type { Bytes } from "@alcove/protocol";
import type { DBSchema, IDBPDatabase } from "idb";

interface Schema extends DBSchema {
  cells: { key: [shelf: string, name: string]; value: Bytes };
  files: { key: [folder: string, name: string, index: number]; value: Bytes };
  secrets: {
    key: string;
    value: { key: CryptoKey; iv: Uint8Array<ArrayBuffer>; cipher: ArrayBuffer };
  };
}

type Database = IDBPDatabase<Schema>;

let opening: Promise<Database> | undefined;
let hasOpened = false;

async function open(): Promise<Database> {
  let isErased = false;
  const database = await openDB<Schema>("alcove", 2, {
    upgrade(created, _from, _to, transaction) {
      // Going on in an empty database would store scraps that nothing can open.
      if ((isErased = hasOpened)) {
        transaction.done.catch(() => undefined);
        return transaction.abort();
      }
      for (const name of ["cells", "files", "secrets"] as const)
        if (!created.objectStoreNames.contains(name))
          created.createObjectStore(name);
    },
  }).catch((error: unknown) => {
    throw isErased ? new ClientError("device-erased") : error;
  });
  hasOpened = true;
  return database;
}

/** A browser may close the connection at any time, so a failure gets one more try on a new one. */
export async function withDatabase<T>(
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const tried = (opening ??= open());
  try {
    return await work(await tried);
  } catch (error) {
    if (Object(error).name === "QuotaExceededError") throw error;
    if (opening === tried) {
      tried.then(
        (database) => database.close(),
        () => undefined,
      );
      opening = open();
    }
    return work(await opening);
  }
}
