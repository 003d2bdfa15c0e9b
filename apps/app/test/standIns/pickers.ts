// Like the real ones, each leaves its result in a cache folder of its own.
import { readFileSync, writeFileSync } from "node:fs";
import { Directory, Paths } from "./fileSystem";

export const library = { next: Buffer.alloc(0), shared: [] as Buffer[] };
let made = 0;

function cached(folder: string, bytes: Buffer | string) {
  const { uri } = new Directory(Paths.cache, folder).createFile(`${++made}`);
  writeFileSync(uri, bytes);
  return uri;
}

export const getDocumentAsync = async () => ({
  assets: [
    {
      uri: cached("DocumentPicker", library.next),
      name: "notes.txt",
      mimeType: "text/plain",
      size: library.next.length,
    },
  ],
});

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

export const shareAsync = async (uri) =>
  void library.shared.push(readFileSync(uri));
