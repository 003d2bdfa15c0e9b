import { authorize, healthSchema, Refusal, REFUSALS } from "@alcove/protocol";
import { Problem } from "../problems";
import type { Ports } from "../ports";
import type { Bytes, SigningKeys } from "@alcove/protocol";
import type { AxiosRequestConfig } from "axios";

export interface RestAnswer {
  status: number;
  body: Bytes;
}

function readJson(body: Bytes): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

/** The error that an unwanted answer stands for. */
export function failureOf({ status, body }: RestAnswer): Error {
  if (status === 401 || status === 403) return new Problem("refused");
  const { code } = Object(readJson(body)) as { code?: unknown };
  const known = REFUSALS.find((refusal) => refusal === code);
  return known ? new Refusal(known) : new Problem("server-failed");
}

/** The HTTP side of one server. */
export class Rest {
  private offsetMs: number | null = null;

  constructor(
    private readonly ports: Ports,
    readonly server: string,
  ) {}

  async health() {
    const answer = await this.exchange({ method: "GET", url: "/health" });
    if (answer.status !== 200 && answer.status !== 404) throw failureOf(answer);
    const health = healthSchema.safeParse(readJson(answer.body));
    if (!health.success) throw new Problem("not-alcove");
    this.offsetMs = health.data.time - this.ports.clock.now();
    return health.data;
  }

  now(): number {
    return Math.round(this.ports.clock.now() + (this.offsetMs ?? 0));
  }

  async signed(
    keys: SigningKeys,
    method: string,
    path: string,
    body: Bytes = new Uint8Array(),
  ): Promise<RestAnswer> {
    const knewTime = this.offsetMs !== null;
    if (!knewTime) await this.health();
    const bodyHash = this.ports.crypto.sha256(body);
    const call = { method, origin: this.server, path, bodyHash };
    const answer = await this.exchange({
      method,
      url: path,
      // axios would send the whole buffer behind a view.
      data: body.length > 0 ? new Uint8Array(body).buffer : undefined,
      headers: {
        Authorization: authorize(keys, call, this.now()),
        "Content-Type": "application/octet-stream",
      },
    });
    if (answer.status !== 401 || !knewTime) return answer;
    // The device's clock may have been changed since we learnt the server's.
    this.offsetMs = null;
    return this.signed(keys, method, path, body);
  }

  private async exchange(request: AxiosRequestConfig): Promise<RestAnswer> {
    try {
      const { status, data } = await this.ports.http.request<ArrayBuffer>({
        ...request,
        baseURL: this.server,
        timeout: this.ports.pace.requestTimeoutMs,
        responseType: "arraybuffer",
        validateStatus: null,
      });
      return { status, body: new Uint8Array(data) };
    } catch {
      throw new Problem("unreachable");
    }
  }
}
