import { expect } from "@playwright/test";
import type { Person } from "./person";

interface Watched {
  connections: RTCPeerConnection[];
  microphones: MediaStream[];
  icePolicy?: RTCIceTransportPolicy;
  /** Eight pages share this machine, so each spends less on sound. */
  isCrowded?: boolean;
}

/** Runs in each page: keeps hold of its connections, and keeps their traffic on loopback. */
export function watchCalls(): void {
  const watched = Object.assign(window, {
    connections: [],
    microphones: [],
  }) as Watched;
  const isElsewhere = (line = "") =>
    line.includes("candidate:") &&
    !/candidate:\S+ \d \w+ \d+ (127\.0\.0\.1|::1) /.test(line);
  const configured = (configuration?: RTCConfiguration) => ({
    ...configuration,
    iceTransportPolicy: watched.icePolicy,
  });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configured(configuration));
      watched.connections.push(this);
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
          .map((line) =>
            watched.isCrowded && line.includes("minptime=")
              ? `${line};maxplaybackrate=8000;maxaveragebitrate=8000\r\na=ptime:120`
              : line,
          )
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

/** For each open connection: the sound received so far, and the kind of path it takes. */
export const heardBy = ({ page }: Person) =>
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
  person: Person,
  others: number,
): Promise<void> {
  const before = await heardBy(person);
  const louder = async () =>
    (await heardBy(person)).filter(
      ({ energy }, index) => energy > (before[index]?.energy ?? 0) + 0.001,
    ).length;
  await expect.poll(louder, { timeout: 90_000 }).toBe(others);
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
