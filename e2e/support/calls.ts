import { expect } from "@playwright/test";
import type { Person } from "./person";

interface Watched {
  connections: RTCPeerConnection[];
  microphones: MediaStream[];
  icePolicy?: RTCIceTransportPolicy;
  /** Eight pages share this machine, so each spends less on sound. */
  isCrowded?: boolean;
  /** In a crowd, the microphones that wait for `startTalking`. */
  held: [RTCRtpSender, MediaStreamTrack][] | null;
}

/** Runs in each page: keeps hold of its connections, and keeps their traffic on loopback. */
export function watchCalls(): void {
  const watched = Object.assign(window, {
    connections: [],
    microphones: [],
    held: [],
  }) as Watched;
  const isElsewhere = (line = "") =>
    line.includes("candidate:") &&
    !/candidate:\S+ \d \w+ \d+ (127\.0\.0\.1|::1) /.test(line);
  // G.711 (payload type 0) in long packets: 56 Opus encoders take most of a core.
  const lighter = (line: string) =>
    line
      .replace(/^(m=audio \S+ \S+)(.*) 0\b/, "$1 0$2")
      .replace("a=rtpmap:0 PCMU/8000", "$&\r\na=ptime:60");
  const configured = (configuration?: RTCConfiguration) => ({
    ...configuration,
    iceTransportPolicy: watched.icePolicy,
  });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configured(configuration));
      watched.connections.push(this);
    }
    override addTrack(track: MediaStreamTrack, ...streams: MediaStream[]) {
      const sender = super.addTrack(track, ...streams);
      if (watched.isCrowded && watched.held) {
        watched.held.push([sender, track]);
        void sender.replaceTrack(null);
      }
      return sender;
    }
    override setConfiguration(configuration?: RTCConfiguration) {
      super.setConfiguration(configured(configuration));
    }
    override async addIceCandidate(candidate?: RTCIceCandidateInit | null) {
      if (!isElsewhere(candidate?.candidate))
        await super.addIceCandidate(candidate);
    }
    override setRemoteDescription({
      type,
      sdp = "",
    }: RTCSessionDescriptionInit) {
      return super.setRemoteDescription({
        type,
        sdp: sdp
          .split("\r\n")
          .filter((line) => !isElsewhere(line))
          .map((line) => (watched.isCrowded ? lighter(line) : line))
          .join("\r\n"),
      });
    }
  };
  const { mediaDevices } = navigator;
  const open = mediaDevices?.getUserMedia.bind(mediaDevices);
  if (open)
    mediaDevices.getUserMedia = async (constraints) => {
      // Eight echo cancellers are more than a small machine can run.
      const plain = {
        echoCancellation: false,
        noiseSuppression: false,
        autoGainControl: false,
      };
      watched.microphones.push(
        await open(watched.isCrowded ? { audio: plain } : constraints),
      );
      return watched.microphones.at(-1) as MediaStream;
    };
}

/** Anyone in whose page a function can be run. */
interface Listener {
  page: { evaluate<Result>(script: () => Promise<Result>): Promise<Result> };
}

/** For each open connection: the sound received so far, and the kind of path it takes. */
export const heardBy = ({ page }: Listener) =>
  page.evaluate(() =>
    Promise.all(
      (window as unknown as Watched).connections
        .filter((connection) => connection.connectionState !== "closed")
        .map(async (connection) => {
          const report = await connection.getStats();
          const stats = [...report.values()];
          const pair = report.get(
            stats.find((it) => it.type === "transport")
              ?.selectedCandidatePairId,
          );
          return {
            energy: Number(
              stats.find((it) => it.type === "inbound-rtp")?.totalAudioEnergy ??
                0,
            ),
            path: String(report.get(pair?.localCandidateId)?.candidateType),
            iceServers: connection
              .getConfiguration()
              .iceServers?.flatMap(({ urls }) => urls),
          };
        }),
    ),
  );

/** Waits until fresh sound has come in from `others` people. */
export async function expectToHear(
  person: Listener,
  others: number,
): Promise<void> {
  const before = await heardBy(person);
  const louder = async () =>
    (await heardBy(person)).filter(
      ({ energy }, index) => energy > (before[index]?.energy ?? 0) + 0.001,
    ).length;
  await expect.poll(louder, { timeout: 90_000 }).toBe(others);
}

/**
 * A crowd talks only once everyone is connected. Sound has priority over a
 * page's scripts, so on one machine the first pairs would starve the last.
 */
export async function startTalking(crowd: Person[]): Promise<void> {
  const connected = ({ page }: Person) =>
    page.evaluate(
      () =>
        (window as unknown as Watched).connections.filter(
          ({ connectionState }) => connectionState === "connected",
        ).length,
    );
  await expect
    .poll(() => Promise.all(crowd.map(connected)), { timeout: 90_000 })
    .toEqual(crowd.map(() => crowd.length - 1));
  const talk = ({ page }: Person) =>
    page.evaluate(() => {
      const watched = window as unknown as Watched;
      for (const [sender, track] of watched.held ?? [])
        // Its connection may have been replaced.
        sender.replaceTrack(track).catch(() => undefined);
      watched.held = null;
    });
  await Promise.all(crowd.map(talk));
}

export async function joinVoice(person: Person): Promise<void> {
  await person.page.context().grantPermissions(["microphone"]);
  await person.press("Voice room");
  await person.press("Join");
  await expect(person.button("Leave")).toBeVisible({ timeout: 60_000 });
}

export async function addTurnServer(
  person: Person,
  url: string,
  password: string,
): Promise<void> {
  await person.press("Add a STUN or TURN server");
  await person.field("Address").fill(url);
  await person.field("Username").fill("alcove");
  await person.page.getByLabel("Password").fill(password);
  await person.press("Add");
}

/** Runs in a page: its user falls silent, and the app is not told. */
export function silenceMicrophone(): void {
  for (const microphone of (window as unknown as Watched).microphones)
    for (const track of microphone.getTracks()) track.enabled = false;
}
