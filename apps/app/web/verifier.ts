// Checks batches of signatures, away from the thread that draws.
import { webPrimitives } from "@alcove/protocol/web";

declare const self: DedicatedWorkerGlobalScope;

type Check = Parameters<typeof webPrimitives.verify>;

self.addEventListener("message", ({ data, ports }: MessageEvent<Check[]>) => {
  const verdicts = data.map((check) =>
    webPrimitives.verify(...check).catch(() => false),
  );
  void Promise.all(verdicts).then((all) => ports[0]?.postMessage(all));
});
