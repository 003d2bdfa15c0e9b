import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@alcove/testkit";
import which from "which";

/** The first of these names that is on PATH. */
export function findProgram(...names: string[]): string {
  for (const name of names) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error(`${names[0]} is not on PATH. See docs/architecture.md.`);
}

/** All that one browser has around it: a home folder, its processes, and the one server that it may reach. */
export class Workspace {
  readonly home = scratchFolder();
  readonly downloads = join(this.home, "Downloads");
  /** Uncaught errors in its pages, and other hosts that it tried to reach. */
  readonly faults: string[] = [];
  private readonly endings: (() => unknown)[] = [];

  constructor(readonly server: string) {
    mkdirSync(this.downloads);
    this.atEnd(() => rmSync(this.home, { recursive: true, maxRetries: 5 }));
  }

  /** Starts a program in a process group of its own, so that its children end with it. */
  start(name: string, args: string[], env: NodeJS.ProcessEnv = {}) {
    const child = spawn(findProgram(name), args, {
      cwd: this.home,
      detached: true,
      stdio: ["ignore", "pipe", "ignore"],
      env: {
        PATH: process.env.PATH,
        LANG: "C.UTF-8",
        HOME: this.home,
        TMPDIR: this.home,
        XDG_RUNTIME_DIR: this.home,
        ...env,
      },
    });
    const exited = once(child, "exit");
    function kill() {
      try {
        if (child.pid) process.kill(-child.pid, "SIGKILL");
      } catch {
        // The whole group has ended by itself.
      }
    }
    process.once("exit", kill);
    this.atEnd(() => {
      process.off("exit", kill);
      kill();
      return exited;
    });
    return child.stdout.resume();
  }

  atEnd(ending: () => unknown): void {
    this.endings.unshift(ending);
  }

  async dispose(): Promise<void> {
    for (const ending of this.endings.splice(0)) await ending();
  }
}
