import { completeWord, placeWords } from "@alcove/protocol";
import { useRef, useState } from "react";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { Card } from "../../components/layout";
import { WORD_INPUT } from "./PhraseFields";
import { Step } from "./Step";
import type { InputRef } from "../../components/Field";

function matches(typed: string, word: string | undefined): boolean {
  const placement = placeWords(typed.replace(/\d/g, ""));
  return placement.ok && completeWord(placement.slots.join("")) === word;
}

interface Props {
  words: string[];
  /** Indexes of the words to ask for. */
  asked: number[];
  onBack(): void;
  onConfirmed(): void;
}

export function ConfirmWords({ words, asked, onBack, onConfirmed }: Props) {
  const [typed, setTyped] = useState<Record<number, string>>({});
  const [wrong, setWrong] = useState<number[]>([]);
  const inputs = useRef<(InputRef | null)[]>([]);

  function check() {
    const mismatched = asked.filter(
      (index) => !matches(typed[index] ?? "", words[index]),
    );
    setWrong(mismatched);
    const [first] = mismatched;
    if (first === undefined) onConfirmed();
    else inputs.current[asked.indexOf(first)]?.focus();
  }

  return (
    <Step
      icon="checkmark-done-outline"
      title="Check your copy"
      detail="Type these three words from what you wrote down."
      onBack={onBack}
      footer={
        <>
          <Button isPill label="Continue" onPress={check} />
          <Button
            isPill
            kind="quiet"
            label="See the words again"
            onPress={onBack}
          />
        </>
      }
    >
      <Card isBordered>
        {asked.map((index, place) => (
          <Field
            key={index}
            {...WORD_INPUT}
            ref={(input) => void (inputs.current[place] = input)}
            label={`Word ${index + 1}`}
            autoFocus={place === 0}
            value={typed[index] ?? ""}
            error={
              wrong.includes(index) ? `Word ${index + 1} doesn't match` : null
            }
            onChangeText={(text) => {
              setTyped((before) => ({ ...before, [index]: text }));
              setWrong((before) => before.filter((other) => other !== index));
            }}
            onSubmitEditing={() =>
              place < asked.length - 1
                ? inputs.current[place + 1]?.focus()
                : check()
            }
          />
        ))}
      </Card>
    </Step>
  );
}
