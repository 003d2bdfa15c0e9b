import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { removeIfThere, sourceOf } from "./files";
import { save } from "./saving";
import { share, SHARING } from "./sharing";
import type { Decrypt } from "./sharing";
import type { Source } from "@alcove/client";
import type { DocumentPickerAsset } from "expo-document-picker";

const PICKED = "Picked";
/** Where `take`, the photo picker, the image manipulator and `share` leave their copies. */
const CACHES = [PICKED, "ImagePicker", "ImageManipulator", SHARING];
/** The end of the name of the folder where iOS copies a picked file. */
const INBOX = "-Inbox";

const isIos = Platform.OS === "ios";
let taken = 0;

/** The only places where a file is in the clear: on its way in, and on its way out. */
export interface Plaintext {
  /** Makes what the document picker gave into a file that can be opened and discarded. */
  take(asset: DocumentPickerAsset): Promise<string>;
  open(uri: string): Promise<Source>;
  discard(uri: string): void;
  /** Removes every copy, such as those that a crash has left. */
  sweep(): void;
  save(name: string, decrypt: Decrypt): Promise<void>;
  share: ((name: string, decrypt: Decrypt) => Promise<void>) | null;
}

export const plaintext: Plaintext = {
  async take({ uri }) {
    const copy = new File(Paths.cache, PICKED, String(++taken));
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      // iOS hands over a copy, and Android the user's own file.
      await (isIos ? new File(uri).move(copy) : new File(uri).copy(copy));
    } catch (error) {
      removeIfThere(copy);
      throw error;
    }
    return copy.uri;
  },
  open: async (uri) => sourceOf(new File(uri)),
  discard(uri) {
    // Never the user's own file.
    const isCopy =
      uri.startsWith("file:") &&
      (uri.includes(`${INBOX}/`) ||
        CACHES.some((name) => uri.includes(`/${name}/`)));
    if (!isCopy) return;
    removeIfThere(new File(uri));
    // On iOS a picked document can be a package, which is a folder.
    if (isIos) removeIfThere(new Directory(uri));
  },
  sweep() {
    for (const name of CACHES) removeIfThere(new Directory(Paths.cache, name));
  },
  save,
  share,
};
