import { errorCode, standardPorts } from "@alcove/client";
import { audio } from "../platform/audio";
import { openDisk } from "../platform/disk";
import { files } from "../platform/files";
import { notes } from "../platform/notes";
import { primitives } from "../platform/primitives";
import { biometrics, secrets } from "../platform/secrets";
import { recordCrash } from "./crashLog";
import type { Ports } from "@alcove/client";

export const ports: Ports = {
  ...standardPorts(),
  crypto: primitives,
  disk: openDisk(),
  files,
  audio,
  notes,
  secrets,
  biometrics,
  report(error) {
    if (!errorCode(error)) recordCrash(error);
  },
};
