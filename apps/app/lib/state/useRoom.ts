import { RoomActions } from "@alcove/client";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useMessenger, useMessengerView } from "./account";
import type { Room } from "@alcove/client";

/** The room that the route names, if this identity is in it. */
export function useRouteRoom(): Room | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isListed = useMessengerView(({ rooms }) =>
    rooms.some((room) => room.id === id),
  );
  const { rooms } = useMessenger();
  return isListed ? rooms.get(id) : undefined;
}

export function useRoom(room: Room) {
  return {
    info: useStore(room.info),
    listing: useMessengerView(({ rooms }) =>
      rooms.find(({ id }) => id === room.id),
    ),
    actions: useMemo(() => new RoomActions(room), [room]),
  };
}
