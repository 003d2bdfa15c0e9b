// expo-file-system's calls, on a real folder and real HTTP.
import * as fs from "node:fs";
import { basename, dirname, extname, join, parse } from "node:path";
import { folderFiles, scratchFolder } from "@alcove/testkit";

const root = scratchFolder();
afterAll(() => fs.rmSync(root, { recursive: true }));

const transfers = folderFiles("/");

const isAndroid = process.env.EXPO_OS === "android";

/** As `Paths.join`, which escapes little more than the URL parser does. */
function joinUri([first, ...rest]: string[]) {
  const url = new URL(first);
  const escaped = rest.map((part) =>
    part.replace(/[%?# ]/g, encodeURIComponent),
  );
  url.pathname = join(url.pathname, ...escaped);
  return url.href;
}

/** Native code escapes every reserved character. */
const nativeUri = (path: string) =>
  `file://${path.split("/").map(encodeURIComponent).join("/")}`;

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = joinUri(
      parts.map((part) => (typeof part === "string" ? part : part.uri)),
    );
  }
  /** Where it is in the real folder. */
  get path() {
    // Android parses a file's URI with java.net.URI.
    if (isAndroid && /[[\]]/.test(this.uri))
      throw new Error("Illegal character in path.");
    return decodeURIComponent(new URL(this.uri).pathname);
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    const found = fs.statSync(this.path, { throwIfNoEntry: false });
    return found?.isDirectory() === this instanceof Directory;
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

/** Android's MimeTypeMap. */
const TYPES = { ".txt": "text/plain", ".pdf": "application/pdf" };
const typeOf = (name: string) => TYPES[extname(name).toLowerCase()] ?? null;

/** A document provider takes a name's extension as one only if it fits the type. */
function splitName(name: string, mime: string) {
  if (typeOf(name) === mime) return parse(name);
  const ext = Object.keys(TYPES).find((key) => TYPES[key] === mime) ?? "";
  return { name, ext };
}

export class Directory extends Entry {
  /** The user wants Download, which Android 11 and later do not grant as a folder. */
  static async pickDirectoryAsync() {
    if (isAndroid) throw new Error("The picker was cancelled.");
    return Paths.chosen;
  }

  create({ intermediates = false, idempotent = false }) {
    if (this.exists && !idempotent) throw new Error("It already exists.");
    fs.mkdirSync(this.path, { recursive: intermediates || idempotent });
  }
  list() {
    return fs
      .readdirSync(this.path)
      .map((name) => new File(nativeUri(join(this.path, name))));
  }
  createFile(name: string, mime: string | null) {
    const named = (text: string) => new File(nativeUri(join(this.path, text)));
    let file = named(name);
    // Android's document provider adds the type's extension, and numbers a taken name.
    if (this.uri.startsWith("content:")) {
      const { name: stem, ext } = splitName(name, mime ?? "text/plain");
      file = named(stem + ext);
      for (let copy = 1; file.exists; copy++)
        file = named(`${stem} (${copy})${ext}`);
    }
    file.create({ overwrite: isAndroid });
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
    return { folder: dirname(this.path), name: this.name };
  }
  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  /** Android finds no extension in a name with unusual characters. */
  get type() {
    return /^[\w.()%-]+$/.test(this.name) ? typeOf(this.name) : null;
  }
  create({ intermediates = false, overwrite = false }) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }
  async copy(to: File) {
    fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL);
  }
  async move(to: File) {
    await this.copy(to);
    this.delete();
    this.uri = to.uri;
  }
  open(mode: string) {
    if (mode === FileMode.Truncate && this.path.startsWith(Paths.drive.path))
      throw new Error(`Unsupported mode: ${mode}`);
    const descriptor = fs.openSync(
      this.path,
      mode === FileMode.ReadOnly ? "r" : "r+",
    );
    if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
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

export const FileMode = { ReadOnly: "r", WriteOnly: "w", Truncate: "wt" };

function place(name: string, isUsers = false) {
  const path = join(root, name);
  fs.mkdirSync(path);
  const scheme = isUsers && isAndroid ? "content://documents" : "file://";
  return new Directory(scheme + path);
}

export const Paths = {
  document: place("document"),
  cache: place("cache"),
  // The rest are not the library's: iOS's temporary folder, and three of the user's.
  temporary: place("tmp"),
  originals: place("originals", true),
  chosen: place("chosen", true),
  /** Google Drive's document provider, which refuses to truncate. */
  drive: place("drive", true),
};
