import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { Avatar, Card, Column, Line } from "../../components/layout";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { moment, who } from "../../wording";
import type { Chat } from "./chat";
import type { Chip, Conversation, MessageRow } from "@alcove/client";

interface Props {
  chat: Chat;
  id: string;
}

const useMessage = ({ conversation }: Chat, id: string) =>
  useStore(conversation.store, ({ rows }) =>
    rows.find((row): row is MessageRow => row.key === id),
  );

function Person({ name, detail }: { name: string; detail: string }) {
  return (
    <Line gap="md">
      <Avatar name={name} />
      <Column grows>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="note" tone="secondary">
          {detail}
        </Text>
      </Column>
    </Line>
  );
}

function ChipList({ chips }: { chips: Chip[] }) {
  return chips.map(({ emoji, names }) => (
    <Line key={emoji} gap="md">
      <Text variant="emoji">{emoji}</Text>
      <Text variant="small" style={{ flex: 1 }}>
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

type Readers = Awaited<ReturnType<Conversation["readersOf"]>>;

function ReadBy({
  chat: { conversation },
  row,
}: {
  chat: Chat;
  row: MessageRow;
}) {
  const [readers, setReaders] = useState<Readers>();
  useEffect(() => {
    const load = () => void conversation.readersOf(row.ref).then(setReaders);
    load();
    return conversation.store.subscribe(load);
  }, [conversation, row.ref]);

  if (readers === undefined) return null;
  if (readers === null)
    return (
      <Card
        title="Read receipts are off"
        description="While you send none in this room, you see none either."
      />
    );
  if (readers.length === 0)
    return (
      <Card
        title="Not read yet"
        description="Nobody else who is here now was here when it was sent."
      />
    );
  const read = readers.filter((reader) => reader.readBy !== null);
  const unread = readers.filter((reader) => reader.readBy === null);
  return (
    <Card title={`Read by ${read.length} of ${readers.length}`}>
      {[...read, ...unread].map(({ id, name, readBy }) => (
        <Person
          key={id}
          name={name}
          detail={
            readBy === null
              ? "Not read, or sends no receipts"
              : `Read by ${moment(readBy)}`
          }
        />
      ))}
    </Card>
  );
}

export function MessageInfo({ chat, id }: Props) {
  const row = useMessage(chat, id);
  if (!row)
    return (
      <Dialog isSheet title="Message info">
        <Card title="This message is no longer here" />
      </Dialog>
    );
  const isSent = row.ref.seq > 0;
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
