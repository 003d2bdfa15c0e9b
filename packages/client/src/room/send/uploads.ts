import { field, isRefusal, toHex } from "@alcove/protocol";
import { z } from "zod";
import { ClientError, errorCode } from "../../errors";
import { failureOf, readJson } from "../../net/rest";
import { pause, retryDelay, waitAsked } from "../../scheduling";
import { attachmentIn, fileNameOf } from "../store/fileNames";
import type { SocketSession } from "../../net/socketSession";
import type { Watcher } from "../files/cipher";
import type { Transfers } from "../files/transfers";
import type { LocalAttachment, StoredMessage } from "../store/model";
import type { OutboxEntry } from "../store/outbox";
import type { RoomStore } from "../store/roomStore";

const UPLOAD_RETRIES = 3;
const uploadedSchema = z.object({ blobId: field.id });

/** The step that a message with a file waits for. */
export class Uploads {
  constructor(
    private readonly store: RoomStore,
    private readonly transfers: Transfers,
  ) {}

  /** Starts the entry's upload, unless it needs none or has one. It ends with `link`. */
  start({ id, body, stage }: OutboxEntry, link: Promise<void>): void {
    const { store, transfers } = this;
    const attachment = attachmentIn(body);
    if (!attachment || stage !== "uploading") return;
    const name = fileNameOf(attachment);
    if (transfers.isRunning(name)) return;
    const controller = new AbortController();
    void link.then(() => controller.abort());
    transfers
      .track(
        name,
        (watcher) => this.upload(id, attachment, watcher, link),
        controller,
      )
      .catch(store.context.ports.report)
      .finally(() => store.notify());
  }

  /** Uploads again, if this device holds it, the file of a message that was given back. */
  async restore({ id, body }: StoredMessage, { ended }: SocketSession) {
    const { store, transfers } = this;
    const attachment = attachmentIn(body);
    const name = attachment && fileNameOf(attachment);
    const held =
      name && (await store.context.ports.files.open(transfers.place(name)));
    if (!attachment || !held) return;
    held.close();
    const controller = new AbortController();
    void ended.then(() => controller.abort());
    const watcher = { signal: controller.signal, onProgress() {} };
    await this.post(attachment, watcher, id).catch((error: unknown) => {
      // Its message is gone, or the copy here is damaged.
      if (!isRefusal(error, "unknown-blob", "malformed")) throw error;
    });
  }

  private async upload(
    id: string,
    attachment: LocalAttachment,
    watcher: Watcher,
    link: Promise<void>,
  ): Promise<void> {
    const { store } = this;
    for (let retries = 0; !watcher.signal.aborted;) {
      const outcome = await this.post(attachment, watcher).catch(
        (error: unknown) => ({ error }),
      );
      if (typeof outcome === "string")
        return store.transact(({ outbox }) => outbox.markUploaded(id, outcome));
      const waitMs = waitAsked(outcome.error);
      // Being offline, or told to wait, is not a failure of the upload.
      if (!watcher.signal.aborted && !waitMs && ++retries > UPLOAD_RETRIES) {
        const failure = errorCode(outcome.error) ?? "unreachable";
        return store.transact(({ outbox }) =>
          outbox.fail(failure, (entry) => entry.id === id),
        );
      }
      await pause(waitMs || retryDelay(store.context.ports, retries), link);
    }
  }

  private async post(
    attachment: LocalAttachment,
    watcher: Watcher,
    envelopeId?: string,
  ) {
    const { id, ports } = this.store.context;
    const { cipherHash: bodyHash, size } = attachment;
    const claim = envelopeId ? `&envelope=${envelopeId}` : "";
    const path = `/blobs?room=${id}&sha256=${toHex(bodyHash)}${claim}`;
    const transfer = await this.transfers.prepare(
      { method: "POST", path, bodyHash, size },
      watcher,
    );
    const answer = await ports.files
      .upload(this.transfers.place(fileNameOf(attachment)), transfer)
      .catch(() => Promise.reject(new ClientError("unreachable")));
    const uploaded = uploadedSchema.safeParse(readJson(answer.body));
    if (answer.status !== 201 || !uploaded.success) throw failureOf(answer);
    return uploaded.data.blobId;
  }
}
