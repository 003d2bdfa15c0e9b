import { labelled, shortHash } from "@alcove/protocol";
import { sha256 } from "@noble/hashes/sha2.js";
import type { Attachment } from "@alcove/protocol";

export const attachmentIn = (body: object) =>
  "attachment" in body ? (body.attachment as Attachment) : null;

/** The name of an attachment's ciphertext on this device. */
export const fileNameOf = ({ fileKey }: Pick<Attachment, "fileKey">) =>
  shortHash(sha256(labelled("stored-file", fileKey)));
