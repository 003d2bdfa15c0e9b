/** Each instance's live values, its append-only file, and what a rewrite left past its end. */
export const files = new Map<
  string,
  { values: Map<string, unknown>; log: unknown[]; tail: unknown[] }
>();

export const faults = { beforeSet: (_id: string) => {} };

/** The file behind each instance that this run of the app has created. */
const handles = new Map<object, string>();

export const endRun = () => handles.clear();

/** The library calls every instance then, and `deleteMMKV` has freed some. */
export function returnToForeground() {
  for (const [file, id] of handles)
    if (files.get(id) !== file) throw new Error(`Use after free of ${id}.`);
}

const PAGE = 16 * 1024;
const sizeOf = (values) =>
  values.reduce((sum, value) => sum + (value.byteLength ?? 1), 0);

export function createMMKV({ id }) {
  const file = files.get(id) ?? { values: new Map(), log: [], tail: [] };
  files.set(id, file);
  handles.set(file, id);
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
    // It cuts the file to one page, and leaves that page's bytes.
    clearAll() {
      file.values.clear();
      Object.assign(file, { log: [], tail: [...file.log, ...file.tail] });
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
