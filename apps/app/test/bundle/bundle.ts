import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expoModules } from "./expo";
import { hermesContext } from "./hermes";
import { nitroModules } from "./nitro";
import { installReactNative } from "./reactNative";

const FOLDER = join(__dirname, "../../dist-phone/_expo/static/js/android");
/** A bundle's last line starts the app's screens, which need a renderer. */
const START = /__r\(0\);\s*$/;
/** A module ends with its number, and the numbers of its imports. */
const MODULE_END = /^\},(\d+),\[(.*)\]\);$/gm;

/** Runs the exported Android bundle's polyfills. Its modules load when asked for. */
export function loadBundle() {
  const [path] = globSync(join(FOLDER, "*.js"));
  if (!path) throw new Error("There is no bundle. Run build:phone first.");
  const code = readFileSync(path, "utf8");
  if (!START.test(code)) throw new Error("The bundle has no known start.");

  const { realm, run } = hermesContext();
  const host = installReactNative(realm);
  realm.NitroModulesProxy = nitroModules(realm);
  realm.expo = expoModules(realm);
  run(code.replace(START, ""), path);

  const modules = [...code.matchAll(MODULE_END)].map((match) => ({
    id: match[1],
    imports: match[2].split(","),
    end: match.index,
    load: () => run(`__r(${match[1]})`),
  }));

  // A bundle keeps no paths, so a module is found by a constant that it exports.
  function moduleOf(name: string) {
    const text = `Object.defineProperty(exports, "${name}",`;
    const at = code.indexOf(text);
    if (at < 0 || at !== code.lastIndexOf(text))
      throw new Error(`Exactly one module must export ${name}.`);
    return modules.find(({ end }) => end > at);
  }

  return {
    ...host,
    run,
    exported: (name: string) => moduleOf(name).load()[name],
    /** The index of the package that exports `name`. */
    packageOf(name: string) {
      const { id } = moduleOf(name);
      return modules
        .filter(({ imports }) => imports.includes(id))
        .map(({ load }) => load())
        .find((exports) => name in exports);
    },
  };
}
