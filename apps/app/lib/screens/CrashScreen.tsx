import { router } from "expo-router";
import { useEffect } from "react";
import { Button } from "../components/Button";
import { EmptyState } from "../components/layout";
import { Screen } from "../components/Screen";
import { closeAllDialogs } from "../dialogs/stack";
import { recordCrash } from "../state/crashLog";
import { Themed } from "./RootShell";
import type { ErrorBoundaryProps } from "expo-router";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => recordCrash(error), [error]);
  async function goHome() {
    closeAllDialogs();
    await retry();
    router.replace("/");
  }
  return (
    <Themed>
      <Screen>
        <EmptyState
          icon="bandage-outline"
          title="Something broke"
          detail="Your messages are safe. A note of where it happened, with none of their content, is in Settings under Crash logs."
        >
          <Button isPill label="Back to my rooms" onPress={goHome} />
        </EmptyState>
      </Screen>
    </Themed>
  );
}
