import {
  blobSize,
  derive,
  field,
  LIMITS,
  openThumbnail,
  Refusal,
  safeFileName,
  sealThumbnail,
  shortHash,
  toHex,
} from "@alcove/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { failureOf, readJson } from "../net/rest";
import { ClientError, errorCode } from "../problems";
import { pause, retryDelay, waitAsked } from "../scheduling";
import { decryptFile, encryptFile, isIntact } from "./cipher";
import { attachmentIn, fileNameOf } from "./naming";
import type { Link } from "../net/link";
import type { Sink, Source } from "../ports";
import type { OutboxEntry } from "../room/model";
import type { Room } from "../room/room";
import type { Watcher } from "./cipher";
import type { Attachment, Bytes } from "@alcove/protocol";

const UPLOAD_RETRIES = 3;
const uploadedSchema = z.object({ blobId: field.id });

export interface Outgoing {
  source: Source;
  name: string;
  mime: string;
  photo?: { width: number; height: number; thumbnail: Bytes };
}

export interface StagedFile {
  type: "file" | "image";
  attachment: Attachment;
}

/** A room's files. Only ciphertext is ever stored. */
export class Attachments {
  /** How far each transfer has come, from 0 to 1, by `fileNameOf`. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly running = new Map<string, AbortController>();
  /** Files that a composer holds, and no message yet. */
  private readonly staged = new Set<string>();

  constructor(private readonly room: Room) {}

  /** Encrypts a file into the device's store, ready to be sent. */
  async stage(
    { source, name, mime, photo }: Outgoing,
    watcher: Watcher,
  ): Promise<StagedFile> {
    const { crypto, files } = this.room.ports;
    const { size } = source;
    if (size > LIMITS.fileBytes) throw new ClientError("file-too-large");
    const fileKey = crypto.random(32);
    const place = this.place(fileNameOf({ fileKey }));
    this.staged.add(place.name);
    const cipherHash = await encryptFile(
      crypto,
      fileKey,
      source,
      await files.create(place),
      watcher,
    );
    const attachment: Attachment = {
      ...{ blobId: "", fileKey, cipherHash, size },
      name: safeFileName(name),
      mime: mime.slice(0, 255),
      ...(photo && {
        width: photo.width,
        height: photo.height,
        thumbCipher: sealThumbnail(crypto, fileKey, photo.thumbnail),
      }),
    };
    return { type: photo ? "image" : "file", attachment };
  }

  release({ attachment }: StagedFile): boolean {
    return this.staged.delete(fileNameOf(attachment));
  }

  /** Drops a staged file, unless it has been sent. */
  async unstage(file: StagedFile): Promise<void> {
    if (this.release(file)) await this.discard(fileNameOf(file.attachment));
  }

  thumbnail({ fileKey, thumbCipher }: Attachment): Bytes | null {
    return thumbCipher
      ? openThumbnail(this.room.ports.crypto, fileKey, thumbCipher)
      : null;
  }

  /** Fetches the file if need be, checks its hash, and only then asks for a sink. */
  read(attachment: Attachment, openSink: () => Promise<Sink>): Promise<void> {
    const { crypto, files } = this.room.ports;
    const place = this.place(fileNameOf(attachment));
    const deliver = async (watcher: Watcher) => {
      const source = await files.open(place);
      if (!source) return false;
      try {
        if (
          !(await isIntact(crypto, attachment, source, part(watcher, 0.7, 0.8)))
        )
          return false;
        await decryptFile(
          crypto,
          attachment,
          source,
          await openSink(),
          part(watcher, 0.8, 1),
        );
        return true;
      } finally {
        source.close();
      }
    };
    // A file that is being uploaded is on the device, and can be read meanwhile.
    if (this.running.has(place.name))
      return deliver({
        signal: new AbortController().signal,
        onProgress() {},
      }).then((isRead) => {
        if (!isRead) throw new ClientError("cancelled");
      });
    return this.track(place.name, async (watcher) => {
      if (await deliver(watcher)) return;
      try {
        await this.download(attachment, part(watcher, 0, 0.7));
        if (!(await deliver(watcher))) throw new ClientError("file-damaged");
      } catch (error) {
        await files.remove(place);
        throw error;
      }
    });
  }

  /** Uploads an outbox entry's file, unless that is done or under way. */
  upload(entry: OutboxEntry, link: Link): void {
    const { room } = this;
    const attachment = attachmentIn(entry.body);
    if (attachment?.blobId !== "" || this.running.has(fileNameOf(attachment)))
      return;
    const name = fileNameOf(attachment);
    this.track(name, async (watcher) => {
      const running = this.running.get(name);
      void link.ended.then(() => running?.abort());
      for (let retries = 0; !watcher.signal.aborted;) {
        try {
          const blobId = await this.uploadOnce(attachment, watcher);
          return await room.transact(
            ({ outbox }) => void (outbox.edit(), (attachment.blobId = blobId)),
          );
        } catch (error) {
          // Being offline, or told to wait, is not a failure of the upload.
          if (
            !watcher.signal.aborted &&
            !waitAsked(error) &&
            ++retries > UPLOAD_RETRIES
          )
            return room.transact(
              ({ outbox }) =>
                void (
                  outbox.edit(),
                  (entry.failure = errorCode(error) ?? "unreachable")
                ),
            );
          await pause(
            waitAsked(error) || retryDelay(room.ports, retries),
            link.ended,
          );
        }
      }
    })
      .catch(room.ports.report)
      .finally(() => room.poke());
  }

  cancel(name: string): void {
    this.running.get(name)?.abort();
  }

  discard(name: string): Promise<void> {
    this.cancel(name);
    return this.room.ports.files.remove(this.place(name));
  }

  /** Removes every file but those of these bodies, and those in a composer. */
  async keepOnly(bodies: object[]): Promise<void> {
    const kept = bodies
      .flatMap((body) => attachmentIn(body) ?? [])
      .map(fileNameOf);
    const names = await this.room.ports.files.list(this.place("").folder);
    for (const name of new Set([...names, ...this.running.keys()]))
      if (!kept.includes(name) && !this.staged.has(name))
        await this.discard(name);
  }

  private async uploadOnce(
    attachment: Attachment,
    watcher: Watcher,
  ): Promise<string> {
    const { cipherHash } = attachment;
    const path = `/blobs?room=${this.room.id}&sha256=${toHex(cipherHash)}`;
    const answer = await this.room.ports.files
      .upload(
        this.place(fileNameOf(attachment)),
        await this.transfer("POST", path, cipherHash, attachment, watcher),
      )
      .catch(() => Promise.reject(new ClientError("unreachable")));
    const uploaded = uploadedSchema.safeParse(readJson(answer.body));
    if (answer.status !== 201 || !uploaded.success) throw failureOf(answer);
    return uploaded.data.blobId;
  }

  private async download(
    attachment: Attachment,
    watcher: Watcher,
  ): Promise<void> {
    const { crypto, files } = this.room.ports;
    const name = fileNameOf(attachment);
    const nothing = crypto.sha256(new Uint8Array());
    const transfer = await this.transfer(
      "GET",
      `/blobs/${attachment.blobId}`,
      nothing,
      attachment,
      watcher,
    );
    let isOversized = false;
    const onProgress = (bytes: number) => {
      // A server could otherwise fill the device's disk.
      if ((isOversized ||= bytes > blobSize(attachment.size)))
        this.cancel(name);
      transfer.onProgress(bytes);
    };
    const status = await files
      .download(this.place(name), { ...transfer, onProgress })
      .catch(() => 0);
    if (isOversized) throw new ClientError("file-damaged");
    if (watcher.signal.aborted) throw new ClientError("cancelled");
    if (status === 0) throw new ClientError("unreachable");
    if (status === 404) throw new ClientError("file-gone");
    if (status === 429) throw new Refusal("slow-down");
    if (status !== 200) throw failureOf({ status, body: new Uint8Array() });
  }

  private async transfer(
    method: string,
    path: string,
    bodyHash: Bytes,
    { size }: Attachment,
    { signal, onProgress }: Watcher,
  ) {
    const { me } = await this.room.state();
    const request = await this.room.host
      .rest()
      .prepare(me, method, path, bodyHash);
    return {
      ...request,
      signal,
      onProgress: (bytes: number) => onProgress(bytes / blobSize(size)),
    };
  }

  private async track(
    name: string,
    work: (watcher: Watcher) => Promise<void>,
  ): Promise<void> {
    const controller = new AbortController();
    const onProgress = (fraction: number) => {
      const rounded = Math.floor(Math.min(fraction, 1) * 100) / 100;
      if (
        this.running.get(name) === controller &&
        rounded !== this.progress.getState()[name]
      )
        this.progress.setState({ [name]: rounded });
    };
    this.running.set(name, controller);
    onProgress(0);
    try {
      await work({ signal: controller.signal, onProgress });
    } finally {
      this.running.delete(name);
      this.progress.setState(({ [name]: _done, ...others }) => others, true);
    }
  }

  private place(name: string) {
    const { ports, host, id } = this.room;
    return {
      folder: shortHash(derive(ports.crypto, host.master, "files-folder", id)),
      name,
    };
  }
}

const part = (
  { signal, onProgress }: Watcher,
  from: number,
  to: number,
): Watcher => ({
  signal,
  onProgress: (fraction) => onProgress(from + fraction * (to - from)),
});
