import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FilePlace, Files, Sink, Source } from "@alcove/client";

const root = () => new Directory(Paths.document, "attachments");
const fileAt = ({ folder, name }: FilePlace) => new File(root(), folder, name);

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// Through a handle: `File.slice` reads the whole file.
export function sourceOf(file: File): Source {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export function sinkOf(file: File): Sink {
  // Only a file that is saved over is truncated: Google Drive refuses that mode.
  const handle = file.open(file.size ? FileMode.Truncate : FileMode.WriteOnly);
  return {
    write: (bytes) => handle.writeBytes(new Uint8Array(bytes)),
    close: async () => handle.close(),
    async abort() {
      handle.close();
      removeIfThere(file);
    },
  };
}

export const files: Files = {
  async create(place) {
    fileAt(place).create({ intermediates: true, overwrite: true });
    return sinkOf(fileAt(place));
  },
  open: async (place) =>
    fileAt(place).exists ? sourceOf(fileAt(place)) : null,
  async list(name) {
    const folder = new Directory(root(), name);
    return folder.exists ? folder.list().map((file) => file.name) : [];
  },
  remove: async (place) => removeIfThere(fileAt(place)),
  removeAll: async () => removeIfThere(root()),

  async upload(place, { url, headers, signal, onProgress }) {
    const { status, body } = await fileAt(place).upload(url, {
      headers,
      signal,
      httpMethod: "POST",
      sessionType: "foreground",
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return { status, body: new TextEncoder().encode(body) };
  },

  async download(place, { url, headers, signal, onProgress }) {
    fileAt(place).parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    try {
      await File.downloadFileAsync(url, fileAt(place), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return 200;
    } catch (error) {
      // Both platforms give a bad status only in the error's text.
      const [, status] = /status:? (\d{3})\b/i.exec(String(error)) ?? [];
      if (status) return Number(status);
      throw error;
    }
  },
};
