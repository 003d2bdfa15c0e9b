// expo-file-system's calls, on a real folder and real HTTP.
import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";
import { folderFiles, scratchFolder } from "@alcove/testkit";

const root = scratchFolder();
afterAll(() => fs.rmSync(root, { recursive: true }));

const transfers = folderFiles("/");

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = join(
      ...parts.map((part) => (typeof part === "string" ? part : part.uri)),
    );
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = async () => Paths.chosen;

  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
  createFile(name: string) {
    const file = new File(this, name);
    file.create({ intermediates: true });
    return file;
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, file: File, { onProgress, ...options }) {
    const status = await transfers.download(file.place, {
      url,
      ...options,
      onProgress: (bytesWritten) => onProgress({ bytesWritten }),
    });
    if (status !== 200) throw new Error(`response has status: ${status}`);
  }

  get place() {
    return { folder: dirname(this.uri), name: this.name };
  }
  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  create({ intermediates }) {
    if (intermediates) this.parentDirectory.create();
    fs.writeFileSync(this.uri, "");
  }
  open(mode: string) {
    const descriptor = fs.openSync(
      this.uri,
      mode === FileMode.ReadOnly ? "r" : "r+",
    );
    return {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(
          0,
          fs.readSync(descriptor, bytes, 0, length, this.offset),
        );
      },
      writeBytes: async (bytes) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
  async upload(url, { onProgress, ...options }) {
    const { status, body } = await transfers.upload(this.place, {
      url,
      ...options,
      onProgress: (bytesSent) => onProgress({ bytesSent }),
    });
    return { status, body: String(body) };
  }
}

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };
export const Paths = {
  document: new Directory(root, "document"),
  cache: new Directory(root, "cache"),
  chosen: new Directory(root, "chosen"),
};
