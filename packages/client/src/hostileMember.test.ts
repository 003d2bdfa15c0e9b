import { isRefusal, writeRecord } from "@alcove/protocol";
import {
  nodePrimitives as crypto,
  poll,
  sealByHand,
  sendByHand,
  World,
} from "@alcove/testkit";

const SETTINGS_QUOTA = 32;

let world, roomId, ann, bo, cy;
beforeEach(async () => {
  world = await new World().start();
  ({
    roomId,
    people: [ann, bo, cy],
  } = await world.group("Ann", "Bo", "Cy"));
});
afterEach(() => world.dispose());

const sees = (device, texts) => poll(() => device.texts(roomId)).toEqual(texts);
const idOf = (device) => device.info(roomId).members.find((it) => it.isMe).id;
const names = (device) => device.info(roomId).members.map((it) => it.name);
const seal = (body, changes) => sealByHand(bo, roomId, body, changes);

/** Sends as Bo. Resolves with "taken", or the refusal's code. */
const offer = ({ bytes }) =>
  sendByHand(bo, roomId, bytes).then(
    () => "taken",
    (error) => (isRefusal(error) ? error.code : Promise.reject(error)),
  );

/** Bo's record, signed again with a key that no reader knows. */
async function padded({ type, fields }, size) {
  const { me } = await bo.state(roomId);
  return writeRecord(type, { ...fields, padding: new Uint8Array(size) }, me);
}

/** Bo sends a message, and this returns the body that would delete it. */
async function deletable() {
  const message = await seal({ type: "text", text: "soon gone" });
  const { id, salt, sentAt } = message.fields;
  const seq = await sendByHand(bo, roomId, message.bytes);
  return { type: "delete", target: { id, seq }, salt, sentAt };
}

async function setLimits(limits) {
  await world.server.kill();
  world.server.options = { limits };
  await world.server.start();
  await Promise.all([ann, bo, cy].map((device) => device.settled(roomId)));
}

describe("after a member deletes an id, then sends a setting under it", () => {
  beforeEach(async () => {
    const { seq } = await bo.say(roomId, "hello");
    const salt = crypto.random(16);
    const setting = await seal({ type: "nickname", value: "Bo" }, { salt });
    const { id, sentAt } = setting.fields;
    await offer(
      await seal({ type: "delete", target: { id, seq }, salt, sentAt }),
    );
    await offer(setting);
    await cy.say(roomId, "and then");
    await poll(() => ann.texts(roomId)).toContain("and then");
  });

  test("the admin can remove them, also after a restart", async () => {
    await ann.restart();
    await ann.settled(roomId);
    await ann.in(roomId).removeMember(idOf(bo));
    await poll(() => names(cy)).toEqual(["Ann", "Cy"]);
  });

  test("the admin can revoke the link", async () => {
    await ann.in(roomId).revokeInvite();
    expect(ann.info(roomId).invite).toBeNull();
  });

  test("the admin can wipe the room", async () => {
    await ann.in(roomId).wipe();
    await sees(cy, []);
  });

  test("the admin can hand the room over", async () => {
    await ann.in(roomId).handOver(idOf(cy));
    await poll(() => cy.info(roomId).isAdmin).toBe(true);
  });

  test("the admin can still send once someone has left", async () => {
    await cy.messenger.membership.leave(roomId);
    await poll(() => names(ann)).toEqual(["Ann", "Bo"]);
    await ann.in(roomId).sendText("still here");
    await poll(() => bo.texts(roomId)).toContain("still here");
    expect(ann.info(roomId).isKeyChangePending).toBe(false);
  });
});

test("an id that was never sent is barred once, however often it is deleted", async () => {
  const { id, salt, sentAt } = (await seal({ type: "text", text: "" })).fields;
  const body = { type: "delete", target: { id, seq: 1 }, salt, sentAt };
  for (let times = 0; times < 2; times++)
    expect(await offer(await seal(body))).toBe("taken");
  const rows = world.server.rows(
    "SELECT seq FROM records WHERE id LIKE ?",
    `${id}%`,
  );
  expect(rows).toHaveLength(1);
});

test("deletes that name false places do not each cost a reader a pass over the history", async () => {
  const body = await deletable();
  await sees(cy, ["soon gone"]);
  const { history } = await cy.state(roomId);
  const walk = jest.spyOn(history, "walk");
  const target = { ...body.target, seq: body.target.seq - 1 };
  let last;
  for (let times = 0; times < 20; times++) {
    const { bytes } = await seal({ ...body, target });
    last = await sendByHand(bo, roomId, bytes);
  }
  await cy.when(roomId, ({ summary }) => summary.value.cursor >= last);
  expect(walk.mock.calls.length).toBeLessThan(5);
  await sees(cy, ["<deleted>"]);
});

test("a padded delete, receipt or leave is refused as too large", async () => {
  const body = await deletable();
  const { me } = await bo.state(roomId);
  const [join] = world.server.rows(
    "SELECT id FROM records WHERE kind = 'join' ORDER BY seq",
  );
  const leave = {
    roomId,
    signingKey: me.signingKey,
    stay: join.id.slice(0, 32),
    leftAt: Date.now(),
  };
  const records = {
    delete: await seal(body),
    receipt: await seal({ type: "receipt", readUpTo: body.target }),
    leave: { type: "leave", fields: leave },
  };
  const answers = {};
  for (const [name, record] of Object.entries(records))
    answers[name] = await offer(await padded(record, 32 * 1024));
  expect(answers).toEqual({
    delete: "too-large",
    receipt: "too-large",
    leave: "too-large",
  });
});

test("a member who pads deletes until nothing more fits can be removed", async () => {
  await setLimits({ maxRoomMb: 0.05 });
  const body = await deletable();
  for (let size = 32 * 1024; size >= 16; size /= 2)
    for (let tries = 0; tries < 2; tries++)
      await offer(await padded(await seal(body), size));
  await ann.in(roomId).removeMember(idOf(bo));
  await poll(() => names(cy)).toEqual(["Ann", "Cy"]);
});

test.each([
  ["room", "maxRoomMb"],
  ["server", "maxTotalMb"],
])(
  "a %s far over its limit takes a revocation and a removal",
  async (_, limit) => {
    await setLimits({ [limit]: 0.001 });
    await ann.in(roomId).revokeInvite();
    expect(ann.info(roomId).invite).toBeNull();
    await ann.in(roomId).removeMember(idOf(bo));
    await poll(() => names(cy)).toEqual(["Ann", "Cy"]);
  },
);

describe("a member's settings", () => {
  const offerSettings = (count) =>
    Promise.all(
      Array.from({ length: count }, async () =>
        offer(await seal({ type: "nickname", value: "Bo" })),
      ),
    );

  test("are refused past the quota, until the next epoch", async () => {
    ann.setOffline(true);
    expect(await offerSettings(SETTINGS_QUOTA)).toEqual(
      Array(SETTINGS_QUOTA).fill("taken"),
    );
    expect(await offerSettings(1)).toEqual(["too-many-settings"]);
    ann.setOffline(false);
    await ann.settled(roomId);
    await ann.in(roomId).revokeInvite();
    await ann.say(roomId, "new key");
    await sees(bo, ["new key"]);
    expect(await offerSettings(1)).toEqual(["taken"]);
  });

  test("hold up no join and nobody else's settings, however many", async () => {
    const invite = ann.invite(roomId);
    for (const device of [ann, cy]) device.setOffline(true);
    bo.wire.incoming = (event) => (event.type === "message" ? [] : [event]);
    for (let sent = 0; sent < 4096; sent += 64)
      if ((await offerSettings(64)).some((it) => it !== "taken")) break;

    const dee = await world.person();
    const refusals = [];
    dee.wire.incoming = (event) => {
      if (event.type === "refused") refusals.push(event.code);
      return [event];
    };
    const joining = dee.join(invite, "Dee");
    joining.catch(() => {});
    await poll(() => ({
      isHeldUp: refusals.includes("busy"),
      members: dee.info(roomId)?.members.length,
    })).toEqual({ isHeldUp: false, members: 4 });
    await joining;
    await dee.in(roomId).changeSetting({ type: "retention", value: "7d" });
    cy.setOffline(false);
    await poll(() => cy.info(roomId).retention).toBe("7d");
  });
});

test("a leave ends the link at once, with the admin offline", async () => {
  const invite = ann.invite(roomId);
  ann.setOffline(true);
  await cy.messenger.membership.leave(roomId);
  await poll(() => names(bo)).toEqual(["Ann", "Bo"]);
  await bo.say(roomId, "now that Cy is gone");
  await expect(cy.join(invite, "Zed")).rejects.toThrow("invite-ended");
  const dee = await world.person();
  await expect(dee.join(invite, "Zed")).rejects.toThrow("invite-ended");
  expect(names(bo)).toEqual(["Ann", "Bo"]);
});
