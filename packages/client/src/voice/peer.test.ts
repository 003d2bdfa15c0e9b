import { DEFAULT_PACE } from "../ports";
import { Peer } from "./peer";
import type { PeerHost } from "./peer";

const settle = () => new Promise((resolve) => setTimeout(resolve));

function connect(isOfferer: boolean) {
  const connection = {
    addTransceiver: jest.fn(),
    setConfiguration: jest.fn(),
    createOffer: jest.fn(async () => ({ type: "offer", sdp: "" })),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
    addIceCandidate: jest.fn(),
    close: jest.fn(),
  };
  const host = {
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
