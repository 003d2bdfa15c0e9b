// One case: an action meets one fault, the app restarts, and the rule is checked.
//
// An action's `prepare(scene)` gets ready from wherever its last case ended,
// and returns a plan:
// - `run(signal)` does it;
// - `done(all)` edits a picture of Ann, her twin and Bo into what success is,
//   and `all.server` into what the server gains;
// - `failed` lists such edits for what a failure may leave. By default, nothing.
import { setTimeout as sleep } from "node:timers/promises";
import { until } from "@alcove/testkit";
import { deepEqual } from "fast-equals";
import { errorCode } from "../../errors";
import { look, lookEverywhere, markServer, serverSince } from "./picture";
import { isQuiet } from "./scene";

export const nothing = () => {};

/** An edit of the room, on each device that is in it. */
export const inRoom =
  (edit, ...gains) =>
  (all) => {
    for (const { room } of [all.ann, all.twin, all.bo]) if (room) edit(room);
    all.server = gains;
  };

/** An edit of both of Ann's devices. */
export const onBoth = (edit) => (all) => [all.ann, all.twin].forEach(edit);

function edited(picture, edit) {
  const copy = JSON.parse(JSON.stringify({ ...picture, server: [] }));
  edit(copy);
  return JSON.parse(JSON.stringify(copy));
}

function expectOneOf(seen, allowed) {
  expect(seen).toEqual(allowed.find((it) => deepEqual(it, seen)) ?? allowed[0]);
}

async function act(scene, plan, { isLasting }) {
  const { ann, saboteur } = scene;
  const cancel = new AbortController();
  let outcome;
  plan.run(cancel.signal).then(
    () => (outcome = "done"),
    (error) => (outcome = errorCode(error) ?? error),
  );
  const isDown = () => isLasting && saboteur.hit !== null;
  await until(() => outcome !== undefined || isDown());
  // Its user gives up on a spinner. Any moment for that must keep the rule.
  if (!outcome) await sleep(5).then(() => cancel.abort());
  await until(() => outcome !== undefined);
  // A failure without a code would reach the screen as "Something went wrong".
  if (typeof outcome !== "string") throw outcome;
  await scene.still(() => isDown() || isQuiet(ann));
  return outcome;
}

/** Before anyone else is heard, Ann's screen must agree with what she was told. */
async function expectShown(scene, outcome, before, ends) {
  const seen = await look(scene, scene.ann);
  const isNew = (mark) => !before.ann.waiting?.includes(mark);
  const isFailure = outcome !== "done" && outcome !== "unconfirmed";
  if (!isFailure && seen.waiting?.some(isNew)) return;
  // What was pending before the action may still be.
  const mayBeAsBefore = isFailure && before.ann.waiting?.length > 0;
  const allowed = [...ends, ...(mayBeAsBefore ? [before] : [])];
  // The PIN shows only at an unlock, and keyless files go at the next change.
  const onScreen = (picture) => ({ ...picture, pin: null, files: null });
  expectOneOf(
    onScreen(seen),
    allowed.map(({ ann }) => onScreen(ann)),
  );
}

/** The pictures that keep the rule, given what Ann was told. */
function allowedEnds(action, plan, before, outcome) {
  const done = edited(before, plan.done);
  if (outcome === "done") return [done];
  const failed = (plan.failed ?? [nothing]).map((it) => edited(before, it));
  // A plain key change is what voids an admin's request that may have left.
  const voided = edited(failed[0], (all) => (all.server = ["epoch"]));
  if (outcome !== "unconfirmed")
    return action.request ? [...failed, voided] : failed;
  voided.ann.waiting.push(`${action.request} missed`);
  return [done, voided];
}

let cases = 0;

/** False if the action and all that follows it ended before the nth step. */
export async function trial(scene, action, fault, nth) {
  const { ann, bo, saboteur } = scene;
  scene.tag = ` #${++cases}`;
  const plan = await action.prepare(scene);
  if (!ann.wire.isOffline) await scene.settle();
  const before = await lookEverywhere(scene);
  const mark = markServer(scene);

  saboteur.arm(fault, nth);
  let outcome = "unanswered";
  try {
    outcome = await act(scene, plan, fault);
    if (!saboteur.hit) expect(outcome).toBe("done");
    const ends = allowedEnds(action, plan, before, outcome);
    // On a dead disk, memory never comes to rest.
    if (fault.part === "link" || !fault.isLasting)
      await expectShown(scene, outcome, before, ends);
    await scene.restart();
    await expectShown(scene, outcome, before, ends);

    // A replayed wipe would erase the first. The second follows all that Ann owes.
    const barriers = [];
    const say = async (device, text) => {
      if (!scene.members.includes(device)) return;
      const id = await device.in(scene.roomId).sendText(text + scene.tag);
      await device.when(scene.roomId, ({ outbox }) => !outbox.find(id));
      barriers.push(id);
    };
    await say(bo, "meanwhile");
    const hasMeanwhile = barriers.length > 0;
    scene.reconnect();
    await scene.still(() => isQuiet(ann));
    await say(ann, "barrier");
    await scene.settle();

    const seen = await lookEverywhere(scene);
    for (const device of Object.values(seen)) {
      if (device.room) expect(!!device.hasMeanwhile).toBe(hasMeanwhile);
      delete device.hasMeanwhile;
    }
    const { gains, records } = serverSince(scene, mark, barriers);
    expectOneOf({ ...seen, server: gains }, ends);
    if (action.request) await expectNoReplay(scene, records);
    expect(scene.devices.flatMap((it) => it.reported)).toEqual([]);
  } catch (error) {
    const place = `${fault.name} ${nth} (${saboteur.hit}), told "${outcome}"`;
    throw new Error(place, { cause: error });
  }
  return saboteur.hit !== null;
}

/** A request that took effect left before the restart. One that was missed can be dismissed. */
async function expectNoReplay({ room, saboteur }, records) {
  const { pending } = room.store.getState();
  for (const { id, canRetry } of pending) {
    expect(canRetry).toBe(true);
    await room.discard(id);
  }
  if (pending.length > 0) return;
  // A stored epoch has lost its annex, and still ends with its signature.
  const isResent = ({ bytes }) =>
    saboteur.transmitted.some((frame) => frame.includes(bytes.subarray(-64)));
  expect(records.filter(isResent).map(({ kind }) => kind)).toEqual([]);
}
