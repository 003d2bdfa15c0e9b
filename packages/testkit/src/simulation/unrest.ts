import { isDeepStrictEqual } from "node:util";
import { areInvitesEnded } from "@alcove/protocol";
import { poll } from "../until";
import { readTruth } from "./truth";
import type { Chronicle, Player } from "./chronicle";
import type { ExposedDevice } from "./weather";

async function workLeft(device: ExposedDevice, roomId: string) {
  const { rooms, backup } = device.parts;
  const room = rooms.get(roomId);
  if (device.view.pendingLeaves.length > 0) return "a leave to send";
  if (!!room !== !!backup.document.rooms[roomId]?.standing.joined)
    return "a backup to follow";
  if (!room || room.store.isClosed) return room && "a room to let go of";
  return room.store.read(({ outbox, adminLog, summary }) => {
    // One that waits for what the server lacks asks again and again.
    if (summary.value.refusal === "behind") return;
    if (room.link === "syncing") return "a log to catch up on";
    if (summary.value.refusal) return;
    if (room.link !== "live") return "no link";
    if (summary.value.entrance) return "a join to finish";
    if (adminLog.value.unconfirmed.length > 0) return "a request to confirm";
    if (summary.value.owesLost) return "records to give back";
    const isOwing =
      outbox.next || outbox.value.some(({ stage }) => stage === "withdrawn");
    if (isOwing) return "an outbox to send";
  });
}

/** What has yet to come to rest. */
async function workOfAll({ players, roomId }: Chronicle): Promise<string[]> {
  const found: string[] = [];
  for (const { device, owner } of players) {
    const work = await workLeft(device, roomId);
    if (work) found.push(`${owner} has ${work}`);
  }
  return found;
}

/** What has yet to come to rest. */
async function unrest(story: Chronicle): Promise<string[]> {
  const { roomId, players, deeds } = story;
  const standingOf = ({ device }: Player) =>
    device.parts.backup.document.rooms[roomId]?.standing;
  const found = deeds.flatMap(({ owner, outcome }) =>
    outcome === "pending" ? `${owner} waits for an answer` : [],
  );
  // Backups are the dearest thing to ask for, so they wait for the rest.
  found.push(...(await workOfAll(story)));
  if (found.length > 0) return found;
  for (const { device } of players) await device.backedUp();
  found.push(...(await workOfAll(story)));
  for (const player of players) {
    // A twin's backup may bring a device, and its outbox, back into the room.
    const twin = players.find(({ owner }) => owner === player.owner);
    if (twin && !isDeepStrictEqual(standingOf(twin), standingOf(player)))
      found.push(`${player.owner}'s backups differ`);
  }
  const { governance } = readTruth(story);
  if (areInvitesEnded(governance) || governance.isRestored)
    found.push("a key change is due");
  return found;
}

/** What a restore can leave that a device finds out only at its next connection. */
async function staleNews(
  story: Chronicle,
  { device, owner }: Player,
  isAtRest: boolean,
) {
  const room = device.parts.rooms.get(story.roomId);
  if (!room || story.restoredAt.length === 0) return;
  const { members } = readTruth(story).governance;
  const { refusal } = room.summary.saved;
  const isTurnedAway = refusal === "not-member" || refusal === "invite-ended";
  if (isTurnedAway && members[story.ids.get(owner) ?? ""])
    return "a stay that is back";
  const { epochs } = (await room.store.state()).ledger.value;
  if (isAtRest && epochs.some((it) => it.hasFalseWrap))
    return "a wrap that was false";
}

/** Does what the screen offers, once no device is left that could give the backup's last epoch back. */
async function acceptLosses(story: Chronicle): Promise<void> {
  const { roomId, players } = story;
  const states = await Promise.all(
    players.flatMap(
      ({ device }) => device.parts.rooms.get(roomId)?.store.state() ?? [],
    ),
  );
  for (const { device } of players) {
    const room = device.parts.rooms.get(roomId);
    const hash = room?.context.backupEntry()?.anchor?.hash ?? "";
    const isHeld = states.some(
      ({ ledger, summary }) => ledger.isFolded(hash) && !summary.saved.refusal,
    );
    room?.describe();
    if (isHeld || room?.view.getState().holdup !== "lost-epoch") continue;
    story.count("goes on without the backup's last epoch");
    await room.acceptLoss();
  }
}

/** A lost hand-over can come back to someone who has left. They return by an old link. */
async function recallHeir(story: Chronicle): Promise<void> {
  const { roomId, players, firstLink } = story;
  const { adminId } = readTruth(story).governance;
  const heirs = players.filter(({ owner }) => story.ids.get(owner) === adminId);
  const hasLeft = heirs.every(
    ({ device }) =>
      !device.parts.rooms.get(roomId) && device.view.pendingLeaves.length === 0,
  );
  const [heir] = heirs;
  if (!hasLeft || !heir || !firstLink || story.restoredAt.length === 0) return;
  story.count("an heir who had left comes back");
  const join = story.begin(heir);
  story.joins.push(join);
  const { membership } = heir.device.messenger;
  await story.follow("join", join, membership.reclaim(firstLink));
}

export async function comeToRest(story: Chronicle): Promise<void> {
  const renewed = new Set<Player>();
  await poll(async () => {
    await acceptLosses(story);
    await recallHeir(story);
    const found = await unrest(story);
    const isAtRest = found.length === 0;
    for (const player of story.players) {
      const news =
        !renewed.has(player) && (await staleNews(story, player, isAtRest));
      if (!news) continue;
      renewed.add(player);
      story.count(`reconnects for ${news}`);
      found.push(news);
      player.device.wire.cut();
    }
    return found;
  }).toEqual([]);
}
