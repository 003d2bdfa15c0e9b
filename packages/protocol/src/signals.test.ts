import { webPrimitives as crypto } from "./webPrimitives";
import { openSignal, readIceServer, sealSignal, signingKeys } from ".";

const [ann, insider] = [1, 2].map(() => signingKeys(crypto.random(32)));
const epoch = { number: 3, hash: "a".repeat(64), key: crypto.random(32) };
const caller = (digit) => ({
  memberId: digit.repeat(32),
  callId: digit.repeat(32),
});
const route = { roomId: "room", from: caller("1"), to: caller("2") };
const offer = (fingerprint) => ({
  counter: 1,
  body: {
    type: "offer",
    round: 1,
    sdp: `a=fingerprint:sha-256 ${fingerprint}`,
  },
});
const open = (bytes, changes) =>
  openSignal(
    crypto,
    ann.signingKey,
    { ...route, ...changes },
    (number) => (number === 3 ? epoch : null),
    bytes,
  );

test("an altered fingerprint is refused, even from someone who has the room's key", async () => {
  const sealed = sealSignal(crypto, ann, route, epoch, offer("AA"));
  expect(await open(sealed)).toEqual(offer("AA"));
  expect(Buffer.from(sealed).includes("fingerprint")).toBe(false);
  expect(
    await open(sealSignal(crypto, insider, route, epoch, offer("BB"))),
  ).toBeNull();
  expect(await open(sealed.with(60, sealed[60] ^ 1))).toBeNull();
});

test("a signal is bound to its room, its two members and their calls", async () => {
  const sealed = sealSignal(crypto, ann, route, epoch, offer("AA"));
  const other = "3".repeat(32);
  for (const changes of [
    { roomId: "other" },
    { from: route.to, to: route.from },
    { to: { ...route.to, memberId: other } },
    { to: { ...route.to, callId: other } },
    { from: { ...route.from, callId: other } },
  ])
    expect(await open(sealed, changes)).toBeNull();
});

test.each([
  [" STUN://Example.org:3478/ ", "", "stun:example.org:3478"],
  [
    "turns:[::1]:5349?transport=tcp",
    "secret",
    "turns:[::1]:5349?transport=tcp",
  ],
  ["turn:example.org", "", "needs-credentials"],
  ["example.org:3478", "", "no-scheme"],
  ["stun:example.org:70000", "", "malformed"],
  ["stun:example.org?transport=udp", "", "malformed"],
])("the ICE server %j reads as expected", (url, password, expected) => {
  const reading = readIceServer(url, "user", password);
  expect(reading.server?.urls[0] ?? reading.reason).toBe(expected);
});
