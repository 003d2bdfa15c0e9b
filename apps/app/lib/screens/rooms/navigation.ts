import { router, useFocusEffect } from "expo-router";
import type { Href } from "expo-router";

/** Opens a screen straight above the room list, whatever was open before. */
export function openFromList(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}

export const openRoom = (id: string) => openFromList(`/room/${id}`);

const returnToList = () => router.dismissTo("/");

/** For a room that is gone. A redirect would leave its other screens for Back to find. */
export function ReturnToList() {
  useFocusEffect(returnToList);
  return null;
}
