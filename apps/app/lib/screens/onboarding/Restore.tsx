import { hostOf, readWords } from "@alcove/protocol";
import { router } from "expo-router";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { Banner, ErrorText } from "../../components/layout";
import { goBack } from "../../components/Screen";
import { Text } from "../../components/Text";
import { askToConfirm } from "../../dialogs/prompts";
import { account, useAccount } from "../../state/account";
import { useTask } from "../../state/useTask";
import { phraseCause } from "../../wording";
import { PhraseFields, Suggestions, usePhraseFields } from "./PhraseFields";
import { PinSetup } from "./PinSetup";
import { SERVER_FIELD, serverIn, suggestedServer } from "./server";
import { Step } from "./Step";
import type { Candidate } from "@alcove/client";
import type { PhraseProblem } from "@alcove/protocol";

interface Plan {
  identity: Candidate;
  server: string;
}

const SITUATIONS: Record<string, string> = {
  locked:
    "Your phrase lets you choose a new PIN. Everything on this device stays as it is.",
  orphaned:
    "This device has lost the key that goes with your PIN, as happens after a reinstall or a move to a new phone. Your phrase opens the data that is still here.",
};

export function InvalidPhrase({ problem }: { problem: PhraseProblem | null }) {
  if (!problem) return null;
  return (
    <>
      <ErrorText>Invalid phrase</ErrorText>
      <Text variant="note" tone="secondary">
        {phraseCause(problem)}
      </Text>
    </>
  );
}

export function Restore({ onBack = () => goBack("/welcome") }) {
  const phase = useAccount((view) => view.phase);
  const phrase = usePhraseFields();
  const task = useTask();
  const [address, setAddress] = useState(suggestedServer);
  const [withoutBackup, setWithoutBackup] = useState<{
    plan: Plan;
    typed: string;
  } | null>(null);
  const [plan, setPlan] = useState<Plan | null>(null);
  const typed = [address, ...phrase.slots].join();
  const notFound = withoutBackup?.typed === typed ? withoutBackup.plan : null;

  function proceed(next: Plan) {
    if (next.identity.device !== "another's") return setPlan(next);
    askToConfirm({
      title: "Replace the identity here?",
      message:
        "This phrase belongs to a different identity. The one on this device will be erased, and only its own phrase can bring it back.",
      action: "Replace",
      isDanger: true,
      onConfirm: () => setPlan(next),
    });
  }

  const restore = () =>
    task.run(async () => {
      setWithoutBackup(null);
      const reading = readWords(phrase.slots);
      phrase.setProblem(reading.ok ? null : reading);
      if (!reading.ok) return;
      const identity = await account.examine(reading.words);
      // The device already has this identity's rooms, so no server is needed.
      if (identity.device === "its own")
        return proceed({ identity, server: "" });
      const server = serverIn(address);
      if (await identity.findBackup(server)) proceed({ identity, server });
      else setWithoutBackup({ plan: { identity, server }, typed });
    });

  if (plan)
    return (
      <PinSetup
        onBack={() => setPlan(null)}
        install={(pin) => plan.identity.install(pin, plan.server)}
      />
    );

  const situation = SITUATIONS[phase];
  const mayRetry = notFound || task.mayRetry;
  return (
    <Step
      icon="refresh-outline"
      title="Restore"
      detail="Type your 24 words, or paste them all into any field."
      onBack={phase === "orphaned" ? undefined : onBack}
      footer={
        <>
          <Suggestions phrase={phrase} />
          <InvalidPhrase problem={phrase.problem} />
          <ErrorText>{task.error}</ErrorText>
          {notFound && (
            <>
              <ErrorText>
                Backup not found: you can still join rooms again by invite
              </ErrorText>
              <Text variant="note" tone="secondary">
                Check that {hostOf(notFound.server)} is your server, and that
                the words are in the right order.
              </Text>
              <Button
                isPill
                kind="outline"
                label="Continue without a backup"
                onPress={() => proceed(notFound)}
              />
            </>
          )}
          <Button
            isPill
            label={mayRetry ? "Retry" : "Restore"}
            isBusy={task.isBusy}
            onPress={restore}
          />
        </>
      }
    >
      {situation && (
        <Banner icon="information-circle-outline" text={situation} />
      )}
      <PhraseFields phrase={phrase} onSubmit={restore} />
      <Field
        {...SERVER_FIELD}
        value={address}
        onChangeText={setAddress}
        onFocus={() => phrase.setFocused(null)}
        onSubmitEditing={restore}
        hint="The address you wrote down with the words, or any invite from that server."
      />
      {phase !== "empty" && (
        <Button
          kind="quiet"
          label="I've lost my phrase"
          onPress={offerFreshStart}
        />
      )}
    </Step>
  );
}

const offerFreshStart = () =>
  askToConfirm({
    title: "Erase and start again?",
    message:
      "Without the PIN or the phrase, nobody can open this identity. Erasing it lets you create a new one, and ask for new invites. This can't be undone.",
    action: "Erase",
    isDanger: true,
    async onConfirm() {
      const isOwnRoute = account.store.getState().phase === "orphaned";
      await account.erase();
      if (isOwnRoute) router.replace("/welcome");
    },
  });
