export const REFUSALS = [
  "malformed",
  "too-large",
  "bad-signature",
  "unknown-room",
  "not-member",
  "not-yours",
  "stale-epoch",
  "unaccounted",
  "invite-ended",
  "room-full",
  "hand-over-first",
  "unknown-blob",
  "voice-full",
  "token-needed",
  "too-many-rooms",
  "too-many-settings",
  "behind",
  "room-storage-full",
  "server-full",
  "slow-down",
  "busy",
  "storage",
] as const;

export type RefusalCode = (typeof REFUSALS)[number];

/** A rule said no. Carries a code and never any of the refused bytes. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly retryAfterMs?: number,
  ) {
    super(code);
    this.name = "Refusal";
  }
}

export function isRefusal(
  error: unknown,
  ...codes: RefusalCode[]
): error is Refusal {
  return (
    error instanceof Refusal &&
    (codes.length === 0 || codes.includes(error.code))
  );
}
