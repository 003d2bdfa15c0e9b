import { readRecord, unpack } from "@alcove/protocol";
import { reportFailure } from "../report";
import type { Tables } from "../db/tables";
import type { Hub } from "./hub";
import type { Notice, Relay } from "./relay";
import type { RoomLog } from "./roomLog";
import type { RoomNews } from "@alcove/protocol";

const POLL_MS = 1000;
const ROOMS_AT_ONCE = 500;

interface FollowerParts {
  tables: Pick<Tables, "rooms">;
  log: RoomLog;
  hub: Hub;
  calls: { presence(roomId: string): Promise<RoomNews> };
}

/** Delivers what other processes have committed. Returns its stop. */
export async function followOthers(
  relay: Relay,
  { tables, log, hub, calls }: FollowerParts,
) {
  async function hear(notice: Notice): Promise<void> {
    if (notice.about === "hold") log.hold(notice.name);
    else if (notice.about === "presence")
      hub.tell(await calls.presence(notice.roomId));
    else if (notice.about === "signal")
      hub.tell(
        unpack<RoomNews>(Buffer.from(notice.event, "base64")),
        notice.callerId,
      );
    else if (notice.about === "heads")
      await Promise.all(
        notice.heads.map(([roomId, head]) => log.deliverUpTo(roomId, head)),
      );
    else {
      const record = readRecord(Buffer.from(notice.record, "base64"));
      const { roomId } = record.fields;
      await log.deliverUpTo(roomId, notice.seq);
      // A device passes over anything from behind where it has got to.
      hub.publish({ record, seq: hub.positions.get(roomId) ?? notice.seq });
    }
  }
  const report = (error: unknown) =>
    reportFailure("Following another process", error);
  await relay.listen(
    (notice) => void log.between(() => hear(notice)).catch(report),
  );

  let isStopped = false;
  async function poll(): Promise<void> {
    for (
      const roomIds = [...hub.positions.keys()];
      roomIds.length > 0 && !isStopped;
    ) {
      const positions = await tables.rooms.findAll(
        roomIds.splice(0, ROOMS_AT_ONCE),
      );
      await log.between(() =>
        Promise.all(
          Array.from(positions, ([id, { head }]) => log.deliverUpTo(id, head)),
        ),
      );
    }
  }
  let timer = setTimeout(function again() {
    void poll()
      .catch((error: unknown) => isStopped || report(error))
      .then(() => isStopped || (timer = setTimeout(again, POLL_MS)));
  }, POLL_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
