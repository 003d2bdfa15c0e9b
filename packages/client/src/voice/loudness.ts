interface Sound {
  id: string;
  type: string;
  totalAudioEnergy?: number;
  totalSamplesDuration?: number;
}

/** From 0 to 1. */
export interface Levels {
  theirs: number;
  ours: number;
}

/**
 * Turns a connection's statistics into how loud each side was since the last
 * report. It goes by the running totals, since Safari on iOS has no `audioLevel`.
 * Safari and Firefox have neither for the microphone, so there `ours` stays 0.
 */
export class Loudness {
  private last = new Map<string, { energy: number; seconds: number }>();

  read(report: RTCStatsReport): Levels {
    const levels = { theirs: 0, ours: 0 };
    const { last } = this;
    this.last = new Map();
    report.forEach((sound: Sound) => {
      const { id, type, totalAudioEnergy: energy = 0 } = sound;
      const { totalSamplesDuration: seconds = 0 } = sound;
      if (type !== "inbound-rtp" && type !== "media-source") return;
      this.last.set(id, { energy, seconds });
      const before = last.get(id);
      if (!before || seconds <= before.seconds || energy <= before.energy)
        return;
      const power = (energy - before.energy) / (seconds - before.seconds);
      const side = type === "inbound-rtp" ? "theirs" : "ours";
      levels[side] = Math.max(levels[side], Math.sqrt(power));
    });
    return levels;
  }
}
