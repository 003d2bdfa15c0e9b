// For whoever looks into a failure, which may not repeat.
import { readTruth, recordIn } from "./truth";
import type { Chronicle, Player } from "./chronicle";
import type { Row } from "./exposedServer";
import type { Turn } from "./truth";

const short = (id: string | null | undefined) => id?.slice(0, 6);

function describeRow(story: Chronicle, row: Row, turn?: Turn): string {
  const nameOf = (id: string) =>
    [...story.ids].find(([, it]) => it === id)?.[0] ?? short(id);
  const record = recordIn(row);
  const words = [row.seq, row.was && `was ${row.was}`, row.kind, short(row.id)];
  if (record?.type === "envelope") {
    const { senderMemberId, epoch, replaces } = record.fields;
    words.push(
      `by ${nameOf(senderMemberId)} under ${epoch}`,
      story.messages.find(({ id }) => id === row.id)?.text,
      replaces && `deletes ${short(replaces)}`,
    );
  } else if (record?.type === "epoch") {
    const { number, previous, merges, wipe, after } = record.fields;
    words.push(
      `${number} after ${short(previous)} [${merges.map(short)}] saw ${after}`,
      wipe && `wipe ${wipe.number} through ${wipe.through}`,
    );
  }
  if (turn && record?.type !== "envelope") {
    const { hash, adminId, members, invites, forks } = turn.after;
    words.push(
      `=> ${short(hash)} of ${nameOf(adminId)}`,
      `[${Object.keys(members).map(nameOf)}]`,
      `links [${invites.map(({ id }) => short(id))}]`,
      `forks [${forks.map(short)}]`,
    );
  }
  return words.filter(Boolean).join(" ");
}

async function describeDevice({ roomId }: Chronicle, { device }: Player) {
  const { rooms, backup } = device.parts;
  const room = rooms.get(roomId);
  const state = await room?.store.state();
  const { refusal, entrance, cursor, lost } = room?.summary.saved ?? {};
  const { standing, anchor } = backup.document.rooms[roomId] ?? {};
  const { governance, debts, people, wipedThrough } = state?.ledger.value ?? {};
  return JSON.stringify({
    ...{ link: room?.link, refusal, by: entrance?.by, cursor, lost, standing },
    ...{ epoch: short(governance?.hash), anchor: short(anchor?.hash) },
    ...{
      start: state?.ledger.start,
      wipedThrough,
      bars: state?.ledger.value.bars,
    },
    names: Object.values(people ?? {}).map(({ nickname }) => nickname),
    strays: Object.keys(debts?.strays ?? {}).map(short),
    reported: [...new Set(device.reported.map(String))],
  });
}

export async function postMortem(story: Chronicle): Promise<string[]> {
  const { archive, allTurns } = readTruth(story);
  const told = new Set<number>();
  const lines: string[] = [];
  for (const rows of [...story.server.abandoned, archive]) {
    const shared = rows.findLast(({ seq }) => told.has(seq));
    lines.push(`The log, after ${shared?.seq ?? 0}:`);
    for (const row of rows.filter(({ seq }) => !told.has(seq))) {
      told.add(row.seq);
      const turn = allTurns.find(({ seq }) => seq === row.seq);
      lines.push(describeRow(story, row, turn));
    }
  }
  for (const [index, player] of story.players.entries()) {
    const state = await describeDevice(story, player).catch(String);
    lines.push(`device ${index} of ${player.owner} ends as ${state}`);
  }
  return lines;
}
