/** Each instance's live values, and its append-only file. */
export const files = new Map<
  string,
  { values: Map<string, unknown>; log: unknown[] }
>();

export const faults = { beforeSet: (_id: string) => {} };

export function createMMKV({ id }) {
  const file = files.get(id) ?? { values: new Map(), log: [] };
  files.set(id, file);
  const get = (key) => file.values.get(key);
  const trim = () => void (file.log = [...file.values.values()]);
  return {
    set(key, value) {
      if (ArrayBuffer.isView(value))
        throw new TypeError("MMKV takes an ArrayBuffer, not a view.");
      faults.beforeSet(id);
      file.values.set(key, value);
      file.log.push(value);
    },
    getString: get,
    getBuffer: (key) => get(key)?.slice(0),
    contains: (key) => file.values.has(key),
    remove: (key) => file.values.delete(key),
    getAllKeys: () => [...file.values.keys()],
    clearAll: () => (file.values.clear(), trim()),
    trim,
  };
}

export const deleteMMKV = (id) => files.delete(id);
