// Like the real ones, each leaves its result in a folder of its own.
import { linkSync, readFileSync, writeFileSync } from "node:fs";
import { Directory, File, Paths } from "./fileSystem";

const isIos = process.env.EXPO_OS === "ios";

export const library = {
  next: Buffer.alloc(0),
  /** How the app that received each share reads it. */
  shared: [] as (() => Buffer)[],
};
let made = 0;

function newFile(parent: Directory, name: string) {
  const folder = new Directory(parent, name);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, `${++made}`);
}

function written(parent: Directory, name: string, bytes: Buffer | string) {
  const { path, uri } = newFile(parent, name);
  writeFileSync(path, bytes);
  return uri;
}

const cached = written.bind(null, Paths.cache);

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  // iOS makes a copy of its own first. Android gives the user's file.
  const given = isIos
    ? written(Paths.temporary, "org.alcove.app-Inbox", library.next)
    : written(Paths.originals, "Picked", library.next);
  const asset = {
    uri: copyToCacheDirectory ? cached("DocumentPicker", library.next) : given,
    name: "notes.txt",
    mimeType: "text/plain",
    size: library.next.length,
  };
  return { assets: [asset] };
}

export const launchImageLibraryAsync = async () => ({
  assets: [
    {
      uri: cached("ImagePicker", library.next),
      fileName: "IMG_1.HEIC",
      mimeType: "image/heic",
      fileSize: library.next.length,
    },
  ],
});

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };
export const ImageManipulator = {
  manipulate() {
    let size = { width: 3000, height: 4000 };
    const saveAsync = async ({ format }) => ({
      ...size,
      uri: cached("ImageManipulator", `${format} of ${size.width}`),
    });
    const context = {
      resize: (wanted) => ((size = wanted), context),
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    };
    return context;
  },
};

export async function shareAsync(uri, { mimeType = "" } = {}) {
  const { path } = new File(uri);
  // As URLConnection.guessContentTypeFromName does on Android 7.
  if (!isIos && /#.*\./.test(path)) throw new Error("Failed to share the file");
  // iOS does this when the name lacks the type's usual extension, as ".jpg" does.
  if (isIos && mimeType)
    linkSync(path, newFile(Paths.cache, "expo-sharing-tmp").path);
  // iOS returns once the receiver is done. On Android it may read at any time.
  const early = isIos && readFileSync(path);
  library.shared.push(() => early || readFileSync(path));
}
