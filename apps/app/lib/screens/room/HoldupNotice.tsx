import { Button } from "../../components/Button";
import { Banner } from "../../components/layout";
import { askToConfirm } from "../../dialogs/prompts";
import type { RoomHandle, RoomView } from "@alcove/client";

const askToGoOn = (room: RoomHandle) =>
  askToConfirm({
    title: "Go on with the older room?",
    message:
      "Someone who was removed since may be back, and could read what you send. Check the members in Room settings first.",
    action: "Go on",
    isDanger: true,
    onConfirm: () => room.acceptLoss(),
  });

/** Says why a room that is in reach sends nothing. */
export function HoldupNotice({
  room,
  holdup,
}: {
  room: RoomHandle;
  holdup: NonNullable<RoomView["holdup"]>;
}) {
  return holdup === "key-change" ? (
    <Banner
      icon="key-outline"
      text="Messages will send once the room has a new key."
      detail="Its creator's device makes one when it connects."
    />
  ) : (
    <Banner
      isWarning
      icon="key-outline"
      text="The server has this room as it was before its last key change."
      detail="Messages wait until a device that has the change connects."
    >
      <Button
        kind="quiet"
        label="Go on anyway"
        onPress={() => askToGoOn(room)}
      />
    </Banner>
  );
}
