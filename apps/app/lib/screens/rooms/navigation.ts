import { router } from "expo-router";
import type { Href } from "expo-router";

/** Opens a screen straight above the room list, whatever was open before. */
export function openFromList(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}

export const openRoom = (id: string) => openFromList(`/room/${id}`);
