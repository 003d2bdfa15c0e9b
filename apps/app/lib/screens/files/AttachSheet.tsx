import { errorCode } from "@alcove/client";
import { useEffect, useRef, useState } from "react";
import { Button } from "../../components/Button";
import { ErrorText, Waiting } from "../../components/layout";
import { LinkRow } from "../../components/rows";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { plaintext } from "../../platform/plaintext";
import { useTask } from "../../state/useTask";
import { checkSize, isPhoto, pickFile, pickPhoto, redraw } from "./picking";
import type { Picked, Prepared } from "./picking";
import type { RoomHandle, StagedFile } from "@alcove/client";

/** Picks a file and encrypts it at once, so that no copy in the clear outlives this sheet. */
export function AttachSheet({
  room,
  onStaged,
}: {
  room: RoomHandle;
  onStaged(file: StagedFile): void;
}) {
  const close = useCloseDialog();
  const task = useTask();
  const [progress, setProgress] = useState<number | null>(null);
  const [undecodable, setUndecodable] = useState<Picked | null>(null);
  const closing = useRef(new AbortController());

  useEffect(() => {
    const controller = (closing.current = new AbortController());
    return () => controller.abort();
  }, []);
  useEffect(
    () => () => void (undecodable && plaintext.discard(undecodable.uri)),
    [undecodable],
  );

  async function stage({ uri, ...outgoing }: Prepared) {
    const source = await plaintext.open(uri);
    try {
      const onProgress = (fraction: number) =>
        setProgress(Math.floor(fraction * 100));
      onStaged(
        await room.attachments.stage(
          { ...outgoing, source },
          { signal: closing.current.signal, onProgress },
        ),
      );
      close();
    } catch (error) {
      if (errorCode(error) !== "cancelled") throw error;
    } finally {
      source.close();
      plaintext.discard(uri);
    }
  }

  const attach = (pick: () => Promise<Picked | null>) => () =>
    task.run(async () => {
      const picked = await pick();
      if (!picked) return;
      let prepared: Prepared | null | undefined;
      try {
        checkSize(picked);
        setProgress(0);
        prepared = isPhoto(picked) ? await redraw(picked) : picked;
        if (prepared) await stage(prepared);
        else setUndecodable(picked);
      } finally {
        setProgress(null);
        if (prepared !== null) plaintext.discard(picked.uri);
      }
    });

  return (
    <Dialog isSheet title="Attach" isSticky={task.isBusy}>
      {progress !== null && task.isBusy ? (
        <>
          <Waiting label={`Encrypting… ${progress}%`} />
          <Button kind="outline" label="Cancel" onPress={close} />
        </>
      ) : undecodable ? (
        <>
          <Text variant="small" tone="secondary" centred>
            This image can't be read here, so its metadata can't be removed.
          </Text>
          <Button
            kind="danger"
            label="Send original, may include location"
            onPress={() => task.run(() => stage(undecodable))}
          />
        </>
      ) : (
        <>
          <LinkRow
            icon="image-outline"
            label="Photo"
            caption="Sent without its location"
            onPress={attach(pickPhoto)}
          />
          <LinkRow
            icon="document-outline"
            label="File"
            caption="Up to 100 MB"
            onPress={attach(pickFile)}
          />
        </>
      )}
      <ErrorText centred>{task.error}</ErrorText>
    </Dialog>
  );
}
