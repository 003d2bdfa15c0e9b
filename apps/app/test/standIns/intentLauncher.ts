// expo-intent-launcher as patched, with Android's "save as" screen behind it.
import { File, Paths } from "./fileSystem";

export const ResultCode = { Success: -1, Canceled: 0 };

/** What the user does there. They start in Download. */
export const saveScreen = {
  answer: "save" as "save" | "overwrite" | "back",
  folder: Paths.chosen,
};

export async function startActivityAsync(action, { type, category, extra }) {
  if (
    process.env.EXPO_OS !== "android" ||
    action !== "android.intent.action.CREATE_DOCUMENT" ||
    category !== "android.intent.category.OPENABLE" ||
    !type
  )
    throw new Error("No activity found to handle the intent.");
  if (saveScreen.answer === "back") return { resultCode: ResultCode.Canceled };
  const name = extra["android.intent.extra.TITLE"];
  const { uri } =
    saveScreen.answer === "save"
      ? saveScreen.folder.createFile(name, type)
      : new File(saveScreen.folder, name);
  return { resultCode: ResultCode.Success, data: uri };
}
