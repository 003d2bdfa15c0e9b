import { useStore } from "zustand";
import { account } from "../state/account";
import { useTask } from "../state/useTask";
import { space } from "../theme";
import { countdown } from "../wording";
import { Column, ErrorText } from "./layout";
import { PinEntry } from "./PinEntry";
import { Text } from "./Text";

/** Asks for the present PIN, and shows the lockout that wrong ones earn. */
export function PinCheck({ check }: { check(pin: string): Promise<unknown> }) {
  const { waitSeconds } = useStore(account.lockout.store);
  const task = useTask();
  return (
    <Column gap="md">
      <PinEntry
        disabled={waitSeconds > 0}
        onComplete={(pin) => task.run(() => check(pin))}
      />
      <Column style={{ minHeight: space.xl }}>
        {waitSeconds > 0 ? (
          <Text role="timer" variant="small" tone="danger" centred>
            Too many wrong PINs. Try again in {countdown(waitSeconds)}.
          </Text>
        ) : task.isBusy ? (
          <Text role="status" variant="small" tone="secondary" centred>
            Checking…
          </Text>
        ) : (
          <ErrorText centred>{task.error}</ErrorText>
        )}
      </Column>
    </Column>
  );
}
