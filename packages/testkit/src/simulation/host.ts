// The host takes copies and goes back to them. The steps around each are staged,
// since chance alone would seldom have a stale device act before the others are back.
import {
  adminsIn,
  govern,
  joinBy,
  liveLink,
  regret,
  request,
  say,
} from "./actions";
import { oneOf, pick } from "./dice";
import type { ServerCopy } from "../copies";
import type { Chronicle, Player } from "./chronicle";
import type { Dice } from "./dice";
import type { Invite } from "@alcove/protocol";

const HOUR = 3_600_000;

type Scene = (roll: Dice) => Promise<unknown> | void;

/** Under a month, so that no retention in the simulation runs out. */
export const clockJump = (roll: Dice) =>
  oneOf(roll, 1, -1) * oneOf(roll, HOUR / 60, 2 * HOUR, 25 * HOUR, 600 * HOUR);

export class Host {
  /** What comes ahead of a step's own action. */
  readonly chores = new Map<number, Scene>();
  /** What takes the place of a step's own action. */
  readonly scenes = new Map<number, Scene>();
  private readonly copies: { data: ServerCopy; link?: Invite }[] = [];

  constructor(
    private readonly story: Chronicle,
    steps: number,
    roll: Dice,
  ) {
    const restores = oneOf(roll, 0, 1, 1, 1, 2, 2, 2, 3);
    story.count(`runs with ${restores} restores`);
    const share = Math.floor(steps / restores);
    for (let round = 0; round < restores; round++) {
      const copyAt = round * share + 1 + roll(share - 17);
      const restoreAt = copyAt + 4 + roll(6);
      this.stage(copyAt - 1, roll, [this.invite]);
      this.chores.set(copyAt, (roll) => this.takeCopy(roll));
      this.stage(copyAt, roll, [this.rule, this.regret, this.rule, this.talk]);
      this.chores.set(restoreAt, (roll) => this.goBack(roll));
      this.stage(restoreAt + 1, roll, [this.sneak, this.rule, this.talk]);
      // Now and then the next restore comes while some have yet to see this one.
      if (roll(6) > 0)
        this.chores.set(restoreAt + 4 + roll(4), () => this.callBack());
    }
  }

  callBack(): void {
    this.story.note("host", "everyone is back");
    for (const { device } of this.story.players) device.setAway(false);
  }

  private stage(from: number, roll: Dice, scenes: Scene[]): void {
    for (const [index, scene] of scenes.entries())
      if (roll(5) > 0) this.scenes.set(from + index, scene);
  }

  private noteAway(what: string): void {
    const { story } = this;
    const away = story.players.flatMap((it, at) =>
      it.device.isAway ? at : [],
    );
    story.note("host", `${what}, with devices [${away}] away`);
  }

  private async takeCopy(roll: Dice): Promise<void> {
    const { story } = this;
    await story.server.revive();
    this.copies.push({ data: story.server.copy(), link: liveLink(story) });
    const admins = adminsIn(story);
    const stale = admins.length > 1 ? pick(roll, admins) : undefined;
    for (const player of story.players)
      player.device.setAway(
        admins.includes(player) ? player === stale : roll(3) === 0,
      );
    this.noteAway(`takes copy ${this.copies.length - 1}`);
  }

  /** Mostly, those who know the least are the first to connect. */
  private async goBack(roll: Dice): Promise<void> {
    const { story, copies } = this;
    const copy = roll(4) > 0 ? copies.at(-1) : pick(roll, copies);
    if (!copy) return;
    const clockMs = roll(4) === 0 ? clockJump(roll) : 0;
    const isStaged = roll(4) > 0;
    await story.server.goBack(copy.data, clockMs, () => {
      story.noteRestore(copy.link);
      for (const { device } of story.players)
        device.setAway(
          isStaged ? !device.isAway && this.isIn({ device }) : roll(3) === 0,
        );
    });
    for (const { device } of this.present()) device.messenger.wake();
    story.count("restore");
    if (clockMs) story.count("restore with a clock jump");
    this.noteAway(`restores copy ${copies.indexOf(copy)}, clock ${clockMs}`);
  }

  private isIn({ device }: Pick<Player, "device">): boolean {
    return device.messenger.membership.isMember(this.story.roomId);
  }

  private present(): Player[] {
    return this.story.players
      .filter(({ device }) => !device.isAway && !device.isDead)
      .map((player) => ({ ...player }));
  }

  private members = () => this.present().filter((it) => this.isIn(it));

  private readonly rule: Scene = (roll) => {
    const admins = adminsIn(this.story).filter(({ device }) => !device.isAway);
    const admin = pick(roll, admins);
    if (admin)
      return govern(this.story, { ...admin }, roll, roll(4) > 0) || undefined;
  };

  private readonly invite: Scene = (roll) => {
    const admin = pick(roll, adminsIn(this.story));
    if (admin) return request(this.story, { ...admin }, { type: "invite" });
  };

  private readonly talk: Scene = () =>
    Promise.all(this.members().map((player) => say(this.story, player)));

  private readonly regret: Scene = (roll) =>
    Promise.all(this.members().map((it) => regret(this.story, it, roll)));

  private readonly sneak: Scene = (roll) => {
    const { oldLink } = this.story;
    const outsiders = this.present().filter((it) => !this.isIn(it));
    const outsider = pick(roll, outsiders);
    if (outsider && oldLink) return joinBy(this.story, outsider, oldLink);
  };
}
