import { PHRASE_WORDS } from "@alcove/protocol";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { Banner, Card } from "../../components/layout";
import { goBack } from "../../components/Screen";
import { account } from "../../state/account";
import { useTask } from "../../state/useTask";
import { ConfirmWords } from "./ConfirmWords";
import { draftPhrase } from "./draftPhrase";
import { PhraseCard } from "./PhraseCard";
import { PinSetup } from "./PinSetup";
import {
  builtInServer,
  SERVER_FIELD,
  serverIn,
  suggestedServer,
} from "./server";
import { Step } from "./Step";

function threePlaces(): number[] {
  const places = new Set<number>();
  while (places.size < 3) places.add(Math.floor(Math.random() * PHRASE_WORDS));
  return [...places].sort((a, b) => a - b);
}

function ChooseServer({
  initial,
  onChosen,
}: {
  initial: string;
  onChosen(server: string): void;
}) {
  const [text, setText] = useState(initial);
  const task = useTask();
  const choose = () => task.run(() => onChosen(serverIn(text)));
  return (
    <Step
      icon="server-outline"
      title="Choose your server"
      detail="It holds your encrypted backup and the rooms you create. It can't read either."
      onBack={() => goBack("/welcome")}
      footer={<Button isPill label="Continue" onPress={choose} />}
    >
      <Card isBordered>
        <Field
          {...SERVER_FIELD}
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={choose}
          error={task.error}
          hint="Type its address, or paste any invite from it."
        />
      </Card>
    </Step>
  );
}

export function CreateIdentity() {
  const [words] = useState(draftPhrase);
  const [asked] = useState(threePlaces);
  const [server, setServer] = useState(suggestedServer);
  const [step, setStep] = useState<"server" | "words" | "confirm" | "pin">(
    builtInServer() ? "words" : "server",
  );
  const showWords = () => setStep("words");

  if (step === "server")
    return (
      <ChooseServer
        initial={server}
        onChosen={(chosen) => {
          setServer(chosen);
          showWords();
        }}
      />
    );
  if (step === "confirm")
    return (
      <ConfirmWords
        words={words}
        asked={asked}
        onBack={showWords}
        onConfirmed={() => setStep("pin")}
      />
    );
  if (step === "pin")
    return (
      <PinSetup
        onBack={showWords}
        install={async (pin) =>
          (await account.examine(words)).install(pin, server)
        }
      />
    );
  return (
    <Step
      icon="key-outline"
      title="Your recovery phrase"
      detail="These 24 words are your account. On any device they bring back your rooms, your history and your admin rights. Write them on paper, in order."
      onBack={() => goBack("/welcome")}
    >
      <PhraseCard words={words} server={server}>
        <Button kind="quiet" label="Change" onPress={() => setStep("server")} />
      </PhraseCard>
      <Banner
        icon="alert-circle-outline"
        text="Nobody can reset these words or look them up, and anyone who has them can be you."
      />
      {/* Not pinned: on a small screen it would pass for the end of the words. */}
      <Button
        isPill
        label="I've written them down"
        onPress={() => setStep("confirm")}
        style={{ marginTop: "auto" }}
      />
    </Step>
  );
}
