// Each action ended done, failed with nothing left behind, or visibly pending.
import assert from "node:assert/strict";
import type { Chronicle, Leave, Message, Request } from "./chronicle";
import type { Truth, Turn } from "./truth";
import type { ExposedDevice } from "./weather";
import type { MessageRow } from "@alcove/client";

function checkAcks({ acks }: Chronicle, { log, archive }: Truth): void {
  const ids = new Set(log.map(({ id }) => id));
  assert.equal(ids.size, log.length, "A record was stored twice.");
  const wipedBelow = log[0]?.seq ?? 0;
  for (const { id, seq } of acks)
    assert(
      (seq < wipedBelow ? archive : log).some(
        (row) => row.id === id && row.seq === seq,
      ),
      "An acked envelope was lost or moved.",
    );
}

/** A reply waits for the message that it quotes. */
function isHeldUp(row: MessageRow | undefined, rows: MessageRow[]): boolean {
  if (row?.ref.seq !== "queued") return false;
  const quoted = rows.find(({ key }) => key === row.quote?.ref.id);
  return row.tick === "failed" || isHeldUp(quoted, rows);
}

/** Where a message is that its server never took. */
async function fateOf(story: Chronicle, message: Message, id: string) {
  const { device, owner, erasures, text } = message;
  const { players, deleted, leaves, roomId } = story;
  if (deleted.has(id)) return "deleted";
  if (!players.some((it) => it.device === device)) return "on a lost device";
  if (device.erasures > erasures) {
    assert(
      leaves.some((it) => it.owner === owner && it.outcome === "done"),
      `${owner}'s room was erased, though they never left.`,
    );
    return "erased by a leave";
  }
  const rows = await device.messages(roomId);
  const row = rows.find(({ key }) => key === id);
  assert(isHeldUp(row, rows), `${text} never arrived, and has not failed.`);
  return row?.failure ? `failed as ${row.failure}` : "behind a failed quote";
}

async function checkMessages(story: Chronicle, { archive }: Truth) {
  const { messages, retries } = story;
  const lastSeq = new Map<ExposedDevice, number>();
  // A message loses its turn by failing, and so does a reply that waits for it.
  const outOfTurn = new Set<string | undefined>([...retries, ...story.failed]);
  for (const message of messages) {
    const { id, device, text, quotedId } = message;
    if (!id) continue;
    const [first, ...again] = archive.filter((row) => row.id === id);
    assert(
      again.length <= retries.filter((it) => it === id).length,
      `${text} came back by itself after a wipe.`,
    );
    if (outOfTurn.has(quotedId)) outOfTurn.add(id);
    story.count(
      `message ends ${first ? "in the log" : await fateOf(story, message, id)}`,
    );
    if (!first || outOfTurn.has(id)) continue;
    assert(first.seq > (lastSeq.get(device) ?? 0), `${text} is out of order.`);
    lastSeq.set(device, first.seq);
  }
}

/** What an epoch does beyond changing the key, as `wishOf` spells it. */
function effectOf({ epoch, before, after }: Turn): string | null {
  if (!epoch || !before) return null;
  const removed = Object.keys(before.members).find((id) => !after.members[id]);
  const earlier = before.invites.map(({ id }) => id);
  if (epoch.wipe) return "wipe";
  if (removed) return `remove ${removed}`;
  if (after.adminId !== before.adminId) return `hand-over ${after.adminId}`;
  if (after.invites.some(({ id }) => !earlier.includes(id))) return "invite";
  // After a leave, any key change ends the invites.
  const isRevoked = after.invites.length < earlier.length;
  return isRevoked && !before.rotationDue ? "revoke" : null;
}

const wishOf = ({ wish }: Request) =>
  "memberId" in wish ? `${wish.type} ${wish.memberId}` : wish.type;

function grants({ epoch, after }: Turn, { wish, known }: Request): boolean {
  if (!known || after.number < known.number) return false;
  switch (wish.type) {
    case "invite":
      return after.invites.length > 0;
    case "revoke":
      return known.invites.every(({ id }) =>
        after.invites.every((it) => it.id !== id),
      );
    case "wipe":
      return !!epoch?.wipe && after.number > known.number;
    case "hand-over":
      return after.adminId === wish.memberId;
    case "remove":
      return (
        after.members[wish.memberId]?.stay !==
        known.members[wish.memberId]?.stay
      );
  }
}

function checkRequests(story: Chronicle, { turns }: Truth): void {
  const { requests, epochs } = story;
  for (const request of requests) {
    if (request.outcome !== "done") continue;
    // The room as it stood at each point between the question and the answer.
    const since = turns.findIndex(
      ({ after }) =>
        after.hash === request.known?.hash &&
        after.unsettled.length === request.known.unsettled.length,
    );
    assert(
      turns
        .slice(since)
        .some((it) => it.seq <= request.answeredAtSeq && grants(it, request)),
      `A ${request.wish.type} was called done, and is not in the log.`,
    );
  }

  // Each change needs a request of its own, whose user was still waiting when it left.
  const unused = new Set(
    requests
      .filter(({ outcome }) => outcome === "done" || outcome === "unconfirmed")
      .sort((a, b) => a.endedAt - b.endedAt),
  );
  for (const turn of turns) {
    const effect = effectOf(turn);
    if (!effect) continue;
    const left = epochs.findLast(({ hash }) => hash === turn.after.hash);
    const cause = [...unused].find(
      (request) =>
        wishOf(request) === effect &&
        request.device === left?.device &&
        request.startedAt < left.at &&
        left.at < request.endedAt,
    );
    assert(
      cause,
      `A ${effect} that failed, or was replayed, left at ${left?.at} and landed.`,
    );
    unused.delete(cause);
    if (cause.outcome === "unconfirmed") story.count("unconfirmed, and landed");
  }
}

function endOf(story: Chronicle, { governance, turns }: Truth, leave: Leave) {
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
  // A server turns down the leave of someone who was made admin meanwhile.
  const knew = state.ledger.value.governance?.number ?? 0;
  assert(
    turns.some(({ after }) => after.adminId === id && after.number > knew),
    `${owner}'s leave never reached the roster.`,
  );
  return "turned down for an heir";
}

export async function checkOutcomes(story: Chronicle, truth: Truth) {
  assert.deepEqual(story.breaches, []);
  checkAcks(story, truth);
  await checkMessages(story, truth);
  checkRequests(story, truth);
  for (const leave of story.leaves)
    if (leave.outcome === "done")
      story.count(`leave ends ${endOf(story, truth, leave)}`);
}
