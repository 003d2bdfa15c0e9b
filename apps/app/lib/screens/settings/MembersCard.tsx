import { isolate } from "@alcove/protocol";
import { useState } from "react";
import { Button, IconButton } from "../../components/Button";
import { Avatar, Card, Column, Line } from "../../components/layout";
import { LinkRow } from "../../components/rows";
import { Text } from "../../components/Text";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { askToConfirm } from "../../dialogs/prompts";
import { openDialog } from "../../dialogs/stack";
import { count } from "../../wording";
import type { MemberInfo, RoomActions, RoomInfo } from "@alcove/client";

const AT_ONCE = 30;

function MemberSheet({
  member,
  actions,
}: {
  member: MemberInfo;
  actions: RoomActions;
}) {
  const close = useCloseDialog();
  const name = isolate(member.name);
  const ask = (question: Parameters<typeof askToConfirm>[0]) => () => {
    close();
    askToConfirm(question);
  };
  return (
    <Dialog isSheet title={member.name}>
      <LinkRow
        icon="swap-horizontal-outline"
        label="Hand the room over"
        onPress={ask({
          title: `Hand the room over to ${name}?`,
          message:
            "They take your place as its creator: only they can invite, remove, rename and wipe. The invite link ends. You can't take this back.",
          action: "Hand over",
          onConfirm: () => actions.handOver(member.id),
        })}
      />
      <LinkRow
        isDanger
        icon="person-remove-outline"
        label="Remove from room"
        onPress={ask({
          title: `Remove ${name}?`,
          message:
            "The room's key changes, so they can read nothing new. They keep what they already have. The invite link ends too.",
          action: "Remove",
          isDanger: true,
          onConfirm: () => actions.removeMember(member.id),
        })}
      />
    </Dialog>
  );
}

interface Props {
  info: RoomInfo;
  actions: RoomActions;
  mayManage: boolean;
}

export function MembersCard({ info: { members }, actions, mayManage }: Props) {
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
                openDialog(<MemberSheet member={member} actions={actions} />)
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
