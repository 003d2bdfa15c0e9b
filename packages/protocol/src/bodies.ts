import { z } from "zod";
import { excessOf } from "./characters";
import { field } from "./encoding";
import { iceServerSchema } from "./ice";
import { keySchema } from "./keyTypes";
import { LIMITS, RETENTION_MS, TEXT_LIMITS } from "./limits";
import type { FileKey } from "./keyTypes";
import type { Retention, TextLimit } from "./limits";

/** Names a message, and says where in the log to find it. */
export const messageRefSchema = z.object({ id: field.uuid, seq: field.count });

const written = (limit: TextLimit) =>
  z.string().refine((text) => !excessOf(text, limit));

const roomName = written(TEXT_LIMITS.roomName);
export const nicknameSchema = written(TEXT_LIMITS.nickname);
const retention = z.enum(Object.keys(RETENTION_MS) as Retention[]);
const text = written(TEXT_LIMITS.message);
const ice = z.array(iceServerSchema).max(LIMITS.iceServers);

/** Keeps the fields that it does not know, for a later release to read. */
const keeping = <S extends z.ZodRawShape>(shape: S) =>
  z.looseObject(shape) as z.ZodType as z.ZodObject<S>;

const previousSchema = z.tuple([
  field.uuid,
  field.count,
  field.time.nullable(),
]);
/** The sender's message before this one: its id, place and expiry. */
export type Previous = z.infer<typeof previousSchema>;

const attachment = keeping({
  blobId: field.id,
  fileKey: keySchema<FileKey>(),
  cipherHash: field.bytes(32),
  mime: field.text(255),
  size: field.count.max(LIMITS.fileBytes),
  name: field.text(255),
  width: field.count.optional(),
  height: field.count.optional(),
  thumbCipher: field.bytesUpTo(32 * 1024).optional(),
});

export const bodySchemas = {
  content: z.discriminatedUnion("type", [
    keeping({
      type: z.literal("text"),
      text,
      replyTo: messageRefSchema.optional(),
      previous: previousSchema.optional(),
    }),
    keeping({
      type: z.enum(["file", "image"]),
      attachment,
      text: text.optional(),
      replyTo: messageRefSchema.optional(),
      previous: previousSchema.optional(),
    }),
    z.object({
      type: z.literal("reaction"),
      target: messageRefSchema,
      emoji: z.string().max(64),
      on: z.boolean(),
    }),
    z.object({
      type: z.literal("delete"),
      target: messageRefSchema,
      /** The target's own salt, which proves whose id it is. */
      salt: field.bytes(16),
      sentAt: field.time,
    }),
  ]),
  setting: z.discriminatedUnion("type", [
    z.object({ type: z.literal("name"), value: roomName }),
    z.object({ type: z.literal("nickname"), value: nicknameSchema }),
    z.object({ type: z.literal("retention"), value: retention }),
    z.object({ type: z.literal("ice"), value: ice }),
  ]),
  receipt: z.object({
    type: z.literal("receipt"),
    readUpTo: messageRefSchema,
    /** How much of the log the reader had, since a lost message comes back late. */
    cursor: field.count.optional(),
  }),
};

/** A body that asks a reader who doesn't know its type to pass over it. */
export const quietBodySchema = z.object({ quiet: z.literal(true) });

export const detailsSchema = z.object({
  name: roomName,
  retention,
  ice,
  nicknames: z.record(field.id, nicknameSchema),
});

export type MessageRef = z.infer<typeof messageRefSchema>;
export type ContentBody = z.infer<typeof bodySchemas.content>;
export type SettingBody = z.infer<typeof bodySchemas.setting>;
type ReceiptBody = z.infer<typeof bodySchemas.receipt>;
export type Body = ContentBody | SettingBody | ReceiptBody;
export type Attachment = z.infer<typeof attachment>;
export type Details = z.infer<typeof detailsSchema>;

/** What each type of body is for. A relation changes an earlier message. */
const KINDS = {
  text: "message",
  file: "message",
  image: "message",
  reaction: "relation",
  delete: "relation",
  name: "setting",
  nickname: "setting",
  retention: "setting",
  ice: "setting",
  receipt: "receipt",
} as const satisfies Record<Body["type"], string>;

/** Differs in a release that can read more. */
export const KNOWN_BODY_TYPES = Object.keys(KINDS).join();

type Kinds = typeof KINDS;
type Typed = { type: string };

export type OfKind<B, K extends Kinds[keyof Kinds]> = Extract<
  B,
  { type: { [T in keyof Kinds]: Kinds[T] extends K ? T : never }[keyof Kinds] }
>;

const isOfKind =
  <K extends Kinds[keyof Kinds]>(kind: K) =>
  <B extends Typed>(body: B): body is OfKind<B, K> =>
    KINDS[body.type as keyof Kinds] === kind;

export const isMessage = isOfKind("message");
export const isRelation = isOfKind("relation");
export const isSetting = isOfKind("setting");

export const hasFile = <B extends Typed>(
  body: B,
): body is Extract<B, { type: "file" | "image" }> =>
  body.type === "file" || body.type === "image";
