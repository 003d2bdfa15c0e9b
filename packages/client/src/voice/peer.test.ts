import { DEFAULT_PACE } from "../ports";
import { Peer } from "./peer";
import type { PeerHost } from "./peer";

const settle = () => new Promise((resolve) => setTimeout(resolve));

function hostOf(connection: object) {
  return {
    ports: {
      pace: DEFAULT_PACE,
      audio: { createConnection: () => connection, play: () => () => {} },
    },
    microphone: null,
    iceServers: () => [],
    isMuted: () => false,
    isSoundOff: () => false,
    send() {},
    changed() {},
  } as unknown as PeerHost;
}

function connect(isOfferer: boolean) {
  const connection = {
    connectionState: "new",
    addTransceiver: jest.fn(),
    setConfiguration: jest.fn(),
    createOffer: jest.fn(async () => ({ type: "offer", sdp: "" })),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
    addIceCandidate: jest.fn(),
    getStats: jest.fn(async () => new Map()),
    close: jest.fn(),
  };
  const host = hostOf(connection);
  const peer = new Peer(host, { memberId: "b", callId: "c" }, isOfferer);
  return { connection, host, peer };
}

test("a closed connection is not asked for an offer that was waiting", async () => {
  const { connection, peer } = connect(true);
  await settle();
  peer.restart();
  peer.close();
  await settle();
  expect(connection.createOffer).toHaveBeenCalledTimes(1);
});

test("a closed connection is not given an offer that comes late", async () => {
  const { connection, peer } = connect(false);
  peer.close();
  peer.receive({ counter: 1, body: { type: "offer", round: 1, sdp: "" } });
  await settle();
  expect(connection.setRemoteDescription).not.toHaveBeenCalled();
});

test("a candidate's missing `sdpMid` is left out, and not passed as null", async () => {
  const { connection, peer } = connect(false);
  const body = { type: "candidate", candidate: "x", sdpMLineIndex: 0 } as const;
  peer.receive({ counter: 1, body: { ...body, sdpMid: null } });
  await settle();
  peer.close();
  expect(connection.addIceCandidate).toHaveBeenCalledWith(body);
});

test("Sound off silences a caller who sends several tracks", () => {
  const { connection, host, peer } = connect(false);
  const tracks = [{ enabled: true }, { enabled: true }];
  for (const track of tracks) connection.ontrack({ track });
  host.isSoundOff = () => true;
  peer.applySound();
  peer.close();
  expect(tracks).toEqual([{ enabled: false }, { enabled: false }]);
});

const RETRY_MS = DEFAULT_PACE.voiceRetryMs;

/** Connects once both ends hold the same two descriptions, and a candidate of the other. */
class StandInConnection {
  static made = 0;
  localDescription: { sdp: string } | null = null;
  onicecandidate = (_: { candidate: { candidate: string } }) => {};
  offers = 0;
  hasPath = true;
  other?: StandInConnection;
  private local = "";
  private remote = "";
  private readonly candidates = new Set<string>();

  constructor(private readonly stepMs: number) {}

  get connectionState() {
    const { other, local, remote, candidates, hasPath } = this;
    const isAgreed = other?.remote === local && other.local === remote;
    return hasPath && isAgreed && candidates.has(remote) ? "connected" : "new";
  }

  addTransceiver() {}
  setConfiguration() {}
  close() {}

  async createOffer() {
    this.offers++;
    return this.createAnswer();
  }

  async createAnswer() {
    return { sdp: String(++StandInConnection.made) };
  }

  async setLocalDescription({ sdp }: { sdp: string }) {
    await this.work();
    this.local = sdp;
    this.localDescription = { sdp: `${sdp} ${sdp}` };
    this.onicecandidate({ candidate: { candidate: sdp } });
  }

  async setRemoteDescription({ sdp }: { sdp: string }) {
    await this.work();
    const [name = "", candidate] = sdp.split(" ");
    this.remote = name;
    if (candidate) this.candidates.add(candidate);
  }

  async addIceCandidate({ candidate }: { candidate: string }) {
    await this.work();
    if (candidate !== this.remote) throw new Error("Of another round.");
    this.candidates.add(candidate);
  }

  private work() {
    return new Promise((resolve) => setTimeout(resolve, this.stepMs));
  }
}

function pair({ signalMs = 10, stepMs = 10, loses = (_: string) => false }) {
  const ends = [new StandInConnection(stepMs), new StandInConnection(stepMs)];
  const counters = ends.map(() => ({ sent: 0, heard: 0 }));
  const open = (connection: StandInConnection, side: number) => {
    ends[side] = connection;
    [ends[1].other, ends[0].other] = ends;
    const host = hostOf(connection);
    host.send = (_, content) => {
      if (!loses(content.body.type))
        setTimeout(() => peers[1 - side].receive(content), signalMs);
    };
    return new Peer(
      host,
      { memberId: "b", callId: "c" },
      side === 0,
      counters[side],
    );
  };
  const peers: Peer[] = ends.map(open);
  const reopen = (side: number) => {
    peers[side].close();
    peers[side] = open(new StandInConnection(stepMs), side);
  };
  const isConnected = () => peers.every((peer) => peer.isConnected);
  return { ends, peers, isConnected, reopen };
}

describe("negotiation", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const pass = (retries: number) =>
    jest.advanceTimersByTimeAsync(retries * RETRY_MS);

  test.each([
    ["signals that take 10 s", { signalMs: 10_000 }],
    ["signals that take a minute", { signalMs: 60_000 }],
    ["devices that take 9 s for each step", { stepMs: 9000 }],
  ])("one round connects, with %s", async (_, delays) => {
    const { ends, isConnected } = pair(delays);
    await pass(40);
    expect([isConnected(), ends[0].offers]).toEqual([true, 1]);
  });

  test.each(["offer", "answer", "candidate"])(
    "a lost %s is made good",
    async (lost) => {
      let isLosing = true;
      const { isConnected } = pair({
        loses: (type) => isLosing && type === lost,
      });
      await pass(0.5);
      expect(isConnected()).toBe(false);
      isLosing = false;
      await pass(2);
      expect(isConnected()).toBe(true);
    },
  );

  test("with no path it says so, and tries again ever more rarely", async () => {
    const { ends, peers } = pair({});
    for (const end of ends) end.hasPath = false;
    await pass(2);
    expect(peers.map((peer) => peer.hasFailed)).toEqual([true, true]);
    await pass(38);
    expect(ends[0].offers).toBeGreaterThan(8);
    expect(ends[0].offers).toBeLessThan(13);
  });

  test.each([
    ["offers", 0],
    ["answers", 1],
  ])("the side that %s gets a new round at once", async (_, side) => {
    const { ends, peers, isConnected } = pair({});
    await pass(0.1);
    peers[side].restart();
    await pass(0.1);
    expect([isConnected(), ends[0].offers]).toEqual([true, 2]);
  });

  test.each([
    ["offers", 0],
    ["answers", 1],
  ])("the side that %s is heard after it starts afresh", async (_, side) => {
    const { peers, isConnected, reopen } = pair({});
    for (let count = 0; count < 50; count++) peers[side].announce();
    await pass(0.1);
    reopen(side);
    await pass(2);
    expect(isConnected()).toBe(true);
  });

  test.each([0, 1])(
    "side %d hears of a mute again after it starts afresh",
    async (side) => {
      const { peers, reopen } = pair({});
      peers[1 - side]["host"].isMuted = () => true;
      await pass(0.1);
      reopen(side);
      await pass(2);
      expect(peers[side].isMuted).toBe(true);
    },
  );

  test("an offer that the other side rejects is not repeated for ever", async () => {
    const { ends, isConnected } = pair({});
    const take = ends[1].setRemoteDescription.bind(ends[1]);
    ends[1].setRemoteDescription = async (offer) => {
      if (ends[0].offers === 1) throw new Error("rejected");
      return take(offer);
    };
    await pass(10);
    expect([isConnected(), ends[0].offers]).toEqual([true, 2]);
  });
});

test("levels are measured only once connected, and one request at a time", async () => {
  const { connection, peer } = connect(false);
  await peer.levels();
  connection.connectionState = "connected";
  await Promise.all([peer.levels(), peer.levels()]);
  await peer.levels();
  peer.close();
  expect(connection.getStats).toHaveBeenCalledTimes(2);
});
