import { fileNameOf, errorCode } from "@alcove/client";
import { concatBytes, safeFileName } from "@alcove/protocol";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Button, IconButton } from "../../components/Button";
import { Column, ErrorText, Line, Waiting } from "../../components/layout";
import { Header, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { plaintext } from "../../platform/plaintext";
import { useTask } from "../../state/useTask";
import { NIGHT, PaletteContext, space } from "../../theme";
import { fileSize } from "../../wording";
import { Picture, Thumbnail } from "./Picture";
import type { Decrypt } from "../../platform/sharing";
import type { Chat } from "../room/chat";
import type { LocalAttachment } from "@alcove/client";
import type { Bytes } from "@alcove/protocol";

interface Props {
  chat: Chat;
  id: string;
  attachment: LocalAttachment;
}

/** Downloads and decrypts while the dialog is open. It closes if the message goes. */
function useFile({ chat: { room, conversation }, id, attachment }: Props) {
  const task = useTask();
  const close = useCloseDialog();
  const stored = fileNameOf(attachment);
  const progress = useStore(room.attachments.progress, (all) => all[stored]);
  const isHere = useStore(conversation.store, ({ rows }) =>
    rows.some(
      (row) => row.key === id && row.kind === "message" && row.attachment,
    ),
  );
  useEffect(() => void (isHere || close()), [isHere, close]);
  useEffect(
    () => () => void (attachment.blobId && room.attachments.cancel(stored)),
    [room, stored, attachment],
  );

  const decrypt: Decrypt = (openSink) =>
    room.attachments.read(attachment, openSink);
  const run = (work: (decrypt: Decrypt) => Promise<void>) =>
    task.run(() =>
      work(decrypt).catch((error: unknown) =>
        errorCode(error) === "cancelled" ? undefined : Promise.reject(error),
      ),
    );
  const name = safeFileName(attachment.name);
  const { share } = plaintext;
  return {
    name,
    run,
    save: () => run((read) => plaintext.save(name, read)),
    share: share && (() => run((read) => share(name, read))),
    error: task.error,
    status: task.isBusy && progress !== undefined && (
      <Line style={styles.centred}>
        <Waiting label={`Downloading… ${Math.round(progress * 100)}%`} />
        <Button
          kind="quiet"
          label="Cancel"
          onPress={() => room.attachments.cancel(stored)}
        />
      </Line>
    ),
    isBusy: task.isBusy,
  };
}

export function FileSheet(props: Props) {
  const file = useFile(props);
  return (
    <Dialog isSheet title="File" isSticky={file.isBusy}>
      <Text variant="strong" centred>
        {file.name}
      </Text>
      <Text variant="small" tone="secondary" centred>
        {fileSize(props.attachment.size)}. A saved copy is no longer encrypted.
      </Text>
      {file.status || (
        <>
          <Button
            icon="download-outline"
            label="Save"
            isBusy={file.isBusy}
            onPress={file.save}
          />
          {file.share && (
            <Button
              kind="outline"
              icon="share-outline"
              label="Share"
              onPress={file.share}
            />
          )}
        </>
      )}
      <ErrorText centred>{file.error}</ErrorText>
    </Dialog>
  );
}

export function PhotoViewer(props: Props) {
  const file = useFile(props);
  const close = useCloseDialog();
  const [bytes, setBytes] = useState<Bytes | null>(null);

  const load = () =>
    file.run((decrypt) => {
      const parts: Bytes[] = [];
      return decrypt(async () => ({
        write: async (part) => parts.push(part),
        close: async () => setBytes(concatBytes(...parts)),
        abort: async () => parts.splice(0),
      }));
    });
  const loadOnce = useEffectEvent(load);
  useEffect(() => void loadOnce(), []);

  return (
    <PaletteContext value={NIGHT}>
      <Screen role="none">
        <Header
          title={file.name}
          subtitle={fileSize(props.attachment.size)}
          onBack={close}
        >
          {file.share && (
            <IconButton
              icon="share-outline"
              label="Share"
              onPress={file.share}
            />
          )}
          <IconButton
            icon="download-outline"
            label="Save"
            onPress={file.save}
          />
        </Header>
        <Column grows>
          {bytes ? (
            <Picture
              bytes={bytes}
              label="Photo, full size"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Thumbnail
              room={props.chat.room}
              attachment={props.attachment}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </Column>
        {file.status}
        {(file.error || (!bytes && !file.isBusy)) && (
          <Column gap="sm" style={styles.trouble}>
            <ErrorText centred>{file.error}</ErrorText>
            <Button kind="outline" label="Retry" onPress={load} />
          </Column>
        )}
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: "center" },
  trouble: { alignItems: "center", padding: space.lg },
});
