// Every member's device shows the log's history, and all show it alike.
import assert from "node:assert/strict";
import { isExpired, isUnread } from "@alcove/client/testing";
import { wrongChips } from "./chips";
import { LAST_NAME } from "./chronicle";
import { hasMoved, isForAll } from "./ending";
import type { Player } from "./chronicle";
import type { Ending } from "./ending";
import type { ExposedDevice } from "./weather";
import type { RoomState } from "@alcove/client/testing";

/** The messages that a device shows from the log, without those it has yet to send. */
async function logged({ roomId }: Ending, device: ExposedDevice) {
  return (await device.messages(roomId)).flatMap((row) =>
    row.ref.seq === "queued" ? [] : { ...row, seq: row.ref.seq },
  );
}

/**
 * The mark of a deleted message stays where each device had it. And of the marks
 * at one place only one is drawn, while a member can claim any place for theirs.
 */
function isLooseMark(ending: Ending, id: string, place: number): boolean {
  // Without the delete's key, only a device that had the message gets a mark.
  const isSealed = ending.opened.some(
    ({ body, ...row }) =>
      body.type === "delete" &&
      body.target.id === id &&
      !isForAll(ending, row.id),
  );
  const isPiled = ending.opened.some(
    ({ body }) =>
      body.type === "delete" &&
      body.target.seq === place &&
      body.target.id !== id,
  );
  return (
    ending.story.deleted.has(id) &&
    (isPiled || isSealed || hasMoved(ending, id))
  );
}

async function sight(ending: Ending, device: ExposedDevice) {
  const { story } = ending;
  const isSettled = (id: string) =>
    isForAll(ending, id) && !hasMoved(ending, id);
  return (await logged(ending, device))
    .filter(({ key }) => story.messages.some(({ id }) => id === key))
    .filter(
      ({ key, seq }) => isForAll(ending, key) && !isLooseMark(ending, key, seq),
    )
    .map(({ ref, text, quote }) => ({
      ref,
      text,
      quote: quote && [
        quote.ref.id,
        isSettled(quote.ref.id) &&
          !isLooseMark(ending, quote.ref.id, Number(quote.ref.seq)) && [
            quote.ref.seq,
            quote.state,
          ],
      ],
    }));
}

/** Every row by a player, sent or not, is a message that its user was told had been taken. */
export async function checkTexts(ending: Ending, { device }: Player) {
  const { story, roomId, taken } = ending;
  if (!device.parts.rooms.get(roomId)) return;
  const { history } = await device.state(roomId);
  const honest = [...story.ids.values()];
  for (const { key, text, ref } of await device.messages(roomId)) {
    const { seq } = ref;
    const stored = seq !== "queued" && (await history.find({ id: key, seq }));
    if (stored && !honest.includes(stored.entry?.senderId ?? "")) continue;
    const message = story.messages.find(({ id }) => id === key);
    assert(message, `"${text}" is shown, though its send failed.`);
    assert(
      text === ""
        ? story.deleted.has(key) || isUnreadable(ending, device, key)
        : text === message.text,
      `${message.text} was changed.`,
    );
    assert(!stored || taken.some(({ id }) => id === key), "A row is made up.");
  }
}

function isUnreadable(ending: Ending, device: ExposedDevice, id: string) {
  const { story, canRead } = ending;
  const owner = story.players.find((it) => it.device === device)?.owner ?? "";
  return !canRead(story.ids.get(owner) ?? "", id);
}

/** Whether its owner has lost the room or a device, and has none that could send their nickname again. */
async function isForgotten(
  { story, roomId }: Ending,
  owner: string,
  id: string,
) {
  const own = story.players.filter((it) => it.owner === owner);
  for (const { device } of own) {
    if (!device.messenger.membership.isMember(roomId)) continue;
    const { people } = (await device.state(roomId)).ledger.value;
    if (people[id]?.nickname) return false;
  }
  const hasLost =
    story.replaced.has(owner) || own.some(({ device }) => device.erasures > 0);
  story.count("nickname forgotten");
  return hasLost && story.restoredAt.length > 0;
}

async function checkSettings(ending: Ending, { ledger }: RoomState) {
  const { roomId, roster, admin } = ending;
  const { settings, people } = ledger.value;
  assert.deepEqual(settings, (await admin.state(roomId)).ledger.value.settings);
  assert.equal(settings.name, LAST_NAME);
  for (const [name, { id }] of roster) {
    const known = people[id]?.nickname;
    if (known === "" && (await isForgotten(ending, name, id))) continue;
    assert.equal(known, name, "A nickname is wrong.");
  }
}

export async function checkTimeline(ending: Ending, { device, owner }: Player) {
  const { roomId, log, story, roster, admin, governance, canRead } = ending;
  const state = await device.state(roomId);
  const { ledger, summary, history, me } = state;
  assert.deepEqual(ledger.value.governance, governance);
  assert(ledger.currentKey, `${owner} lacks the key of the epoch in force.`);
  await checkSettings(ending, state);
  const rows = await logged(ending, device);
  assert(
    rows.every(({ seq }) => seq > ending.wipedThrough),
    `${owner} holds what was wiped.`,
  );
  const start = Math.max(
    roster.get(owner)?.start ?? 0,
    ending.wipes.find((it) => it === ledger.value.wipedThrough) ?? 0,
  );
  // What the log lacks for good is judged with its author's acks.
  const due = log
    .filter(({ id }) => story.messages.some((it) => it.id === id))
    .filter(({ id, place }) => place > start && canRead(me.id, id))
    .filter(({ id, place }) => !isLooseMark(ending, id, place))
    .sort((a, b) => a.place - b.place);
  const shown = rows.filter(({ key }) => due.some(({ id }) => id === key));
  const nameOf = (key: string, place: number) =>
    `${story.messages.find(({ id }) => id === key)?.text} at ${place}`;
  assert.deepEqual(
    shown.map(({ key, seq }) => nameOf(key, seq)),
    due.map(({ id, place }) => nameOf(id, place)),
  );
  assert.deepEqual(await sight(ending, device), await sight(ending, admin));
  for (const row of shown)
    assert.deepEqual(wrongChips(ending, row), [], `Chips of ${row.text}`);
  const { read, unread } = summary.saved;
  const unseen = rows.filter(
    ({ author, type, seq }) =>
      author !== null && type !== "deleted" && seq > (read?.seq ?? 0),
  );
  // The server's clock hides a message. It counts until the device's has erased it.
  let hidden = 0;
  await history.walk("newer", (read?.seq ?? 0) + 1, Infinity, ({ entry }) => {
    if (entry.kind === "message" && isExpired(state, entry))
      hidden += Number(isUnread(state, entry));
    return true;
  });
  assert.equal(unread, unseen.length + hidden, "The unread count has drifted.");
}
