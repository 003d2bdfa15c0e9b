import { create } from "zustand";
import { durability } from "../platform/durability";
import type { Remedy } from "../platform/durability";

/** What would keep the browser from erasing this identity, if anything is needed. */
export const useStorageRemedy = create<Remedy | null>(() => null);

export async function requestDurableStorage(): Promise<Remedy | null> {
  const remedy = await durability.request();
  useStorageRemedy.setState(remedy, true);
  return remedy;
}
