import {
  authorize,
  healthSchema,
  Refusal,
  REFUSALS,
  serviceSchema,
} from "@alcove/protocol";
import { ClientError, throwIfCancelled } from "../errors";
import { mismatchWith } from "./versions";
import type { HttpAnswer, HttpRequest, Ports } from "../ports";
import type { Bytes, SigningKeys } from "@alcove/protocol";

export function readJson(body: Bytes): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

/** The error that an unwanted answer stands for. */
export function failureOf({ status, body }: HttpAnswer): Error {
  if (status === 401 || status === 403) return new ClientError("refused");
  const { code, retryAfterMs } = Object(readJson(body)) as Record<
    string,
    unknown
  >;
  const known = REFUSALS.find((refusal) => refusal === code);
  return known
    ? new Refusal(known, Number(retryAfterMs) || undefined)
    : new ClientError("server-failed");
}

/** The HTTP side of one server. */
export class Rest {
  private offsetMs = 0;
  /** The server has told its time, and that it speaks our version. */
  private isKnown = false;

  constructor(
    private readonly ports: Ports,
    readonly server: string,
  ) {}

  async health(signal?: AbortSignal) {
    const answer = await this.exchange("/health", { method: "GET", signal });
    if (answer.status !== 200 && answer.status !== 404) throw failureOf(answer);
    const json = readJson(answer.body);
    const service = serviceSchema.safeParse(json);
    const mismatch = service.success && mismatchWith(service.data.protocol);
    const health = healthSchema.safeParse(json);
    this.isKnown = health.success && !mismatch;
    if (mismatch) throw new ClientError(mismatch);
    if (!health.success) throw new ClientError("not-alcove");
    this.offsetMs = health.data.time - this.ports.clock.now();
    return health.data;
  }

  /** The next signed call asks for it first. */
  forgetHealth(): void {
    this.isKnown = false;
  }

  now(): number {
    return Math.round(this.ports.clock.now() + this.offsetMs);
  }

  /** For a transfer that the files port carries out. */
  async prepare(
    keys: SigningKeys,
    method: string,
    path: string,
    bodyHash: Bytes,
  ) {
    await this.health();
    return {
      url: this.server + path,
      headers: this.headers(keys, method, path, bodyHash),
    };
  }

  async signed(
    keys: SigningKeys,
    method: string,
    path: string,
    body: Bytes = new Uint8Array(),
    signal?: AbortSignal,
  ): Promise<HttpAnswer> {
    const knewTime = this.isKnown;
    if (!knewTime) await this.health(signal);
    const bodyHash = this.ports.crypto.sha256(body);

    const answer = await this.exchange(path, {
      method,
      body,
      headers: this.headers(keys, method, path, bodyHash),
      signal,
    });
    if (answer.status !== 401 || !knewTime) return answer;
    // The device's clock may have been changed since we learnt the server's.
    this.forgetHealth();
    return this.signed(keys, method, path, body, signal);
  }

  private headers(
    keys: SigningKeys,
    method: string,
    path: string,
    bodyHash: Bytes,
  ) {
    const call = { method, origin: this.server, path, bodyHash };
    return {
      Authorization: authorize(keys, call, this.now()),
      "Content-Type": "application/octet-stream",
    };
  }

  private async exchange(
    path: string,
    request: Omit<HttpRequest, "url" | "timeoutMs">,
  ): Promise<HttpAnswer> {
    const { ports } = this;
    throwIfCancelled(request.signal);
    try {
      const timeoutMs = ports.pace.requestTimeoutMs;
      return await ports.http({
        ...request,
        url: this.server + path,
        timeoutMs,
      });
    } catch {
      throwIfCancelled(request.signal);
      throw new ClientError("unreachable");
    }
  }
}
