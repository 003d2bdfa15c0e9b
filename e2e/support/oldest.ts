// Makes Chromium lack what the oldest supported browsers lack.
import data from "@mdn/browser-compat-data";
import type { BrowserName, Identifier } from "@mdn/browser-compat-data/types";
import type { BrowserContext } from "@playwright/test";

/** The README names these. */
const OLDEST: [BrowserName, number, number?][] = [
  ["chrome", 110],
  ["chrome_android", 110],
  ["samsunginternet_android", 21],
  ["firefox", 115],
  ["firefox_android", 115],
  ["safari", 16, 4],
  ["safari_ios", 16, 4],
];

const isInAll = ({ __compat }: Identifier) =>
  !__compat ||
  OLDEST.every(([browser, major, minor = 0]) =>
    [__compat.support[browser] ?? []].flat().some((it) => {
      if (!it.version_added || it.flags || it.prefix || it.alternative_name)
        return false;
      const [since = Infinity, point = 0] = it.version_added
        .replace("≤", "")
        .split(".")
        .map(Number);
      return since < major || (since === major && point <= minor);
    }),
  );

/** Each global, and member of one, that any of them lacks. */
export const NEWER = [data.javascript.builtins, data.api].flatMap((group) =>
  Object.entries(group ?? {}).flatMap(([name, feature]) =>
    isInAll(feature as Identifier)
      ? Object.entries(feature).flatMap(([member, it]) =>
          isInAll(it as Identifier)
            ? []
            : `${name}.${member.replace(/_static$/, "")}`,
        )
      : name,
  ),
);

/** Runs in the page or a worker. `Name.member` goes from the global and from its prototype. */
function takeAway(names: string[]): void {
  const scope = globalThis as unknown as Record<string, { prototype?: object }>;
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  for (const [name = "", member] of names.map((it) => it.split("."))) {
    const owners = member
      ? [scope[name], scope[name]?.prototype, name === "Window" && scope]
      : [scope];
    if (name === "Iterator") owners.push(iterators);
    for (const owner of owners)
      if (owner) Reflect.deleteProperty(owner, member ?? name);
  }
  const { importKey } = SubtleCrypto.prototype;
  const curves = names.filter((name) => name.endsWith("25519"));
  SubtleCrypto.prototype.importKey = async function (
    this: SubtleCrypto,
    ...given: unknown[]
  ) {
    if (curves.includes(Object(given[2]).name ?? given[2]))
      throw new DOMException("Unrecognized name", "NotSupportedError");
    return Reflect.apply(importKey, this, given);
  };
}

/** Takes globals, their members, and the curves `Ed25519` and `X25519` from a profile's pages and their worker. */
export async function without(context: BrowserContext, names: string[]) {
  const script = `(${takeAway})(${JSON.stringify(names)});`;
  await context.addInitScript(script);
  await context.route("**/verifier*.js", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: script + (await response.text()) });
  });
}
