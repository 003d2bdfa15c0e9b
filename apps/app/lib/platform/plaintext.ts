import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { removeIfThere, sinkOf, sourceOf } from "./files";
import type { Sink, Source } from "@alcove/client";

const SHARING = "Sharing";
/** Where the pickers, the image manipulator and `share` leave their copies. */
const CACHES = ["DocumentPicker", "ImagePicker", "ImageManipulator", SHARING];

/** Fills the sink that it asks for with a decrypted file. */
export type Decrypt = (openSink: () => Promise<Sink>) => Promise<void>;

/** The only places where a file is in the clear: on its way in, and on its way out. */
export interface Plaintext {
  open(uri: string): Promise<Source>;
  discard(uri: string): void;
  /** Removes what a crash may have left. */
  sweep(): void;
  save(name: string, mime: string, decrypt: Decrypt): Promise<void>;
  share:
    ((name: string, mime: string, decrypt: Decrypt) => Promise<void>) | null;
}

export const plaintext: Plaintext = {
  open: async (uri) => sourceOf(new File(uri)),
  discard(uri) {
    // Never the user's own file, should a picker hand over the original.
    if (CACHES.some((name) => uri.includes(`/${name}/`)))
      removeIfThere(new File(uri));
  },
  sweep() {
    for (const name of CACHES) removeIfThere(new Directory(Paths.cache, name));
  },
  async save(name, mime, decrypt) {
    // It rejects when the user backs out.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    if (folder)
      await decrypt(async () => sinkOf(folder.createFile(name, mime)));
  },
  async share(name, mimeType, decrypt) {
    const file = new File(Paths.cache, SHARING, name);
    try {
      await decrypt(async () => {
        file.create({ intermediates: true, overwrite: true });
        return sinkOf(file);
      });
      await shareAsync(file.uri, { mimeType });
    } finally {
      removeIfThere(file);
    }
  },
};
