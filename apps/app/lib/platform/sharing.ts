import { Directory, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { removeIfThere, sinkOf } from "./files";
import type { Sink } from "@alcove/client";

/** Fills the sink that it asks for with a decrypted file. */
export type Decrypt = (openSink: () => Promise<Sink>) => Promise<void>;

export const SHARING = "Sharing";
export const SHARED_KEPT_MS = 10 * 60_000;

/** Hands a decrypted copy to another app, and removes it once that app has had its time. */
export async function share(name: string, decrypt: Decrypt): Promise<void> {
  // A path of its own: an earlier receiver may still read, and keeps its grant.
  const folder = new Directory(Paths.cache, SHARING, String(Date.now()));
  const remove = () => removeIfThere(folder);
  try {
    folder.create({ intermediates: true });
    // `new File` leaves brackets in the URI, which Android then cannot parse.
    // Android 7 throws as it guesses the type of a name with a "#".
    const file = folder.createFile(name.replace(/#/g, "_"), null);
    await decrypt(async () => sinkOf(file));
    // Given a type, iOS links the file into a folder that outlasts the share.
    await shareAsync(file.uri);
  } catch (error) {
    remove();
    throw error;
  }
  // Android's sheet returns before the receiver has read. While this timer is
  // stopped in the background, the alarm in plugins/SharingSweeper.kt stands in.
  if (Platform.OS === "android") setTimeout(remove, SHARED_KEPT_MS);
  else remove();
}
