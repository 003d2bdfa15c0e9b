import { errorCode } from "@alcove/client";
import { useEffect, useRef, useState } from "react";
import { isMismatch } from "../versionWording";
import { explain } from "../wording";
import type { ErrorCode } from "@alcove/client";

interface Failure {
  code: ErrorCode | null;
  text: string;
}

/** Runs one action at a time, and keeps its wait and its failure for the screen. */
export function useTask() {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** The signal aborts when the screen or dialog closes. */
  async function run(action: (signal: AbortSignal) => unknown): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    setIsBusy(true);
    setFailure(null);
    try {
      await action(running.current.signal);
    } catch (error) {
      setFailure({ code: errorCode(error), text: explain(error) });
    } finally {
      running.current = null;
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    error: failure?.text ?? null,
    /** The same action may work at a second try. */
    mayRetry: failure?.code === "unreachable" || isMismatch(failure?.code),
    run,
  };
}
