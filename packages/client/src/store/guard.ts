import { errorCode, storageCode, storageError } from "../errors";
import type { StorageCode } from "../errors";
import type { Ports } from "../ports";

type Show = (failure: StorageCode | null) => void;
type Method = (...given: never[]) => Promise<unknown>;

/** The port with these methods guarded. If `write` succeeds, storage works again. */
function guard<Name extends string, Port extends Record<Name, Method>>(
  port: Port,
  show: Show,
  names: Name[],
  write?: Name,
): Port {
  const guarded: Record<Name, Method> = Object.create(port);
  for (const name of names)
    guarded[name] = async (...given) => {
      try {
        const result = await port[name](...given);
        if (name === write) show(null);
        return result;
      } catch (cause) {
        const error = storageError(cause);
        show(storageCode(error));
        throw error;
      }
    };
  return guarded as Port;
}

/**
 * The same ports, but every failure of storage has a code, and `show` hears of
 * it even if no caller is waiting. The next write that lands clears it.
 */
export const guardStorage = (ports: Ports, show: Show): Ports => ({
  ...ports,
  disk: guard(
    ports.disk,
    show,
    ["read", "write", "destroy", "destroyAll"],
    "write",
  ),
  secrets: guard(ports.secrets, show, ["get", "set", "remove"], "set"),
  // The others fail for one file or for the link, which their callers tell apart.
  files: guard(ports.files, show, ["list", "remove", "removeAll"]),
  report(error) {
    if (storageCode(error)) show(storageCode(error));
    else if (errorCode(error) !== "closed") ports.report(error);
  },
});
