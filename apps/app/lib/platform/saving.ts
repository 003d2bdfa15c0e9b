import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { sinkOf } from "./files";
import type { Decrypt } from "./sharing";

/** Asks for one file. Android 11 and later do not grant Download as a folder. */
export async function save(name: string, decrypt: Decrypt): Promise<void> {
  const { data: uri } = await startActivityAsync(
    "android.intent.action.CREATE_DOCUMENT",
    {
      category: "android.intent.category.OPENABLE",
      // Never the sender's type, whose extension Android would add to the name.
      type: "application/octet-stream",
      extra: { "android.intent.extra.TITLE": name },
    },
  );
  if (!uri) return;
  const file = new File(uri);
  try {
    await decrypt(async () => sinkOf(file));
  } catch (error) {
    // Android has made the file already, unless the user chose one to save over.
    if (file.exists && file.size === 0) file.delete();
    throw error;
  }
}
