// All that an action could change, as plain data. A case compares the whole of
// it, so that a trace in an unexpected place shows too.
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { Conversation } from "../../room/timeline/conversation";
import { isOpen } from "./scene";

export function countFiles({ folder }) {
  const root = join(folder, "files");
  if (!existsSync(root)) return 0;
  return readdirSync(root, { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile(),
  ).length;
}

async function newestMessages(device, roomId) {
  const { store, link } = device.room(roomId);
  // Not counted as a viewer, which would send frames and wake a stuck queue.
  const conversation = new Conversation({ store, link, countViewer() {} });
  await conversation.open();
  if (conversation.store.getState().hasNewer) await conversation.load(Infinity);
  conversation.close();
  const { rows } = conversation.store.getState();
  return rows.filter((row) => row.kind === "message");
}

export const message = (changes = {}) => ({
  type: "text",
  quote: null,
  chips: [],
  ...changes,
});

async function lookInRoom({ roomId, tag }, device, seen) {
  const rows = await newestMessages(device, roomId);
  const { text, replyTo } = await device.draft(roomId);
  const { ledger, summary, markers } = await device.state(roomId);
  const { info, pending } = device.in(roomId).store.getState();
  const isRead = (ref) =>
    [summary.saved.read, ...Object.values(markers.value)].some(
      (marker) => marker?.seq >= ref.seq,
    );
  const messages = {};
  for (const row of rows.filter((it) => it.text.endsWith(tag))) {
    let name = row.text.slice(0, -tag.length);
    if (name === "meanwhile") seen.hasMeanwhile = true;
    if (name === "meanwhile" || name === "barrier") continue;
    while (messages[name]) name += " again";
    messages[name] = message({
      type: row.type,
      quote: row.quote && (row.quote.excerpt?.replace(tag, "") ?? "lost"),
      chips: row.chips.map(({ emoji, names }) => emoji.repeat(names.length)),
      ...(name === "news" && { isRead: isRead(row.ref) }),
    });
  }
  const unsent = rows.filter(({ tick }) => ["queued", "failed"].includes(tick));
  seen.waiting.push(
    ...unsent.map((row) => `${row.unsentPart} ${row.tick}`),
    ...rows.flatMap(({ chips }) =>
      chips.some((chip) => chip.isPending) ? "chip queued" : [],
    ),
    ...pending.map(({ type, state }) => `${type} ${state}`),
  );
  if (!info) seen.waiting.push("history");
  seen.draft = { text, replyTo: replyTo?.ref.id ?? null };
  seen.room = info && {
    name: info.name,
    retention: info.retention,
    ice: info.ice,
    members: info.members.map(({ name }) => name).sort(),
    admin: info.members.find(({ isAdmin }) => isAdmin).name,
    invites: ledger.value.governance.invites.length,
    messages,
  };
}

export const NO_ROOM = {
  rooms: [],
  room: null,
  draft: { text: "", replyTo: null },
};

/** What one device shows. `waiting` has all that it marks as pending. */
export async function look(scene, device) {
  const { phase, biometricEnabled } = device.account.store.getState();
  if (!isOpen(device)) return { phase };
  // The list is published a timer's turn after a change.
  const listings = device.parts.rooms.all.map((room) => room.listing);
  const { preferences, roomsWithoutReceipts, recentEmoji } = device.view;
  const seen = {
    ...NO_ROOM,
    phase,
    biometricEnabled,
    ...(device === scene.ann && {
      pin: scene.pin,
      hasBiometricKey: !!scene.saboteur.kept,
    }),
    preferences,
    roomsWithoutReceipts,
    recentEmoji,
    files: countFiles(device),
    rooms: listings.map(({ refusal }) => refusal ?? "member"),
    waiting: [
      ...device.view.pendingLeaves.map(() => "leave"),
      ...listings.flatMap((it) =>
        it.isEntering && !it.refusal ? "entering" : [],
      ),
    ],
  };
  if (scene.members.includes(device)) await lookInRoom(scene, device, seen);
  return JSON.parse(JSON.stringify(seen));
}

export async function lookEverywhere(scene) {
  const [ann, twin, bo] = await Promise.all(
    scene.devices.map((device) => look(scene, device)),
  );
  return { ann, twin, bo };
}

/** Where the server's log ends, and what it holds beside the log. */
export function markServer(scene) {
  const [mark] = scene.rows(`SELECT
    (SELECT COALESCE(MAX(head), 0) FROM rooms WHERE id = ?) AS head,
    (SELECT COUNT(*) FROM rooms) AS rooms,
    (SELECT COUNT(*) FROM blobs WHERE expires_at IS NULL) AS blobs`);
  return mark;
}

/** What the server has gained since `mark`, but for the records in `barriers`. */
export function serverSince(scene, mark, barriers) {
  const { rooms, blobs } = markServer(scene);
  const records = scene
    .rows(
      `SELECT id, kind, bytes FROM records
       WHERE room_id = ? AND seq > ${mark.head} ORDER BY seq`,
    )
    .filter(({ id }) => !barriers.includes(id));
  const repeat = (name, count) => Array(Math.max(0, count)).fill(name);
  return {
    records,
    gains: [
      ...repeat("room", rooms - mark.rooms),
      ...repeat("room gone", mark.rooms - rooms),
      ...repeat("blob", blobs - mark.blobs),
      ...repeat("blob gone", mark.blobs - blobs),
      ...records.map(({ kind }) => kind),
    ],
  };
}
