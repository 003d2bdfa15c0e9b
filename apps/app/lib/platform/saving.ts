import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { sinkOf } from "./files";
import type { Decrypt } from "./sharing";

/**
 * Android's own type for the extension, and never the sender's. With any other
 * it adds an extension, or names a second copy "plan.pdf (1)", which nothing opens.
 */
function typeOf(name: string): string {
  // Android finds no extension in a name with spaces or accents.
  const [extension = ""] = /\.\w+$/.exec(name) ?? [];
  const { type } = new File(Paths.cache, `file${extension}`);
  return type || "application/octet-stream";
}

/** Asks for one file. Android 11 and later do not grant Download as a folder. */
export async function save(name: string, decrypt: Decrypt): Promise<void> {
  const { data: uri } = await startActivityAsync(
    "android.intent.action.CREATE_DOCUMENT",
    {
      category: "android.intent.category.OPENABLE",
      type: typeOf(name),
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
