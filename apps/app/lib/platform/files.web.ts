import { ClientError } from "@alcove/client";
import axios from "axios";
import {
  eraseFormerFiles,
  listFormerFiles,
  moveFormerFiles,
  openFormerFile,
  removeFormerFile,
} from "./formerFiles.web";
import {
  blobOf,
  createFile,
  listFiles,
  openFile,
  removeFile,
  removeFiles,
  writableOf,
} from "./pieces.web";
import type { Files } from "@alcove/client";

export const files: Files = {
  create: createFile,
  async open(place) {
    await moveFormerFiles();
    return (await openFile(place)) ?? openFormerFile(place);
  },
  async list(folder) {
    const former = await listFormerFiles(folder);
    return [...new Set([...former, ...(await listFiles(folder))])];
  },
  remove: (place) => removeFormerFile(place).then(() => removeFile(place)),
  removeAll: () => eraseFormerFiles().finally(removeFiles),

  async upload(place, { url, headers, signal, onProgress }) {
    const source = await files.open(place);
    if (!source) throw new ClientError("file-gone");
    const { status, data } = await axios.post<ArrayBuffer>(
      url,
      await blobOf(source),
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
    const { status, data } = await axios.get<ReadableStream<Uint8Array>>(url, {
      headers,
      signal,
      adapter: "fetch",
      responseType: "stream",
      validateStatus: null,
    });
    if (status !== 200) return status;
    const sink = await files.create(place);
    let total = 0;
    const write = (bytes: Uint8Array) => {
      onProgress((total += bytes.length));
      return sink.write(bytes);
    };
    await data.pipeTo(writableOf({ ...sink, write }), { signal });
    return status;
  },
};
