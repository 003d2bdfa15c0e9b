// Chromium's WebCrypto verifies on the calling thread, so a catch-up would
// spend half of its time there. Bursts go to a worker instead.
import { webPrimitives } from "@alcove/protocol/web";
import type { Primitives } from "@alcove/protocol";

type Check = Parameters<Primitives["verify"]>;
interface Batch {
  checks: Check[];
  verdicts: Promise<boolean[] | null>;
}

const FEWEST_FOR_WORKER = 16;
const MOST_IN_BATCH = 48;

let worker: Worker | undefined;
let isBroken = false;
const unanswered = new Set<(verdicts: null) => void>();
let gathering: Batch | null = null;

function startWorker(): Worker {
  // scripts/finishWeb.ts writes its address into the page.
  const meta = document.querySelector("meta[name=verifier]");
  const started = new Worker(meta?.getAttribute("content") ?? "");
  started.addEventListener("error", () => {
    isBroken = true;
    for (const giveUp of unanswered) giveUp(null);
  });
  return started;
}

/** Null leaves the checks to this thread: a worker's fault is no verdict. */
async function askWorker(checks: Check[]): Promise<boolean[] | null> {
  if (isBroken || checks.length < FEWEST_FOR_WORKER) return null;
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    unanswered.add(resolve);
    port1.onmessage = ({ data }: MessageEvent<boolean[]>) => {
      unanswered.delete(resolve);
      port1.close();
      resolve(data);
    };
    (worker ??= startWorker()).postMessage(checks, [port2]);
  });
}

function gather(): Batch {
  const checks: Check[] = [];
  const verdicts = Promise.resolve().then(() => {
    gathering = null;
    return askWorker(checks).catch(() => null);
  });
  return { checks, verdicts };
}

export async function verify(...check: Check): Promise<boolean> {
  if (!gathering || gathering.checks.length === MOST_IN_BATCH)
    gathering = gather();
  const { checks, verdicts } = gathering;
  const index = checks.push(check) - 1;
  return (await verdicts)?.[index] ?? webPrimitives.verify(...check);
}
