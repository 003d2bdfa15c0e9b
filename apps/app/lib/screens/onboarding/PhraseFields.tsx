import {
  completeWord,
  PHRASE_WORDS,
  placeWords,
  wordsStartingWith,
} from "@alcove/protocol";
import { useRef, useState } from "react";
import { Platform, ScrollView, View } from "react-native";
import { Input, VERBATIM } from "../../components/Field";
import { Line } from "../../components/layout";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { radius, size, space, themedStyles, useIsCramped } from "../../theme";
import type { InputRef } from "../../components/Field";
import type { PhraseProblem } from "@alcove/protocol";
import type { TextInputKeyPressEvent } from "react-native";

const MOST_SUGGESTIONS = 6;

export const WORD_INPUT = {
  ...VERBATIM,
  // Android's keyboards learn from every other kind of field.
  keyboardType: Platform.OS === "android" ? "visible-password" : undefined,
  returnKeyType: "next",
  submitBehavior: "submit",
  blurOnSubmit: false,
} as const;

/** The 24 fields' words, and what typing or pasting into one does. */
export function usePhraseFields() {
  const [slots, setSlots] = useState<string[]>(Array(PHRASE_WORDS).fill(""));
  const [focused, setFocused] = useState<number | null>(null);
  const [problem, setProblem] = useState<PhraseProblem | null>(null);
  const inputs = useRef<(InputRef | null)[]>([]);
  /** A whole word has just moved the focus on by itself. */
  const hasMovedOn = useRef(false);

  const write = (from: number, words: string[]) =>
    setSlots((before) =>
      before.map((word, index) => words[index - from] ?? word),
    );

  function accept(index: number, word: string) {
    write(index, [word]);
    inputs.current[index + 1]?.focus();
  }

  function type(index: number, text: string) {
    setProblem(null);
    hasMovedOn.current = false;
    // A paste into a field that holds a word arrives joined to that word.
    const held = slots[index] ?? "";
    const isPaste = text.length - held.length > 2 * PHRASE_WORDS;
    const placement = placeWords(
      isPaste && text.startsWith(held) ? text.slice(held.length) : text,
    );
    if (!placement.ok) return setProblem(placement);
    const words = placement.slots.filter(Boolean);
    if (words.length > 1) {
      const from =
        placement.numbered || words.length >= PHRASE_WORDS - 1 ? 0 : index;
      if (from + placement.slots.length > PHRASE_WORDS)
        setProblem({ reason: "word-count", count: from + words.length });
      const placed = placement.slots.map(
        (word, at) => completeWord(word) ?? (word || slots[from + at] || ""),
      );
      return write(from, placed);
    }
    const [letters = ""] = words;
    const [first, longer] = wordsStartingWith(letters);
    // "act" may be on its way to "actor", so only a space or a tap ends it.
    const isWhole =
      first === letters && !longer && letters.length > held.length;
    hasMovedOn.current = isWhole && index < PHRASE_WORDS - 1;
    if (letters && (isWhole || /[\s,]$/.test(text)))
      accept(index, completeWord(letters) ?? letters);
    else write(index, [letters]);
  }

  function pressKey(index: number, event: TextInputKeyPressEvent) {
    const { key, shiftKey, repeat } =
      event.nativeEvent as unknown as KeyboardEvent;
    const isHabit = key === "Tab" && !shiftKey && hasMovedOn.current;
    hasMovedOn.current = false;
    const stepsBack = key === "Backspace" && !repeat && !slots[index];
    // Tab after a word must not skip the field that the word moved on to.
    if (isHabit || stepsBack) event.preventDefault();
    if (stepsBack) inputs.current[index - 1]?.focus();
  }

  return {
    slots,
    focused,
    setFocused,
    problem,
    setProblem,
    inputs,
    type,
    accept,
    pressKey,
  };
}

type Phrase = ReturnType<typeof usePhraseFields>;

export function PhraseFields({
  phrase,
  onSubmit,
}: {
  phrase: Phrase;
  onSubmit(): void;
}) {
  const styles = useStyles();
  const { slots, focused, inputs } = phrase;
  function enter(index: number, word: string) {
    if (!word) return;
    phrase.accept(index, completeWord(word) ?? word);
    if (index === PHRASE_WORDS - 1) onSubmit();
  }
  return (
    <Line gap="sm" style={styles.grid}>
      {slots.map((word, index) => (
        <View key={index} style={styles.cell}>
          <Input
            {...WORD_INPUT}
            ref={(input) => void (inputs.current[index] = input)}
            label={`Word ${index + 1}`}
            value={word}
            isWrong={
              word !== "" &&
              (index === focused
                ? wordsStartingWith(word).length === 0
                : !completeWord(word))
            }
            onFocus={() => phrase.setFocused(index)}
            onChangeText={(text) => phrase.type(index, text)}
            onKeyPress={(event) => phrase.pressKey(index, event)}
            onSubmitEditing={() => enter(index, word)}
            style={styles.input}
          />
          <Text
            aria-hidden
            variant="caption"
            tone="secondary"
            style={styles.number}
          >
            {index + 1}
          </Text>
        </View>
      ))}
    </Line>
  );
}

export function Suggestions({ phrase }: { phrase: Phrase }) {
  const styles = useStyles();
  const { focused, slots, problem } = phrase;
  // With both, a keyboard would leave no room for the field.
  if (useIsCramped() && problem) return null;
  const letters = slots[focused ?? -1] ?? "";
  const words = wordsStartingWith(letters).slice(0, MOST_SUGGESTIONS);
  if (focused === null || words.join() === letters || words.length === 0)
    return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {words.map((word) => (
        <Tap
          key={word}
          label={`Use ${word}`}
          onPress={() => phrase.accept(focused, word)}
          style={styles.suggestion}
        >
          <Text variant="label" tone="ink">
            {word}
          </Text>
        </Tap>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexWrap: "wrap" },
  cell: {
    flexGrow: 1,
    flexBasis: "30%",
    minWidth: 104,
    justifyContent: "center",
  },
  input: {
    paddingLeft: 28,
    paddingRight: 0,
  },
  number: {
    position: "absolute",
    width: 22,
    textAlign: "right",
    pointerEvents: "none",
  },
  suggestions: { gap: space.sm },
  suggestion: {
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.wash,
  },
}));
