import { hasFile, labelled, shortHash } from "@alcove/protocol";
import { sha256 } from "@noble/hashes/sha2.js";
import type { LocalAttachment, LocalBody, StoredMessage } from "./model";

export const attachmentIn = (body: LocalBody | StoredMessage["body"]) =>
  hasFile(body) ? body.attachment : null;

/** The name of an attachment's ciphertext on this device. */
export const fileNameOf = ({ fileKey }: Pick<LocalAttachment, "fileKey">) =>
  shortHash(sha256(labelled("stored-file", fileKey)));
