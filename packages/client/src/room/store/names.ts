import { sanitizeLine } from "@alcove/protocol";

export type Names = Record<string, string>;

/** What to call each person. A name that two share gets part of their id. */
export function displayNames(
  people: Record<string, { nickname: string }>,
): Names {
  const likeness = (name: string) =>
    name
      .normalize("NFKC")
      .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, "")
      .trim()
      .toLowerCase();
  const named = Object.entries(people).map(([id, { nickname }]) => {
    const name = sanitizeLine(nickname);
    return { id, name, look: likeness(name) };
  });
  const uses = new Map([["you", 1]]);
  for (const { look } of named) uses.set(look, (uses.get(look) ?? 0) + 1);
  return Object.fromEntries(
    named.map(({ id, name, look }) => [
      id,
      name && uses.get(look) === 1
        ? name
        : `${name || "Member"} #${id.slice(0, 6)}`,
    ]),
  );
}

const MOODS =
  "Amber Brisk Calm Dusky Early Gentle Hazel Lucky Mellow Nimble Olive Quiet Rusty Silver Tidy Velvet";
const CREATURES =
  "Badger Crane Dormouse Finch Gecko Heron Ibis Lynx Marten Newt Otter Plover Robin Seal Vole Wren";

/** A first nickname that links this room to no other. */
export function randomNickname([first = 0, second = 0]: Uint8Array): string {
  return `${MOODS.split(" ")[first % 16]} ${CREATURES.split(" ")[second % 16]}`;
}
