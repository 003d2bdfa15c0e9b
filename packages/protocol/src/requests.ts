import { sign, verify } from "./curves";
import { fromHex, labelled, toHex } from "./encoding";
import { LIMITS } from "./limits";
import type { SigningKeys } from "./curves";
import type { Bytes } from "./encoding";
import type { SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";

export interface RestCall {
  method: string;
  origin: string;
  path: string;
  bodyHash: Bytes;
}

const statement = (
  { method, origin, path, bodyHash }: RestCall,
  time: number,
) => labelled("request", method, origin, path, bodyHash, time);

export function authorize(keys: SigningKeys, call: RestCall, time: number) {
  const signature = sign(keys, statement(call, time));
  return `Alcove ${toHex(keys.signingKey)}.${time}.${toHex(signature)}`;
}

/** The key that signed this request for one of `origins`, or null. */
export async function authenticate(
  crypto: Primitives,
  header: string,
  call: Omit<RestCall, "origin">,
  origins: string[],
  now: number,
): Promise<SigningKey | null> {
  const [, keyHex, digits, signatureHex] =
    /^Alcove ([0-9a-f]{64})\.(\d{1,15})\.([0-9a-f]{128})$/.exec(header) ?? [];
  const time = Number(digits);
  if (!keyHex || !signatureHex || Math.abs(now - time) > LIMITS.requestSkewMs)
    return null;
  const key = fromHex(keyHex) as Bytes as SigningKey;
  for (const origin of origins) {
    const message = statement({ ...call, origin }, time);
    if (await verify(crypto, key, message, fromHex(signatureHex))) return key;
  }
  return null;
}
