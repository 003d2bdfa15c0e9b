import { PROTOCOL_VERSION } from "@alcove/protocol";
import { bytesSource, poll, World } from "@alcove/testkit";

let world;
beforeEach(async () => (world = await new World().start()));
afterEach(() => world.dispose());

const [OLDER, NEWER] = [PROTOCOL_VERSION - 1, PROTOCOL_VERSION + 1];

/** How each kind of server greets, in place of the real one's `hello`. */
const SERVERS = [
  [
    "that names no version",
    "server-outdated",
    OLDER,
    ({ protocol: _, ...hello }) => hello,
  ],
  [
    "that is newer and says hello",
    "app-outdated",
    NEWER,
    (hello) => ({ ...hello, protocol: NEWER }),
  ],
  [
    "that is newer and hangs up",
    "app-outdated",
    NEWER,
    () => ({ type: "wrong-version", protocol: NEWER }),
  ],
];

/** Returns the paths that the device asks for, and a way to end the pretence. */
function pretend({ wire }, protocol, greet) {
  const { incoming, request } = wire;
  const paths = new Set();
  wire.incoming = (event) => [event.type === "hello" ? greet(event) : event];
  wire.request = async (asked, pass) => {
    paths.add(new URL(asked.url).pathname);
    const answer = await pass(asked);
    if (!asked.url.endsWith("/health")) return answer;
    // Only these two fields are promised by every version.
    const health = JSON.stringify({ service: "alcove", protocol });
    return { ...answer, body: Buffer.from(health) };
  };
  wire.cut();
  wire.sent.length = 0;
  return { paths, end: () => Object.assign(wire, { incoming, request }) };
}

test.each(SERVERS)(
  "a server %s is asked for nothing, and all goes on once the versions match",
  async (_, mismatch, protocol, greet) => {
    const { roomId, people } = await world.group("Ann", "Bo");
    const [ann, bo] = people;
    await ann.settled(roomId);
    await ann.backedUp();
    const { paths, end } = pretend(ann, protocol, greet);
    await poll(() => ann.view.mismatches).toEqual({ [ann.server]: mismatch });

    await ann.in(roomId).sendText("queued");
    const source = bytesSource(Buffer.from("beans"));
    await ann.sendFile(roomId, { source, name: "a.txt", mime: "text/plain" });
    await ann.messenger.setPreference("theme", "sepia");
    await poll(() => ann.view.backup).toEqual({
      state: "failed",
      problem: mismatch,
    });
    await ann.restart();
    await poll(() => ann.view.mismatches).toEqual({ [ann.server]: mismatch });
    expect(await ann.messages(roomId)).toMatchObject([
      { tick: "queued" },
      { tick: "queued" },
    ]);
    expect(ann.in(roomId).store.getState().can.send).toBe(true);
    expect([ann.wire.sent, [...paths]]).toEqual([[], ["/health"]]);

    end();
    await poll(() => bo.texts(roomId)).toEqual(["queued", "<file>"]);
    await poll(() => ann.view).toMatchObject({ backup: { state: "current" } });
    expect(ann.view.mismatches).toEqual({});
  },
);

test("restoring, joining and changing the server say who has to update", async () => {
  const { roomId, people } = await world.group("Ann");
  const cy = await world.person();
  const { account, messenger, server, words } = cy;
  const invite = people[0].invite(roomId);
  for (const [, mismatch, protocol, greet] of SERVERS.slice(0, 2)) {
    pretend(cy, protocol, greet);
    const candidate = await account.examine(words);
    for (const attempt of [
      () => candidate.findBackup(server),
      () => messenger.membership.preview(invite),
      () => messenger.membership.join(invite, "Cy"),
      () => messenger.changeServer(server),
    ])
      await expect(attempt()).rejects.toThrow(mismatch);
  }
  expect(cy.view.rooms).toEqual([]);
});
