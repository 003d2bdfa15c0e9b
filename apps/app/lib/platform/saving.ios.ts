import { Directory, File } from "expo-file-system";
import { sinkOf } from "./files";
import type { Decrypt } from "./sharing";

/** iOS refuses a name that is taken. */
function freeName(folder: Directory, name: string): string {
  let free = name;
  for (let copy = 1; new File(folder, free).exists; copy++)
    free = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  return free;
}

export async function save(name: string, decrypt: Decrypt): Promise<void> {
  // It rejects when the user backs out.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (!folder) return;
  await decrypt(async () =>
    sinkOf(folder.createFile(freeName(folder, name), null)),
  );
}
