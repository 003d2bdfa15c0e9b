import { hash, toHex } from "@alcove/protocol";
import { crypto } from "../crypto";

/** Half random and half a hash of the uploader, so that nobody else can claim it once it is lost. */
export const blobIdFor = (uploaderId: string, salt = toHex(crypto.random(8))) =>
  salt + toHex(hash(crypto, "blob-id", uploaderId, salt).subarray(0, 8));

export const isBlobOf = (uploaderId: string, id: string) =>
  blobIdFor(uploaderId, id.slice(0, 16)) === id;
