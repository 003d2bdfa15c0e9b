import { useEffect, useState } from "react";
import { useStore } from "zustand";
import {
  Avatar,
  Card,
  Column,
  ErrorText,
  Line,
  Waiting,
} from "../../components/layout";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCalendar } from "../../state/calendar";
import { explain, moment, timeOfDay, who } from "../../wording";
import { reportReads } from "./readReport";
import { useMessage } from "./useMessage";
import type { Chat } from "./chat";
import type { NamedReader } from "./readReport";
import type { Chip, MessageRow } from "@alcove/client";

interface Props {
  chat: Chat;
  id: string;
}

// A name stays beside its avatar or emoji, whichever way it is written.
const beside = { flex: 1, textAlign: "left" } as const;

function ReaderRow({ name, readBy }: NamedReader) {
  return (
    <Line gap="md" accessible>
      <Avatar name={name} />
      <Text numberOfLines={1} style={beside}>
        {name}
      </Text>
      {readBy !== null && (
        <Text variant="note" tone="secondary">
          {timeOfDay(readBy)}
        </Text>
      )}
    </Line>
  );
}

function ChipList({ chips }: { chips: Chip[] }) {
  return chips.map(({ emoji, names }) => (
    <Line key={emoji} gap="md">
      <Text variant="emoji">{emoji}</Text>
      <Text variant="small" style={beside}>
        {names.map(who).join(", ")}
      </Text>
    </Line>
  ));
}

export function Reactions({ chat, id }: Props) {
  const chips = useMessage(chat, id)?.chips ?? [];
  return (
    <Dialog isSheet title="Reactions">
      {chips.length > 0 ? (
        <ChipList chips={chips} />
      ) : (
        <Text variant="small" tone="secondary" centred>
          No reactions
        </Text>
      )}
    </Dialog>
  );
}

function ReadBy({
  chat: { conversation, room },
  row,
}: {
  chat: Chat;
  row: MessageRow;
}) {
  const info = useStore(room.store, (view) => view.info);
  const [readers, setReaders] = useState<NamedReader[] | null>();
  const [error, setError] = useState<string>();
  useEffect(() => {
    const load = () =>
      void conversation
        .readersOf(row.ref)
        .then(setReaders, (cause: unknown) => setError(explain(cause)));
    load();
    return conversation.store.subscribe(load);
  }, [conversation, row.ref, info]);

  if (readers === undefined || !info)
    return error ? (
      <ErrorText centred>{error}</ErrorText>
    ) : (
      <Waiting label="Loading read receipts…" />
    );
  const { groups, ...summary } = reportReads(row, info, readers);
  return (
    <Card {...summary}>
      {groups.map(({ heading, readers }) => (
        <Column key={heading ?? ""} gap="sm">
          {heading && (
            <Text variant="section" tone="secondary">
              {heading}
            </Text>
          )}
          {readers.map((reader) => (
            <ReaderRow key={reader.id} {...reader} />
          ))}
        </Column>
      ))}
    </Card>
  );
}

export function MessageInfo({ chat, id }: Props) {
  const row = useMessage(chat, id);
  useCalendar();
  if (!row)
    return (
      <Dialog isSheet title="Message info">
        <Card title="This message is no longer here" />
      </Dialog>
    );
  const isSent = row.ref.seq !== "queued";
  return (
    <Dialog isSheet title="Message info">
      <Card
        title={isSent ? `Sent ${moment(row.sentAt)}` : "Not sent yet"}
        description={`From ${row.author === null ? "you" : who(row.author)}.${row.expiresAt === null ? "" : ` Disappears ${moment(row.expiresAt)}.`}`}
      />
      {isSent && <ReadBy chat={chat} row={row} />}
      {row.chips.length > 0 && (
        <Card title="Reactions">
          <ChipList chips={row.chips} />
        </Card>
      )}
    </Dialog>
  );
}
