import { createContext, runInContext } from "node:vm";
import builtIns from "./hermesBuiltIns.json";

/** A context's global object. */
export type Realm = typeof globalThis & Record<string, unknown>;

const NAMELESS = {
  TypedArray: "Object.getPrototypeOf(Int8Array)",
  IteratorPrototype: "Object.getPrototypeOf(Object.getPrototypeOf([].keys()))",
};

/** A copy of the bytes that passes the context's own `instanceof`. */
export const bytesIn = (realm: Realm, bytes: Uint8Array) =>
  new realm.Uint8Array(bytes);

/** Hermes has these in the engine, where V8 leaves them to Node. */
function addEncodings(realm: Realm): void {
  Object.assign(realm, {
    atob: (text: string) => atob(text),
    btoa: (text: string) => btoa(text),
    TextDecoder,
    TextEncoder: class extends TextEncoder {
      encode = (text?: string) => bytesIn(realm, super.encode(text));
    },
  });
}

/**
 * A V8 context without whatever Hermes lacks. The JSON has the own property
 * names of each built-in, in the Hermes of our React Native.
 */
export function hermesContext() {
  const context = createContext();
  const run = (code: string, filename?: string) =>
    runInContext(code, context, filename);
  const realm: Realm = run("globalThis");
  addEncodings(realm);

  const objects = Object.entries(builtIns.names).map(([path, names]) => ({
    object: run(path.replace(/^%(\w+)%/, (_, name) => NAMELESS[name])),
    kept: names.split(" "),
  }));
  // V8 does not give up a few constants, such as Symbol.species.
  for (const { object, kept } of objects)
    for (const name of Object.getOwnPropertyNames(object))
      if (!kept.includes(name)) Reflect.deleteProperty(object, name);

  // Without this, V8 records no stack.
  realm.Error.stackTraceLimit = 20;
  realm.HermesInternal = { hasPromise: () => true };
  return { realm, run };
}
