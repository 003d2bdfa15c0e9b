import { openDB } from "idb";
import type { Bytes } from "@alcove/protocol";
import type { DBSchema, IDBPDatabase } from "idb";

interface Schema extends DBSchema {
  cells: { key: [shelf: string, name: string]; value: Bytes };
  secrets: {
    key: string;
    value: { key: CryptoKey; iv: Uint8Array<ArrayBuffer>; cipher: ArrayBuffer };
  };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

export const database = () =>
  (opening ??= openDB<Schema>("alcove", 1, {
    upgrade(created) {
      created.createObjectStore("cells");
      created.createObjectStore("secrets");
    },
  }));
