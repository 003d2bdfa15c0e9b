import { createMMKV } from "react-native-mmkv";

const stored = createMMKV({ id: "notes" });

/** Unsealed values that are needed before unlocking. Never user content. */
export const notes = {
  getItem: (name: string) => stored.getString(name) ?? null,
  setItem: (name: string, value: string) => stored.set(name, value),
  removeItem: (name: string) => void stored.remove(name),
};
