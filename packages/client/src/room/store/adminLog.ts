import { readRecord } from "@alcove/protocol";
import { z } from "zod";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";
import type { Bytes } from "@alcove/protocol";

/** Something that the admin wants, put so that the log can tell if it is so. */
export type AdminRequest = { id: string } & (
  | { type: "invite" }
  | { type: "revoke"; inviteIds: string[] }
  | { type: "remove"; memberId: string; stay: string }
  | { type: "hand-over"; memberId: string }
  | { type: "wipe"; afterEpoch: number }
);

export const memberIn = (request: AdminRequest) =>
  request.type === "remove" || request.type === "hand-over"
    ? request.memberId
    : null;

const subjectOf = (request: AdminRequest) =>
  `${request.type} ${memberIn(request)}`;

const request = z.custom<AdminRequest>();

const schema = z
  .object({
    /** Each may have reached the server, as the epoch with this number and hash. */
    unconfirmed: z
      .array(z.object({ request, number: z.number(), hash: z.string() }))
      .default([]),
    /** These turned out not to have, when nobody was waiting to be told. */
    missed: z.array(request).default([]),
    /** Epochs that the server refused, and could still hand to someone. */
    refused: z
      .array(z.object({ number: z.number(), hash: z.string() }))
      .default([]),
    /** A plain key change, which is sent again as it is until it is answered. */
    rotation: z.custom<Bytes>().nullable().default(null),
  })
  .prefault({});

type Fields = z.infer<typeof schema>;

/** Version 1 queued requests to be replayed, with the epoch signed for the first. */
function stopReplays({
  aims,
  signed,
}: {
  aims: AdminRequest[];
  signed: Bytes | null;
}): Partial<Fields> {
  const record = signed && readRecord(signed);
  const number = record?.type === "epoch" ? record.fields.number : 0;
  return {
    unconfirmed: aims.map((request) => ({ request, number, hash: "" })),
    rotation: aims.length === 0 ? signed : null,
  };
}

/** What the admin's device has sent, and does not know to have happened. */
export class AdminLog {
  static async open(roomId: string, store: SealedStore) {
    const format = { schema, migrations: [stopReplays] };
    return new AdminLog(await store.load(`${roomId}/agenda`, format));
  }

  private constructor(private readonly stored: StoredValue<Fields>) {}

  get value() {
    return this.stored.value;
  }

  markUnconfirmed(request: AdminRequest, number: number, hash: string): void {
    this.stored.edit().unconfirmed.push({ request, number, hash });
  }

  markMissed(request: AdminRequest): void {
    this.forget(request.id);
    const fields = this.stored.edit();
    const others = fields.missed.filter(
      (it) => subjectOf(it) !== subjectOf(request),
    );
    fields.missed = [...others, request];
  }

  forget(id: string): void {
    const { unconfirmed, missed } = this.value;
    this.stored.set({
      ...this.value,
      unconfirmed: unconfirmed.filter(({ request }) => request.id !== id),
      missed: missed.filter((request) => request.id !== id),
    });
  }

  setRefused(refused: Fields["refused"]): void {
    this.stored.set({ ...this.value, refused });
  }

  setRotation(rotation: Bytes | null): void {
    if (rotation !== this.value.rotation)
      this.stored.set({ ...this.value, rotation });
  }

  remove(): void {
    this.stored.remove();
  }
}
