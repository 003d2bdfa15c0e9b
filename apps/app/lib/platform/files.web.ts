import axios from "axios";
import type { FilePlace, Files, Source } from "@alcove/client";

const ROOT = "attachments";
const create = { create: true };

const storage = () => navigator.storage.getDirectory();
const folderNamed = async (name: string) =>
  (await (await storage()).getDirectoryHandle(ROOT, create)).getDirectoryHandle(
    name,
    create,
  );
const handleAt = async ({ folder, name }: FilePlace, options?: typeof create) =>
  (await folderNamed(folder)).getFileHandle(name, options);

function unlessMissing(error: unknown): undefined {
  if ((error as DOMException).name !== "NotFoundError") throw error;
}

export const sourceOfBlob = (blob: Blob): Source => ({
  size: blob.size,
  read: async (start, length) =>
    new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  close() {},
});

/** In the origin's private file system, which streams to and from the disk. */
export const files: Files = {
  async create(place) {
    const stream = await (await handleAt(place, create)).createWritable();
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
      abort: () => stream.abort().finally(() => files.remove(place)),
    };
  },
  async open(place) {
    const handle = await handleAt(place).catch(unlessMissing);
    return handle ? sourceOfBlob(await handle.getFile()) : null;
  },
  async list(folder) {
    const names: string[] = [];
    for await (const name of (await folderNamed(folder)).keys())
      names.push(name);
    return names;
  },
  // A file that is being written is locked; its writer removes it on being cancelled.
  remove: async ({ folder, name }) =>
    (await folderNamed(folder)).removeEntry(name).catch(() => undefined),
  removeAll: async () =>
    (await storage())
      .removeEntry(ROOT, { recursive: true })
      .catch(() => undefined),

  async upload(place, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.post<ArrayBuffer>(
      url,
      await (await handleAt(place)).getFile(),
      {
        headers,
        signal,
        responseType: "arraybuffer",
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      },
    );
    return { status, body: new Uint8Array(data) };
  },

  async download(place, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.get<
      ReadableStream<Uint8Array<ArrayBuffer>>
    >(url, {
      headers,
      signal,
      adapter: "fetch",
      responseType: "stream",
      validateStatus: null,
    });
    if (status !== 200) return status;
    let total = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(piece, next) {
        onProgress((total += piece.length));
        next.enqueue(piece);
      },
    });
    const file = await (await handleAt(place, create)).createWritable();
    await data.pipeThrough(counter).pipeTo(file as WritableStream, { signal });
    return status;
  },
};
