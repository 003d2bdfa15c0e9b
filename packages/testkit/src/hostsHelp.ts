import {
  readRecord,
  unwrapAsInvitee,
  unwrapAsMember,
  withAnnex,
} from "@alcove/protocol";
import { nodePrimitives } from "./nodePrimitives";
import type { TestServer } from "./testServer";
import type { Bytes, InviteSecret, MemberKeys } from "@alcove/protocol";

/** For each epoch on the server's disk, the key that these open with every wrap there, or null. */
export function keysWithHostsHelp(
  server: TestServer,
  me: MemberKeys | null,
  secrets: InviteSecret[],
) {
  const epochs = server.rows<{ seq: number; bytes: Bytes }>(
    "SELECT seq, bytes FROM records WHERE kind = 'epoch' ORDER BY seq",
  );
  return Promise.all(
    epochs.map(async ({ seq, bytes }) => {
      const record = readRecord(Uint8Array.from(bytes));
      if (record.type !== "epoch") return null;
      const wraps = server.rows<{ wrap: Bytes }>(
        `SELECT wrap FROM wraps WHERE seq = ${seq}`,
      );
      const keys = secrets.map((secret) =>
        unwrapAsInvitee(nodePrimitives, record.fields, secret),
      );
      for (const { wrap } of me ? wraps : []) {
        const offered = withAnnex(record, { wrap: Uint8Array.from(wrap) });
        keys.push(me && (await unwrapAsMember(nodePrimitives, offered, me)));
      }
      return keys.find(Boolean) ?? null;
    }),
  );
}
