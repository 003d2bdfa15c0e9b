/** Each instance's live values, and its append-only file with the length in use. */
export const files = new Map<
  string,
  { values: Map<string, unknown>; bytes: Buffer; used: number }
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
const bytesOf = (value) =>
  Buffer.from(value.byteLength >= 0 ? value : String(value));
const entryOf = (key, value) =>
  Buffer.concat([bytesOf(`<${key}>`), bytesOf(value)]);

/** As MMKV::fullWriteback, which leaves the bytes past the new end. */
function compact(file) {
  file.used = 0;
  for (const [key, value] of file.values)
    file.used += entryOf(key, value).copy(file.bytes, file.used);
}

/** As MMKV::expandAndWriteBack: a full file is compacted, and doubled if still tight. */
function append(file, entry) {
  if (file.used + entry.length >= file.bytes.length) {
    compact(file);
    const count = file.values.size + 1;
    const wanted = (file.used + entry.length) * (1 + Math.max(8 / count, 0.5));
    while (wanted >= file.bytes.length)
      file.bytes = Buffer.concat([file.bytes], 2 * file.bytes.length);
  }
  file.used += entry.copy(file.bytes, file.used);
}

export function createMMKV({ id }) {
  const file = files.get(id) ?? {
    values: new Map(),
    bytes: Buffer.alloc(PAGE),
    used: 0,
  };
  files.set(id, file);
  handles.set(file, id);
  const get = (key) => file.values.get(key);
  return {
    get byteSize() {
      return file.used;
    },
    get length() {
      return file.values.size;
    },
    set(key, value) {
      if (ArrayBuffer.isView(value))
        throw new TypeError("MMKV takes an ArrayBuffer, not a view.");
      faults.beforeSet(id);
      append(file, entryOf(key, value));
      file.values.set(key, value);
    },
    getString: get,
    getNumber: get,
    getBuffer: (key) => get(key)?.slice(0),
    contains: (key) => file.values.has(key),
    remove(key) {
      if (file.values.has(key)) append(file, entryOf(key, ""));
      return file.values.delete(key);
    },
    getAllKeys: () => [...file.values.keys()],
    // It cuts the file to one page, and leaves that page's bytes.
    clearAll() {
      file.values.clear();
      Object.assign(file, { used: 0, bytes: file.bytes.subarray(0, PAGE) });
    },
    // As MMKV::trim, which returns early for a file of one page.
    trim() {
      if (file.bytes.length <= PAGE) return;
      compact(file);
      while (file.bytes.length > Math.max(PAGE, 2 * file.used))
        file.bytes = file.bytes.subarray(0, file.bytes.length / 2);
    },
  };
}

export const deleteMMKV = (id) => files.delete(id);
