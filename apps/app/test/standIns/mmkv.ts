/** Each instance's live values, its append-only file, and what a rewrite left past its end. */
export const files = new Map<
  string,
  { values: Map<string, unknown>; log: unknown[]; tail: unknown[] }
>();

export const faults = { beforeSet: (_id: string) => {} };

const PAGE = 16 * 1024;
const sizeOf = (values) =>
  values.reduce((sum, value) => sum + (value.byteLength ?? 1), 0);

export function createMMKV({ id }) {
  const file = files.get(id) ?? { values: new Map(), log: [], tail: [] };
  files.set(id, file);
  const get = (key) => file.values.get(key);
  return {
    get byteSize() {
      return sizeOf(file.log);
    },
    set(key, value) {
      if (ArrayBuffer.isView(value))
        throw new TypeError("MMKV takes an ArrayBuffer, not a view.");
      faults.beforeSet(id);
      file.values.set(key, value);
      file.log.push(value);
      if (sizeOf([value]) >= sizeOf(file.tail)) file.tail = [];
    },
    getString: get,
    getBuffer: (key) => get(key)?.slice(0),
    contains: (key) => file.values.has(key),
    remove: (key) => file.values.delete(key),
    getAllKeys: () => [...file.values.keys()],
    clearAll() {
      file.values.clear();
      Object.assign(file, { log: [], tail: [] });
    },
    // As MMKV::trim, which returns early for a file of one page.
    trim() {
      if (sizeOf(file.log) <= PAGE) return;
      const live = [...file.values.values()];
      file.tail = file.log.filter((value) => !live.includes(value));
      file.log = live;
    },
  };
}

export const deleteMMKV = (id) => files.delete(id);
