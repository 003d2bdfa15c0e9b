// What the hostile member signs. Every signature holds, and no field need be true.
import {
  attachedRoster,
  envelopeFields,
  envelopeId,
  LIMITS,
  memberIdOf,
  nameAdmin,
  toHex,
  withAnnex,
  wrapForMembers,
  writeEpoch,
  writeLeave,
  writeRecord,
} from "@alcove/protocol";
import { nodePrimitives as crypto } from "../../nodePrimitives";
import { oneOf, pick } from "../dice";
import { recordIn } from "../truth";
import type { Dice } from "../dice";
import type { Row } from "../exposedServer";
import type { Truth } from "../truth";
import type {
  Body,
  Bytes,
  Envelope,
  EpochKey,
  MemberKeys,
  MessageRef,
  SigningKey,
} from "@alcove/protocol";

/** By `send`, or with `was` by `restore`. */
export interface Offer {
  record?: Bytes;
  was?: number;
  senderKey?: SigningKey;
}

export interface Scene extends Truth {
  roll: Dice;
  me: MemberKeys;
  identities: MemberKeys[];
  /** Those that it has used, or has claimed to delete. */
  salts: Bytes[];
  epoch: EpochKey;
  keys: EpochKey[];
  head: number;
  anyPlace(): number;
  falseWraps: Set<string>;
  newIdentity(): Promise<MemberKeys>;
  joinAs(keys: MemberKeys): Bytes | undefined;
}

const anyWay = ({ roll, anyPlace }: Scene, record?: Bytes): Offer[] =>
  record ? [{ record, was: roll(2) ? anyPlace() : undefined }] : [];

const anyTime = ({ roll }: Scene) => oneOf(roll, Date.now(), 0, 4e12);

function anySalt({ roll, salts }: Scene): Bytes {
  const salt = (roll(2) && pick(roll, salts)) || crypto.random(16);
  salts.push(salt);
  return salt;
}

function anyMessage({ roll, taken, anyPlace }: Scene): MessageRef {
  const messages = taken.filter((it) => it.kind === "content" && it.bytes);
  const { id = globalThis.crypto.randomUUID(), place = 1 } =
    pick(roll, messages) ?? {};
  return { id, seq: roll(3) ? place : anyPlace() };
}

function envelope(scene: Scene, body: unknown, changes: object = {}): Bytes {
  const { roll, me, governance, head } = scene;
  const fields = envelopeFields(crypto, {
    roomId: governance.roomId,
    sender: me,
    epoch: (roll(4) === 0 && pick(roll, scene.keys)) || scene.epoch,
    salt: anySalt(scene),
    after: oneOf(roll, head, head, 0, scene.anyPlace()),
    sentAt: anyTime(scene),
    expiresAt: roll(4) ? null : anyTime(scene),
    body: body as Body,
  });
  return writeRecord("envelope", { ...fields, ...changes }, me).bytes;
}

function deleteOfOwn(scene: Scene) {
  const salt = anySalt(scene);
  const id = envelopeId(crypto, scene.governance.roomId, scene.me.id, salt);
  const target = { id, seq: scene.anyPlace() };
  return { type: "delete", target, salt, sentAt: anyTime(scene) };
}

/** No retention that could run out, which is any member's right and would hide losses. */
const anySetting = ({ roll }: Scene) =>
  oneOf<object>(
    roll,
    { type: "nickname", value: oneOf(roll, "Founder", "Twin", "") },
    { type: "name", value: "Mine" },
    { type: "retention", value: oneOf(roll, "1y", "off") },
    { type: "ice", value: "nonsense" },
  );

const say = (scene: Scene, body: unknown, changes?: object) =>
  anyWay(scene, envelope(scene, body, changes));

const lost = ({ taken, archive }: Scene) =>
  taken.filter(({ id }) => !archive.some((it) => it.id === id));

async function replay(scene: Scene, rows: Row[]): Promise<Offer[]> {
  const { roll, allTurns, keys } = scene;
  const row = pick(roll, rows);
  let record = row && recordIn(row);
  if (!row || !record) return [];
  const was = oneOf(roll, undefined, row.place, scene.anyPlace());
  const key = keys.find(({ hash }) => hash === row.id)?.key;
  if (record.type === "epoch" && key) {
    const roster = attachedRoster(crypto, record) ?? [];
    const wraps = await wrapForMembers(crypto, record.fields, key, roster);
    if (roll(2) === 0) {
      wraps.set(crypto.random(wraps.length));
      scene.falseWraps.add(toHex(wraps.subarray(0, 32)));
    }
    record = withAnnex(record, {
      ...(was && record.annex),
      nicknames: row.nicknames ?? undefined,
      wraps,
    });
  }
  const senderId = record.type === "envelope" && record.fields.senderMemberId;
  const senderKey = allTurns
    .flatMap(({ after }) => Object.values(after.members))
    .find(({ id }) => id === senderId)?.signingKey;
  return [{ record: record.bytes, was, senderKey }];
}

async function ownEpoch(scene: Scene): Promise<Offer[]> {
  const { roll, me, governance, head } = scene;
  const { roomId, succession, hash } = governance;
  const number = governance.number + roll(3);
  const members = Object.values(governance.members);
  const { bytes } = await writeEpoch(
    crypto,
    {
      ...{ ...governance, number, members, after: head, invites: [] },
      ...{ previous: hash, merges: governance.forks, madeAt: anyTime(scene) },
      succession: roll(2)
        ? succession
        : nameAdmin(roomId, succession, me, me.signingKey, number),
      roster: members.filter(({ id }) => id === me.id || roll(2)),
      wipe: roll(2) ? { number, through: head } : null,
      details: { name: "Mine", retention: "off", ice: [], nicknames: {} },
    },
    me,
  );
  return anyWay(scene, bytes);
}

function leave(scene: Scene): Offer[] {
  const { roll, identities, me, governance } = scene;
  const { members, roomId } = governance;
  const guests = identities.filter((it) => it !== me && members[it.id]);
  const keys = pick(roll, guests) ?? (roll(4) === 0 ? me : identities.at(-1));
  const stay =
    keys && (roll(6) ? members[keys.id] : members[governance.adminId])?.stay;
  if (!keys || (keys === me && roll(3) > 0)) return [];
  const noStay = memberIdOf(crypto, keys.signingKey);
  const { bytes } = writeLeave(keys, roomId, stay ?? noStay, anyTime(scene));
  return anyWay(scene, bytes);
}

export const TRICKS: Record<
  string,
  (scene: Scene) => Offer[] | Promise<Offer[]>
> = {
  text: (scene) =>
    say(scene, {
      type: "text",
      text: "Boo",
      replyTo: anyMessage(scene),
      previous: [anyMessage(scene).id, scene.anyPlace(), null],
    }),
  reaction: (scene) =>
    say(scene, {
      type: "reaction",
      target: anyMessage(scene),
      emoji: oneOf(scene.roll, "👍", "👹", "no emoji"),
      on: scene.roll(3) > 0,
    }),
  receipt: (scene) =>
    say(scene, {
      type: "receipt",
      readUpTo: anyMessage(scene),
      cursor: scene.anyPlace(),
    }),
  "delete of an id never sent": (scene) => say(scene, deleteOfOwn(scene)),
  "delete of anyone's message": (scene) =>
    say(scene, { ...deleteOfOwn(scene), target: anyMessage(scene) }),
  setting: (scene) => say(scene, anySetting(scene)),
  "flood of settings": (scene) =>
    Array.from({ length: LIMITS.settingsPerEpoch + 2 }, () => {
      const clean = { ...scene, salts: [], keys: [scene.epoch] };
      return { record: envelope(clean, anySetting(scene), { after: 0 }) };
    }),
  "padded record": (scene) =>
    say(
      scene,
      oneOf<object>(scene.roll, deleteOfOwn(scene), anySetting(scene)),
      {
        padding: new Uint8Array(oneOf(scene.roll, 900, 60_000, 900_000)),
      },
    ),
  "envelope that belies its body": (scene) =>
    say(
      scene,
      oneOf<object>(
        scene.roll,
        { type: "text", text: "Boo" },
        { type: "poll", quiet: scene.roll(2) === 0 },
        anySetting(scene),
        deleteOfOwn(scene),
      ),
      oneOf<Partial<Envelope>>(
        scene.roll,
        { class: "content" },
        { class: "setting", expiresAt: null, replaces: null },
        { replaces: deleteOfOwn(scene).target.id },
        { replaces: anyMessage(scene).id },
        { blobIds: [scene.me.id] },
        { ciphertext: crypto.random(80) },
        { epoch: scene.governance.number + 1 },
      ),
    ),
  "replay of any record": (scene) => replay(scene, scene.taken),
  "replay of a lost record": (scene) => replay(scene, lost(scene)),
  "replay of a lost epoch": (scene) =>
    replay(
      scene,
      lost(scene).filter(({ kind }) => kind === "epoch"),
    ),
  "join of a throw-away key": async (scene) =>
    anyWay(scene, scene.joinAs(await scene.newIdentity())),
  leave,
  "epoch of its own": ownEpoch,
  "head move": ({ anyPlace }) => [{ was: anyPlace() }],
};
