import {
  blobSize,
  LIMITS,
  openThumbnail,
  randomKey,
  Refusal,
  safeFileName,
  sealThumbnail,
} from "@alcove/protocol";
import { ClientError, storageError, throwIfCancelled } from "../../errors";
import { failureOf } from "../../net/rest";
import { attachmentIn, fileNameOf } from "../store/fileNames";
import { decryptFile, encryptFile, isIntact } from "./cipher";
import type { Ports, Sink, Source } from "../../ports";
import type { LocalAttachment } from "../store/model";
import type { RoomState } from "../store/state";
import type { Watcher } from "./cipher";
import type { Transfers } from "./transfers";
import type { Bytes, FileKey } from "@alcove/protocol";

export interface Outgoing {
  source: Source;
  name: string;
  mime: string;
  photo?: { width: number; height: number; thumbnail: Bytes };
}

export interface StagedFile {
  type: "file" | "image";
  attachment: LocalAttachment;
}

const part = (
  { signal, onProgress }: Watcher,
  from: number,
  to: number,
): Watcher => ({
  signal,
  onProgress: (fraction) => onProgress(from + fraction * (to - from)),
});

/** A room's files on this device. Only ciphertext is ever stored. */
export class Attachments {
  readonly progress;
  /** Files that a composer holds, and no message yet. */
  private readonly staged = new Set<string>();

  constructor(
    private readonly ports: Ports,
    private readonly transfers: Transfers,
  ) {
    this.progress = transfers.progress;
  }

  /** Encrypts a file into the device's store, ready to be sent. */
  async stage(
    { source, name, mime, photo }: Outgoing,
    watcher: Watcher,
  ): Promise<StagedFile> {
    const { crypto, files } = this.ports;
    const { size } = source;
    if (size > LIMITS.fileBytes) throw new ClientError("file-too-large");
    const fileKey = randomKey<FileKey>(crypto);
    const place = this.transfers.place(fileNameOf({ fileKey }));
    this.staged.add(place.name);
    try {
      const sink = await files.create(place);
      const attachment: LocalAttachment = {
        fileKey,
        cipherHash: await encryptFile(crypto, fileKey, source, sink, watcher),
        size,
        name: safeFileName(name),
        mime: mime.slice(0, 255),
        ...(photo && {
          width: photo.width,
          height: photo.height,
          thumbCipher: sealThumbnail(crypto, fileKey, photo.thumbnail),
        }),
      };
      return { type: photo ? "image" : "file", attachment };
    } catch (error) {
      this.staged.delete(place.name);
      throw storageError(error);
    }
  }

  /** A message holds the file from now on. False if one already did. */
  release({ attachment }: StagedFile): boolean {
    return this.staged.delete(fileNameOf(attachment));
  }

  /** Drops a staged file, unless it has been sent. */
  async unstage(file: StagedFile): Promise<void> {
    if (this.release(file)) await this.discard(fileNameOf(file.attachment));
  }

  thumbnail({ fileKey, thumbCipher }: LocalAttachment): Bytes | null {
    return thumbCipher
      ? openThumbnail(this.ports.crypto, fileKey, thumbCipher)
      : null;
  }

  /** Fetches the file if need be, checks its hash, and only then asks for a sink. */
  async read(
    attachment: LocalAttachment,
    openSink: () => Promise<Sink>,
  ): Promise<void> {
    const name = fileNameOf(attachment);
    const deliver = (watcher: Watcher) =>
      this.deliver(attachment, openSink, watcher);
    // A file that is being uploaded is on the device, and can be read meanwhile.
    if (this.transfers.isRunning(name)) {
      const { signal } = new AbortController();
      if (await deliver({ signal, onProgress() {} })) return;
      throw new ClientError("cancelled");
    }
    await this.transfers.track(name, async (watcher) => {
      if (await deliver(watcher)) return;
      try {
        await this.download(attachment, part(watcher, 0, 0.7));
        if (!(await deliver(watcher))) throw new ClientError("file-damaged");
      } catch (error) {
        await this.ports.files.remove(this.transfers.place(name));
        throw error;
      }
    });
  }

  cancel(name: string): void {
    this.transfers.cancel(name);
  }

  /** Removes the files of what has been erased. After a wipe, only unsent ones stay. */
  async removeDiscarded({ summary, outbox }: RoomState): Promise<void> {
    const { discarded, discardedFiles } = summary.value;
    for (const name of discardedFiles) await this.discard(name);
    if (discarded.length === 0) return;
    const kept = outbox.value
      .flatMap(({ body }) => attachmentIn(body) ?? [])
      .map(fileNameOf);
    const names = await this.ports.files.list(this.transfers.place("").folder);
    for (const name of new Set([...names, ...this.transfers.names]))
      if (!kept.includes(name) && !this.staged.has(name))
        await this.discard(name);
  }

  private discard(name: string): Promise<void> {
    this.cancel(name);
    return this.ports.files.remove(this.transfers.place(name));
  }

  /** False if the device has no intact copy. */
  private async deliver(
    attachment: LocalAttachment,
    openSink: () => Promise<Sink>,
    watcher: Watcher,
  ): Promise<boolean> {
    const { crypto, files } = this.ports;
    const source = await files.open(
      this.transfers.place(fileNameOf(attachment)),
    );
    if (!source) return false;
    try {
      if (
        !(await isIntact(crypto, attachment, source, part(watcher, 0.7, 0.8)))
      )
        return false;
      const sink = await openSink();
      await decryptFile(
        crypto,
        attachment,
        source,
        sink,
        part(watcher, 0.8, 1),
      );
      return true;
    } finally {
      source.close();
    }
  }

  private async download(
    attachment: LocalAttachment,
    watcher: Watcher,
  ): Promise<void> {
    const { crypto, files } = this.ports;
    const { blobId, size } = attachment;
    if (!blobId) throw new ClientError("file-gone");
    const name = fileNameOf(attachment);
    const bodyHash = crypto.sha256(new Uint8Array());
    const transfer = await this.transfers.prepare(
      { method: "GET", path: `/blobs/${blobId}`, bodyHash, size },
      watcher,
    );
    let isOversized = false;
    const onProgress = (bytes: number) => {
      // A server could otherwise fill the device's disk.
      if ((isOversized ||= bytes > blobSize(size))) this.cancel(name);
      transfer.onProgress(bytes);
    };
    const status = await files
      .download(this.transfers.place(name), { ...transfer, onProgress })
      .catch(storageError);
    if (isOversized) throw new ClientError("file-damaged");
    throwIfCancelled(watcher.signal);
    if (typeof status !== "number")
      throw status.code === "device-full"
        ? status
        : new ClientError("unreachable");
    if (status === 404) throw new ClientError("file-gone");
    if (status === 429) throw new Refusal("slow-down");
    if (status !== 200) throw failureOf({ status, body: new Uint8Array() });
  }
}
