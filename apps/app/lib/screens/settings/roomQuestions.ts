// What the room's creator is asked before a request goes, or goes again.
import { isolate } from "@alcove/protocol";
import { toast } from "../../components/overlays";
import { askToConfirm } from "../../dialogs/prompts";
import type { MemberInfo, RoomHandle } from "@alcove/client";

type Member = Pick<MemberInfo, "id" | "name">;

export const askToWipe = (room: RoomHandle) =>
  askToConfirm({
    title: "Wipe history?",
    message:
      "Every message and file goes from the server and from every member's devices, also those that are offline now. The room and its members stay. This can't be undone.",
    action: "Wipe",
    isDanger: true,
    async onConfirm(signal) {
      await room.wipe(signal);
      toast("History wiped");
    },
  });

export const askToHandOver = (room: RoomHandle, { id, name }: Member) =>
  askToConfirm({
    title: `Hand the room over to ${isolate(name)}?`,
    message:
      "They take your place as its creator: only they can invite, remove, rename and wipe. The invite link ends. You can't take this back.",
    action: "Hand over",
    onConfirm: (signal) => room.handOver(id, signal),
  });

export const askToRemove = (room: RoomHandle, { id, name }: Member) =>
  askToConfirm({
    title: `Remove ${isolate(name)}?`,
    message:
      "The room's key changes, so they can read nothing new. They keep what they already have. The invite link ends too.",
    action: "Remove",
    isDanger: true,
    onConfirm: (signal) => room.removeMember(id, signal),
  });

export const askToRevoke = (room: RoomHandle) =>
  askToConfirm({
    title: "Revoke this link?",
    message:
      "Nobody else can join with it, and the room's key changes. People who have joined stay.",
    action: "Revoke",
    isDanger: true,
    onConfirm: (signal) => room.revokeInvite(signal),
  });
