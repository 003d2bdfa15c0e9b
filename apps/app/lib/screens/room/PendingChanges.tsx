import { isolate } from "@alcove/protocol";
import { Button } from "../../components/Button";
import { Delayed } from "../../components/Delayed";
import { Banner } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { openDialog } from "../../dialogs/stack";
import { notSentText } from "../../wording";
import { InviteSheet } from "../rooms/InviteSheet";
import {
  askToHandOver,
  askToRemove,
  askToRevoke,
  askToWipe,
} from "../settings/roomQuestions";
import type { PendingChange, RoomHandle } from "@alcove/client";

const SUBJECTS: Record<PendingChange["type"], string> = {
  name: "The room's new name",
  nickname: "Your new nickname",
  retention: "The change of retention",
  ice: "The change of TURN servers",
  invite: "Making a new link",
  revoke: "Revoking the link",
  remove: "Removing",
  "hand-over": "Handing the room over to",
  wipe: "The wipe",
};

function describe(change: PendingChange): string {
  const name = "member" in change && change.member?.name;
  const subject = SUBJECTS[change.type] + (name ? ` ${isolate(name)}` : "");
  switch (change.state) {
    case "queued":
      return `${subject} is waiting to be sent.`;
    case "failed":
      return `${subject} wasn't sent. ${change.failure ? notSentText(change.failure) : ""}`;
    case "unconfirmed":
      return `${subject} may or may not have happened. Alcove will find out when the server answers, and won't send it again.`;
    case "missed":
      return `${subject} didn't go through.`;
  }
}

function tryAgain(room: RoomHandle, change: PendingChange): void {
  if (!("member" in change)) room.retry(change.id).catch(toastFailure);
  else if (change.member)
    (change.type === "remove" ? askToRemove : askToHandOver)(
      room,
      change.member,
    );
  else if (change.type === "invite") openDialog(<InviteSheet room={room} />);
  else (change.type === "wipe" ? askToWipe : askToRevoke)(room);
}

function Notice({ room, change }: { room: RoomHandle; change: PendingChange }) {
  const isQueued = change.state === "queued";
  return (
    <Banner
      icon={isQueued ? "time-outline" : "alert-circle-outline"}
      text={describe(change)}
    >
      {change.state !== "unconfirmed" && (
        <Button
          kind="quiet"
          label={isQueued ? "Cancel" : "Dismiss"}
          onPress={() => room.discard(change.id).catch(toastFailure)}
        />
      )}
      {change.canRetry && (
        <Button
          kind="quiet"
          label="Try again"
          onPress={() => tryAgain(room, change)}
        />
      )}
    </Banner>
  );
}

/** What was asked of the room on this device, and has not happened. */
export function PendingChanges({
  room,
  changes,
}: {
  room: RoomHandle;
  changes: PendingChange[];
}) {
  return changes.map((change) => {
    const notice = <Notice key={change.id} room={room} change={change} />;
    return change.state === "queued" ? (
      <Delayed key={change.id}>{notice}</Delayed>
    ) : (
      notice
    );
  });
}
