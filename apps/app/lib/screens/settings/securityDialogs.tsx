import { readWords } from "@alcove/protocol";
import { useState } from "react";
import { Button } from "../../components/Button";
import { ErrorText } from "../../components/layout";
import { toast } from "../../components/overlays";
import { PinCheck } from "../../components/PinCheck";
import { PinEntry } from "../../components/PinEntry";
import { Text } from "../../components/Text";
import { useNewPin } from "../../components/useNewPin";
import { Dialog } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { account, useMessengerView } from "../../state/account";
import { useLifecycle } from "../../state/lifecycle";
import { useTask } from "../../state/useTask";
import { UserFacingError } from "../../wording";
import { PhraseCard } from "../onboarding/PhraseCard";
import {
  PhraseFields,
  Suggestions,
  usePhraseFields,
} from "../onboarding/PhraseFields";
import { InvalidPhrase } from "../onboarding/Restore";
import type { PinProof } from "@alcove/client";

const Lead = ({ children }: { children: string }) => (
  <Text variant="small" tone="secondary" centred>
    {children}
  </Text>
);

export function ChangePin() {
  const close = useCloseDialog();
  const task = useTask();
  const [proof, setProof] = useState<PinProof | null>(null);
  const entry = useNewPin((pin) =>
    task.run(async () => {
      await proof?.changePin(pin);
      close();
      toast("PIN changed");
    }),
  );
  return (
    <Dialog title="Change PIN">
      {proof ? (
        <>
          <Lead>
            {task.isBusy
              ? "Saving…"
              : entry.isRepeat
                ? "Enter the new PIN again"
                : "Choose a new PIN"}
          </Lead>
          <PinEntry onComplete={entry.take} />
          <ErrorText centred>{task.error ?? entry.mismatch}</ErrorText>
        </>
      ) : (
        <>
          <Lead>Enter your current PIN</Lead>
          <PinCheck
            check={async (pin) => setProof(await account.verifyPin(pin))}
          />
        </>
      )}
    </Dialog>
  );
}

export function ShowPhrase() {
  const server = useMessengerView((view) => view.preferences.server);
  const isActive = useLifecycle((state) => state.isActive);
  const [words, setWords] = useState<string[] | null>(null);
  if (words && !isActive) setWords(null);
  return (
    <Dialog title="Recovery phrase">
      {words ? (
        <>
          <Lead>
            Anyone who has these words can be you, and nobody can reset them.
          </Lead>
          <PhraseCard words={words} server={server} />
        </>
      ) : (
        <>
          <Lead>Enter your PIN to see your 24 words</Lead>
          <PinCheck
            check={async (pin) =>
              setWords((await account.verifyPin(pin)).phrase())
            }
          />
        </>
      )}
    </Dialog>
  );
}

export function CheckPhrase() {
  const close = useCloseDialog();
  const phrase = usePhraseFields();
  const task = useTask();
  const check = () =>
    task.run(() => {
      const reading = readWords(phrase.slots);
      phrase.setProblem(reading.ok ? null : reading);
      if (!reading.ok) return;
      if (!account.isOwnPhrase(reading.words))
        throw new UserFacingError(
          "That is a valid phrase, but not this identity's. Use Show recovery phrase, and write it down again.",
        );
      close();
      toast("Your phrase is correct");
    });
  return (
    <Dialog
      title="Check my phrase"
      hasTypedText={phrase.slots.some(Boolean)}
      actions={
        <>
          <Suggestions phrase={phrase} />
          <InvalidPhrase problem={phrase.problem} />
          <ErrorText>{task.error}</ErrorText>
          <Button label="Check" onPress={check} />
        </>
      }
    >
      <Lead>
        Type the words from your written copy. They don't leave this device.
      </Lead>
      <PhraseFields phrase={phrase} onSubmit={check} />
    </Dialog>
  );
}
