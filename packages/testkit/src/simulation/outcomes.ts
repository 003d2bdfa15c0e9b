// Each action ended done, failed with nothing left behind, or visibly pending.
import assert from "node:assert/strict";
import { isOutUnseen } from "./survival";
import type { Leave, Message } from "./chronicle";
import type { Ending } from "./ending";
import type { ExposedDevice } from "./weather";
import type { MessageRow } from "@alcove/client";

/** A reply waits for the message that it quotes. */
function isHeldUp(row: MessageRow | undefined, rows: MessageRow[]): boolean {
  if (row?.ref.seq !== "queued") return false;
  const quoted = rows.find(({ key }) => key === row.quote?.ref.id);
  return row.tick === "failed" || isHeldUp(quoted, rows);
}

/** Where a message is that its server never took. */
async function fateOf({ story, roster }: Ending, message: Message, id: string) {
  const { device, owner, erasures, text } = message;
  const { players, deleted, leaves, roomId } = story;
  if (deleted.has(id)) return "deleted";
  if (!players.some((it) => it.device === device)) return "on a lost device";
  if (device.erasures > erasures) {
    // It was written while a join was under way, whose user was then told that it failed.
    const isTurnedAway = story.joins.some(
      (it) =>
        it.device === device &&
        it.outcome !== "done" &&
        it.startedAt < message.startedAt &&
        message.startedAt < it.endedAt,
    );
    if (isTurnedAway) return "erased with a failed join";
    assert(
      leaves.some((it) => it.owner === owner && it.outcome === "done"),
      `${owner}'s room was erased, though they never left.`,
    );
    return "erased by a leave";
  }
  const rows = await device.messages(roomId);
  const row = rows.find(({ key }) => key === id);
  const isStranded =
    !roster.has(owner) && device.listing(roomId)?.refusal === "behind";
  if (isStranded && row?.tick === "queued") return "waiting for a lost join";
  assert(isHeldUp(row, rows), `${text} never arrived, and has not failed.`);
  return row?.failure ? `failed as ${row.failure}` : "behind a failed quote";
}

async function checkMessages(ending: Ending) {
  const { story, archive, taken } = ending;
  const { messages, retries } = story;
  const lastTurn = new Map<ExposedDevice, number>();
  // A message loses its turn by failing, and so does a reply that waits for it.
  const outOfTurn = new Set<string | undefined>([...retries, ...story.failed]);
  for (const message of messages) {
    const { id, device, text, quotedId } = message;
    if (!id) continue;
    const first = taken.findIndex((row) => row.id === id);
    const sent = archive.filter((row) => row.id === id && row.was === null);
    assert(
      sent.length <= 1 + retries.filter((it) => it === id).length,
      `${text} came back by itself after a wipe.`,
    );
    if (outOfTurn.has(quotedId)) outOfTurn.add(id);
    story.count(
      `message ends ${first >= 0 ? "in the log" : await fateOf(ending, message, id)}`,
    );
    if (first < 0 || outOfTurn.has(id)) continue;
    assert(first > (lastTurn.get(device) ?? 0), `${text} is out of order.`);
    lastTurn.set(device, first);
  }
}

function endOf(ending: Ending, leave: Leave) {
  const { story, governance, allTurns: turns } = ending;
  const { owner, state, stay, startedAt, isContested } = leave;
  const { id } = state.me;
  const now = governance.members[id]?.stay;
  if (!now || (stay && now !== stay)) return "on the roster";
  const isSuperseded = story.joins.some(
    (join) => join.owner === owner && join.endedAt > startedAt,
  );
  if (isSuperseded || isContested) return "superseded by a join";
  // A device that was out, or only asking to get in, may have yet to hear that its twin got back in.
  const began = turns.find(({ after }) => after.members[id]?.stay === now);
  if ((leave.wasOut || !stay) && began && began.seq > leave.backupSeq)
    return "superseded by a join";
  if (isOutUnseen(ending, owner)) return "lost, and seen by nobody";
  // A server turns down the leave of someone who was made admin meanwhile.
  // So does one that has lost their hand-over, and the room then comes back to them.
  const wasAdminAgain = turns.some(
    (turn) =>
      turn.before?.adminId === id &&
      turn.after.adminId !== id &&
      !ending.turns.includes(turn),
  );
  const knew = state.ledger.value.governance?.number ?? 0;
  assert(
    wasAdminAgain ||
      turns.some(({ after }) => after.adminId === id && after.number > knew),
    `${owner}'s leave never reached the roster.`,
  );
  return "turned down for an heir";
}

export async function checkOutcomes(ending: Ending) {
  const { story } = ending;
  assert.deepEqual(story.breaches, []);
  await checkMessages(ending);
  for (const leave of story.leaves)
    if (leave.outcome === "done")
      story.count(`leave ends ${endOf(ending, leave)}`);
}
