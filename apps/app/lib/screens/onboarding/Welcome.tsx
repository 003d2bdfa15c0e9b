import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Button } from "../../components/Button";
import { Column } from "../../components/layout";
import { Mark } from "../../components/Mark";
import { Screen, Scroller } from "../../components/Screen";
import { Text } from "../../components/Text";
import { durability } from "../../platform/durability";
import { usePendingInvite } from "../../state/pendingInvite";
import {
  NIGHT,
  PaletteContext,
  space,
  useIsShort,
  useIsWide,
  width,
} from "../../theme";
import type { ReactNode } from "react";

interface Props {
  title: string;
  detail: string;
  children: ReactNode;
}

export function Doorway({ title, detail, children }: Props) {
  const isWide = useIsWide();
  const isShort = useIsShort();
  return (
    <PaletteContext value={NIGHT}>
      {useIsFocused() && <StatusBar style="light" />}
      <Screen>
        <Scroller maxWidth={width.form} isCentred>
          <Column
            gap="lg"
            style={{
              flexGrow: isWide ? 0 : 1,
              justifyContent: "center",
              paddingVertical: isShort ? space.md : space.huge,
            }}
          >
            <Mark height={isShort ? 72 : 128} />
            <Text
              variant="display"
              role="heading"
              aria-level={1}
              centred
              style={{ marginTop: isShort ? 0 : space.xl }}
            >
              {title}
            </Text>
            <Text tone="secondary" centred>
              {detail}
            </Text>
          </Column>
          <Column gap="md" style={{ padding: space.sm }}>
            {children}
          </Column>
        </Scroller>
      </Screen>
    </PaletteContext>
  );
}

export function Welcome() {
  const isInvited = usePendingInvite((state) => state.link !== null);

  return (
    <Doorway
      title="Welcome to Alcove"
      detail="Encrypted  ·  Nameless  ·  Yours"
    >
      <Button
        kind="outline"
        isPill
        label="Create identity"
        onPress={() => router.push("/create")}
      />
      <Button
        kind="outline"
        isPill
        label="Restore"
        onPress={() => router.push("/restore")}
      />
      <Text variant="caption" tone="secondary" centred>
        {isInvited
          ? "Your invite will be waiting when you're done."
          : durability.isApart
            ? "Used Alcove in the browser? Restore brings your rooms here."
            : "No sign-up, phone number or e-mail."}
      </Text>
    </Doorway>
  );
}
