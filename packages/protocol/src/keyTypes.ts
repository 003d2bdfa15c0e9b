// Every key is 32 bytes, so only its type keeps one from being used as another.
import { field } from "./encoding";
import type { Bytes } from "./encoding";
import type { Primitives } from "./primitives";
import type { z } from "zod";

declare const purpose: unique symbol;

export type Key<Purpose extends string> = Bytes & {
  readonly [purpose]: Purpose;
};

export type Seed = Key<"seed">;
export type MasterKey = Key<"master">;
export type BackupKey = Key<"backup">;
export type RoomKey = Key<"room">;
export type InviteSecret = Key<"invite">;
export type FileKey = Key<"file">;
export type SigningSecret = Key<"signing secret">;
export type SigningKey = Key<"signing public">;
export type ExchangeSecret = Key<"exchange secret">;
export type ExchangeKey = Key<"exchange public">;

export const keySchema = <K extends Key<string>>() =>
  field.bytes(32) as z.ZodType as z.ZodType<K, Bytes>;

export const randomKey = <K extends Key<string>>(crypto: Primitives) =>
  crypto.random(32) as K;
