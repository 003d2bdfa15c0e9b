import { LIMITS } from "@alcove/protocol";
import {
  holdsText,
  rowsOf,
  sealByHand,
  sendByHand,
  startTrio,
  poll,
} from "@alcove/testkit";

let world, roomId, ann, bo, cy, said, shows;
beforeEach(async () => {
  ({ world, roomId, ann, bo, cy, said, shows } = await startTrio());
});
afterEach(() => world.dispose());

test("every spelling is one chip, and it never counts as unread", async () => {
  const ref = await said("lunch?");
  await bo.in(roomId).react(ref, "❤");
  await bo.settled(roomId);
  await cy.in(roomId).react(ref, "❤️");
  await shows(bo, [
    { chips: [{ emoji: "❤️", isMine: true, names: [null, "Cy"] }] },
  ]);
  await poll(() => ann.listing(roomId)).toMatchObject({
    unread: 0,
    preview: { author: "Cy", emoji: "❤️", text: "lunch?" },
  });
  expect(holdsText(world.server.files(), "❤️")).toBe(false);
  await cy.in(roomId).react(ref, "❤");
  await poll(() => ann.listing(roomId).preview).toEqual({
    author: null,
    type: "text",
    text: "lunch?",
    expiresAt: null,
  });
});

test("fast toggling offline shows at once and sends one envelope", async () => {
  const ref = await said("hi");
  bo.setOffline(true);
  await Promise.all(
    Array.from({ length: 7 }, () => bo.in(roomId).react(ref, "👍")),
  );
  expect(await bo.messages(roomId)).toMatchObject([
    { chips: [{ isMine: true }] },
  ]);
  bo.setOffline(false);
  await shows(cy, [{ chips: [{ emoji: "👍", names: ["Bo"] }] }]);
  expect(
    world.server.rows("SELECT id FROM records WHERE kind = 'content'"),
  ).toHaveLength(2);
});

test("two devices that disagree end the same for everyone", async () => {
  const ref = await said("hi");
  await bo.backedUp();
  const twin = await world.person(bo.words);
  await twin.settled(roomId);
  await Promise.all(
    [bo, twin, bo, twin, twin].map((device) =>
      device.in(roomId).react(ref, "🎉"),
    ),
  );
  await Promise.all([bo.settled(roomId), twin.settled(roomId)]);
  await said("end");
  const counts = async (device) =>
    (await device.messages(roomId))[0].chips.map((chip) => chip.names.length);
  for (const device of [bo, twin, cy])
    await poll(() => counts(device)).toEqual(await counts(ann));
});

test("text and reactions past the limit are refused, also when sent by hand", async () => {
  const target = await said("hi");
  const emoji = [..."🍎🍊🍋🍉🍇🍓🍒"];
  for (const one of emoji.slice(0, LIMITS.reactionsPerPerson))
    await bo.in(roomId).react(target, one);
  await expect(bo.in(roomId).react(target, emoji[6])).rejects.toThrow(
    "too-many-reactions",
  );
  await expect(bo.in(roomId).react(target, "lol")).rejects.toThrow(
    "not-an-emoji",
  );
  await bo.settled(roomId);
  for (const extra of [emoji[6], "lol"])
    await sendByHand(
      bo,
      roomId,
      (
        await sealByHand(bo, roomId, {
          type: "reaction",
          target,
          emoji: extra,
          on: true,
        })
      ).bytes,
    );
  await said("end", cy);
  expect(
    (await ann.messages(roomId))[0].chips.map((chip) => chip.emoji),
  ).toEqual(emoji.slice(0, 6));
});

test("a reaction replaces one row and leaves the others as they are", async () => {
  const refs = [await said("a"), await said("b"), await said("c")];
  const conversation = await ann.open(roomId);
  const before = rowsOf(conversation);
  await ann.in(roomId).react(refs[1], "👍");
  await ann.settled(roomId);
  expect(
    rowsOf(conversation).filter((row) => !before.includes(row)),
  ).toMatchObject([{ text: "b" }]);
});
