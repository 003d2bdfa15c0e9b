import { FlashList } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { Input, VERBATIM } from "../../components/Field";
import { Column, ErrorText, Line, Waiting } from "../../components/layout";
import { toastFailure } from "../../components/overlays";
import { Tap } from "../../components/Tap";
import { Text } from "../../components/Text";
import { Frame, TitleBar } from "../../dialogs/Dialog";
import { useCloseDialog } from "../../dialogs/DialogHost";
import { host } from "../../platform/host";
import { useMessengerView } from "../../state/account";
import { useTask } from "../../state/useTask";
import {
  radius,
  size,
  space,
  themedStyles,
  useIsWide,
  width,
} from "../../theme";
import type { IconName } from "../../components/Icon";
import type { TapProps } from "../../components/Tap";
import type { Chat } from "./chat";
import type * as Catalog from "./emojiCatalog";
import type { LocalRef } from "@alcove/client";

const RECENT = -1;
const CATEGORIES: [group: number, label: string, icon: IconName][] = [
  [RECENT, "Recent", "time-outline"],
  [0, "Smileys", "happy-outline"],
  [1, "People", "hand-left-outline"],
  [3, "Nature", "leaf-outline"],
  [4, "Food and drink", "pizza-outline"],
  [5, "Travel", "airplane-outline"],
  [6, "Activities", "football-outline"],
  [7, "Objects", "bulb-outline"],
  [8, "Symbols", "shapes-outline"],
  [9, "Flags", "flag-outline"],
];
const SKIN_TONES = [
  ["✋", "No skin tone"],
  ["✋🏻", "Light skin tone"],
  ["✋🏼", "Medium-light skin tone"],
  ["✋🏽", "Medium skin tone"],
  ["✋🏾", "Medium-dark skin tone"],
  ["✋🏿", "Dark skin tone"],
] as const;

export function EmojiButton({
  emoji,
  isChosen,
  ...tap
}: TapProps & { emoji: string; isChosen?: boolean }) {
  const styles = useStyles();
  return (
    <Tap {...tap} style={[styles.emoji, isChosen && styles.chosen]}>
      <Text variant="emoji" allowFontScaling={false} selectable={false}>
        {emoji}
      </Text>
    </Tap>
  );
}

export function EmojiPicker({
  chat,
  target,
}: {
  chat: Chat;
  target: LocalRef;
}) {
  const styles = useStyles();
  const close = useCloseDialog();
  const task = useTask();
  const recent = useMessengerView((view) => view.recentEmoji);
  const skinTone = useMessengerView((view) => view.preferences.skinTone);
  const [catalog, setCatalog] = useState<typeof Catalog>();
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState(recent.length > 0 ? RECENT : 0);
  const [isChoosingTone, setIsChoosingTone] = useState(false);
  const room = useWindowDimensions().width;
  const columns = Math.floor(
    ((useIsWide() ? width.form : room) - 2 * space.sm) / size.touch,
  );

  const load = () =>
    task.run(async () => setCatalog(await import("./emojiCatalog")));
  const loadOnce = useEffectEvent(load);
  useEffect(() => void loadOnce(), []);

  function pick(emoji: string) {
    close();
    chat.react(target, emoji);
    chat.messenger.rememberEmoji(emoji).catch(toastFailure);
  }

  const isSearching = query.trim() !== "";
  const all = catalog?.CATALOG ?? [];
  const shown =
    !isSearching && group === RECENT
      ? recent.map((emoji) => ({
          emoji,
          label: all.find(({ forms }) => forms.includes(emoji))?.label ?? emoji,
        }))
      : (isSearching
          ? (catalog?.searchEmoji(query) ?? [])
          : all.filter((it) => it.group === group)
        ).map(({ forms, label }) => ({
          emoji: forms[skinTone] ?? forms[0] ?? "",
          label,
        }));

  return (
    <Frame isSheet>
      <TitleBar title="React" />
      <Line style={styles.search}>
        {isChoosingTone ? (
          SKIN_TONES.map(([emoji, label], tone) => (
            <EmojiButton
              key={emoji}
              emoji={emoji}
              label={label}
              isChosen={tone === skinTone}
              onPress={() => {
                setIsChoosingTone(false);
                chat.messenger
                  .setPreference("skinTone", tone)
                  .catch(toastFailure);
              }}
            />
          ))
        ) : (
          <>
            <Input
              {...VERBATIM}
              label="Search emoji"
              placeholder="Search"
              autoFocus={host.isDesktop}
              value={query}
              onChangeText={setQuery}
              onSubmitEditing={() =>
                isSearching && shown[0] && pick(shown[0].emoji)
              }
              style={styles.query}
            />
            <EmojiButton
              emoji={SKIN_TONES[skinTone]?.[0] ?? ""}
              label="Skin tone"
              onPress={() => setIsChoosingTone(true)}
            />
          </>
        )}
      </Line>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.categories}
      >
        {CATEGORIES.map(([value, label, icon]) => {
          const isChosen = value === group && !isSearching;
          const choose = () => {
            setGroup(value);
            setQuery("");
          };
          return (
            <IconButton
              key={value}
              role="tab"
              aria-selected={isChosen}
              icon={icon}
              label={label}
              tone={isChosen ? "ink" : "secondary"}
              onPress={choose}
              style={[styles.category, isChosen && styles.chosen]}
            />
          );
        })}
      </ScrollView>
      <View style={styles.grid}>
        {task.error ? (
          <Column gap="md">
            <ErrorText centred>{task.error}</ErrorText>
            <Button kind="outline" label="Retry" onPress={load} />
          </Column>
        ) : !catalog ? (
          <Waiting label="Loading emoji…" />
        ) : shown.length === 0 ? (
          <Text variant="small" tone="secondary" centred style={styles.nothing}>
            {isSearching
              ? "No emoji match that. Try another word."
              : "Emoji that you pick will be kept here."}
          </Text>
        ) : (
          <FlashList
            key={`${columns} ${isSearching ? query : group}`}
            data={shown}
            numColumns={columns}
            keyExtractor={({ emoji }) => emoji}
            renderItem={({ item }) => (
              <EmojiButton {...item} onPress={() => pick(item.emoji)} />
            )}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </View>
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  emoji: {
    width: size.touch,
    height: size.touch,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: palette.wash },
  search: { justifyContent: "space-between", paddingHorizontal: space.lg },
  query: { flex: 1, minWidth: 0, marginRight: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  categories: { flexGrow: 1, padding: space.sm },
  category: { flexGrow: 1, borderRadius: radius.control },
  grid: {
    height: 6.5 * size.touch,
    flexShrink: 1,
    paddingHorizontal: space.sm,
  },
  nothing: { padding: space.xl },
}));
