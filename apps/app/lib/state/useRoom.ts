import { useLocalSearchParams } from "expo-router";
import { useStore } from "zustand";
import { useMessenger, useMessengerView } from "./account";
import type { RoomHandle } from "@alcove/client";

/** The room that the route names, if this identity is in it. */
export function useRouteRoom(): RoomHandle | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isListed = useMessengerView(({ rooms }) =>
    rooms.some((room) => room.id === id),
  );
  const messenger = useMessenger();
  return isListed ? messenger.room(id) : undefined;
}

export function useRoom(room: RoomHandle) {
  return {
    ...useStore(room.store),
    listing: useMessengerView(({ rooms }) =>
      rooms.find(({ id }) => id === room.id),
    ),
  };
}
