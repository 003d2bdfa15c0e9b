import { createMMKV } from "react-native-mmkv";

const stored = createMMKV({ id: "notes" });

/** Values outside the sealed store, read and written at once. Never user content in the clear. */
export const notes = {
  getItem: (name: string) => stored.getString(name) ?? null,
  setItem: (name: string, value: string) => stored.set(name, value),
  removeItem: (name: string) => void stored.remove(name),
};
