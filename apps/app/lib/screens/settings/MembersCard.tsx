import { isolate } from "@alcove/protocol";
import { useState } from "react";
import { useStore } from "zustand";
import { Button, IconButton } from "../../components/Button";
import { Avatar, Card, Column, Line } from "../../components/layout";
import { LinkRow } from "../../components/rows";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { openDialog } from "../../dialogs/stack";
import { count } from "../../wording";
import { askToHandOver, askToRemove } from "./roomQuestions";
import type { MemberInfo, RoomHandle, RoomInfo } from "@alcove/client";

const AT_ONCE = 30;

function MemberSheet({
  room,
  member,
}: {
  room: RoomHandle;
  member: MemberInfo;
}) {
  const close = useCloseDialog();
  const choose = (ask: typeof askToRemove) => () => {
    close();
    ask(room, member);
  };
  return (
    <Dialog isSheet title={member.name}>
      <LinkRow
        icon="swap-horizontal-outline"
        label="Hand the room over"
        onPress={choose(askToHandOver)}
      />
      <LinkRow
        isDanger
        icon="person-remove-outline"
        label="Remove from room"
        onPress={choose(askToRemove)}
      />
    </Dialog>
  );
}

export function MembersCard({
  room,
  info: { members },
}: {
  room: RoomHandle;
  info: RoomInfo;
}) {
  const mayManage = useStore(room.store, (view) => view.can.manageMembers);
  const [shown, setShown] = useState(AT_ONCE);
  return (
    <Card
      title={count(members.length, "member")}
      description="Each ID belongs to this room only, and links to no other."
    >
      {members.slice(0, shown).map((member) => (
        <Line key={member.id} testID="member" gap="md">
          <Avatar name={member.name} />
          <Column grows>
            <Text variant="label" numberOfLines={1}>
              {[
                isolate(member.name),
                member.isMe && "you",
                member.isAdmin && "creator",
              ]
                .filter(Boolean)
                .join(" · ")}
            </Text>
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              selectable
            >
              {member.id}
            </Text>
          </Column>
          {mayManage && !member.isMe && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`Manage ${member.name}`}
              onPress={() =>
                openDialog(<MemberSheet member={member} room={room} />)
              }
            />
          )}
        </Line>
      ))}
      {shown < members.length && (
        <Button
          kind="outline"
          label="Show more"
          onPress={() => setShown(shown + 4 * AT_ONCE)}
        />
      )}
    </Card>
  );
}
