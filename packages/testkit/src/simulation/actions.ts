// What the players do. Each action is noted with what its user was told.
import { isRelation } from "@alcove/protocol";
import { FOUNDER, LATECOMER } from "./chronicle";
import { lostEpochs, readTruth } from "./truth";
import type {
  Chronicle,
  Leave,
  Message,
  Player,
  Request,
  Wish,
} from "./chronicle";
import type { Dice } from "./dice";
import type { ExposedDevice } from "./weather";
import type { LocalRef, RoomHandle } from "@alcove/client";
import type { Invite, SettingBody } from "@alcove/protocol";

export async function act(story: Chronicle, player: Player, roll: Dice) {
  const { roomId } = story;
  const { device, owner } = player;
  if (!device.messenger.membership.isMember(roomId))
    return owner === LATECOMER && !story.oldLink
      ? undefined
      : getIn(story, player, roll);
  const info = device.info(roomId);
  if (info?.isAdmin && roll(10) < 3) return govern(story, player, roll);
  const choice = roll(100);
  if (choice < 38) return say(story, player);
  if (choice < 46) return changeSetting(story, player, roll);
  if (choice < 93 || info?.isAdmin || owner === FOUNDER)
    return answer(story, player, roll);
  return leave(story, player);
}

export function govern(
  story: Chronicle,
  player: Player,
  roll: Dice,
  isSpared = false,
) {
  const choice = roll(20);
  const ask = (wish: Wish) =>
    request(story, player, wish, isSpared ? undefined : roll);
  if (choice < 3) return ask({ type: "invite" });
  if (choice < 8) return ask({ type: "revoke" });
  if (choice < 11) return ask({ type: "wipe" });
  // A hand-over that misses lost epochs outranks them, or leaves the room two heirs.
  const mayHandOver = choice >= 16 && lostEpochs(story).length === 0;
  const type = mayHandOver ? "hand-over" : "remove";
  const honest = [...story.ids.values()];
  const others = (player.device.info(story.roomId)?.members ?? []).filter(
    ({ isMe, id }) =>
      !isMe &&
      (mayHandOver ? honest.includes(id) : id !== story.ids.get(FOUNDER)),
  );
  const memberId = others[roll(60) % others.length]?.id;
  return memberId && ask({ type, memberId });
}

export function say(story: Chronicle, player: Player, replyTo?: LocalRef) {
  const { device } = player;
  const room = device.in(story.roomId);
  const message: Message = {
    ...story.begin(player),
    text: `Message ${story.messages.length}`,
    quotedId: replyTo?.id,
  };
  story.messages.push(message);
  const queued = room.sendText(message.text, replyTo).then((id) => {
    message.id = id;
  });
  return story.follow("send", message, queued);
}

/** No retention that could run out, which would hide losses. */
function changeSetting({ roomId }: Chronicle, { device }: Player, roll: Dice) {
  const settings: SettingBody[] = [
    { type: "retention", value: roll(2) ? "1y" : "off" },
    { type: "ice", value: [{ urls: [`stun:127.0.0.1:${3000 + roll(99)}`] }] },
    { type: "name", value: `Garden ${roll(99)}` },
  ];
  const setting = settings[roll(device.info(roomId)?.isAdmin ? 3 : 2)];
  return setting && device.in(roomId).changeSetting(setting);
}

async function retry(story: Chronicle, { device }: Player, id: string) {
  const room = device.in(story.roomId);
  // Side by side in the room's lock, so that nothing can come between them.
  await Promise.all([
    device.room(story.roomId).store.read(({ outbox }) => {
      for (const { id: it, body } of outbox.value)
        if (it === id || (isRelation(body) && body.target.id === id))
          story.failed.delete(it);
    }),
    room.retry(id).then(() => story.retries.push(id)),
  ]);
  story.count("retry: done");
}

async function answer(story: Chronicle, player: Player, roll: Dice) {
  const { roomId } = story;
  const { device } = player;
  const room = device.in(roomId);
  const rows = (await device.messages(roomId)).filter(({ key }) =>
    story.messages.some(({ id }) => id === key),
  );
  const failed = rows.find(({ failure }) => failure);
  if (failed && roll(3) === 0) return retry(story, player, failed.key);
  const row = rows[roll(1000) % rows.length];
  const choice = roll(50);
  if (!row) return;
  if (choice < 10) return say(story, player, row.ref);
  if (choice < 27) return room.react(row.ref, roll(3) ? "👍" : "🎉");
  if (choice < 40 || row.author !== null)
    return (await device.read(roomId, row.ref)).close();
  await erase(story, player, row.ref);
}

async function erase(story: Chronicle, { device }: Player, ref: LocalRef) {
  await device.in(story.roomId).deleteMessage(ref);
  story.deleted.add(ref.id);
}

/** Deletes one of the player's own messages. */
export async function regret(story: Chronicle, player: Player, roll: Dice) {
  const rows = await player.device.messages(story.roomId);
  const own = rows.filter(({ author, text }) => author === null && text);
  const row = own[roll(1000) % own.length];
  if (row) await erase(story, player, row.ref);
}

/** The players whose device is running, and takes itself for the admin's. */
export const adminsIn = ({ players, roomId }: Chronicle) =>
  players.filter(
    ({ device }) =>
      !device.isDead &&
      device.messenger.membership.isMember(roomId) &&
      device.info(roomId)?.isAdmin,
  );

export function liveLink(story: Chronicle): Invite | undefined {
  const { roomId } = story;
  return adminsIn(story)
    .find(({ device }) => !device.isAway && device.info(roomId)?.invite)
    ?.device.invite(roomId);
}

async function getIn(story: Chronicle, player: Player, roll: Dice) {
  const { roomId } = story;
  const isTurnedAway = player.device.parts.rooms.get(roomId) !== undefined;
  if (isTurnedAway && roll(6) === 0) return leave(story, player);
  const invite = liveLink(story);
  if (invite) return joinBy(story, player, invite);
  const admin = adminsIn(story).find(({ device }) => !device.isAway);
  return admin && request(story, { ...admin }, { type: "invite" }, roll);
}

export function joinBy(story: Chronicle, player: Player, invite: Invite) {
  const join = story.begin(player);
  story.joins.push(join);
  const { membership } = player.device.messenger;
  return story.follow("join", join, membership.join(invite, player.owner));
}

async function leave(story: Chronicle, player: Player) {
  const { roomId, players } = story;
  const { device, owner } = player;
  const state = await device.state(roomId);
  const { membership } = device.messenger;
  const isContested = players.some(
    (twin) =>
      twin.owner === owner &&
      twin.device !== device &&
      twin.device.parts.rooms.get(roomId)?.summary.saved.entrance,
  );
  const stay = state.ledger.value.governance?.members[state.me.id]?.stay;
  const deed: Leave = {
    ...story.begin(player),
    state,
    stay,
    isContested,
    turnsBefore: readTruth(story).allTurns.length,
    wasOut: !membership.isMember(roomId),
    backupSeq: state.backupEntry()?.standing.seq ?? 0,
  };
  story.leaves.push(deed);
  return story.follow("leave", deed, membership.leave(roomId));
}

function submit(room: RoomHandle, wish: Wish, signal: AbortSignal) {
  switch (wish.type) {
    case "invite":
      return room.makeInvite(signal);
    case "revoke":
      return room.revokeInvite(signal);
    case "wipe":
      return room.wipe(signal);
    case "remove":
      return room.removeMember(wish.memberId, signal);
    case "hand-over":
      return room.handOver(wish.memberId, signal);
  }
}

/** Plans what befalls a request on its way. Returns a way to call that off. */
function waylay(device: ExposedDevice, cancel: () => void, roll: Dice) {
  const [plan, steps] = [roll(10), roll(7)];
  if (plan < 4) return () => {};
  return device.ambush(steps, () => {
    if (plan < 7) return cancel();
    if (plan === 9) return device.failWrites(0, 1 + roll(2));
    device.silence = plan === 7 ? "incoming" : "outgoing";
    setTimeout(cancel, roll(60));
  });
}

/** Without dice, nothing befalls it. */
export async function request(
  story: Chronicle,
  player: Player,
  wish: Wish,
  roll?: Dice,
) {
  const { device } = player;
  const { store, summary } = device.room(story.roomId);
  const room = device.in(story.roomId);
  const deed: Request = {
    ...story.begin(player),
    wish,
    known: null,
    answeredAtSeq: 0,
  };
  story.requests.push(deed);
  story.note(device, `asks to ${Object.values(wish).join(" ").slice(0, 16)}`);
  const controller = new AbortController();
  const cancel = () => {
    const link = device.silence === "none" ? "sound" : "silent";
    if (deed.outcome === "pending") story.count(`cancel on a ${link} link`);
    controller.abort();
  };
  const callOff = roll && waylay(device, cancel, roll);
  // Just ahead of the request in the room's lock, so both see the same.
  store
    .read(({ ledger }) => (deed.known = ledger.value.governance))
    .catch(device.ports.report);
  const answered = submit(room, wish, controller.signal).finally(() => {
    deed.answeredAtSeq = summary.value.controlCursor;
    callOff?.();
  });
  return story.follow(wish.type, deed, answered);
}
