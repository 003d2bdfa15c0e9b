import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { LIMITS } from "@alcove/protocol";
import { bytesUnder } from "@alcove/testkit";
import { Platform } from "react-native";
import { File, Paths } from "../../test/standIns/fileSystem";
import { saveScreen } from "../../test/standIns/intentLauncher";
import { library } from "../../test/standIns/pickers";
import { pickFile } from "../screens/files/picking";
import { plaintext } from "./plaintext";
import { SHARED_KEPT_MS } from "./sharing";

const isAndroid = Platform.OS === "android";

const yielding = (text: string) => async (openSink) => {
  const sink = await openSink();
  await sink.write(Buffer.from(text));
  await sink.close();
};
const leftBehind = () =>
  [Paths.cache, Paths.temporary].map(({ path }) => bytesUnder(path)).join("");
const originals = () =>
  readdirSync(Paths.originals.path, { recursive: true }).filter((name) =>
    name.includes("/"),
  );

beforeEach(() => {
  jest.useFakeTimers();
  library.shared = [];
  saveScreen.answer = "save";
  saveScreen.folder = Paths.chosen;
});
afterEach(() => jest.useRealTimers());

test("a receiver that reads late gets the file that it was given, which then goes", async () => {
  await plaintext.share("scan #2 [1] 50%.jpg", yielding("first"));
  jest.advanceTimersByTime(1000);
  await plaintext.share("scan #2 [1] 50%.jpg", yielding("second"));
  if (!isAndroid) expect(leftBehind()).toBe("");

  jest.advanceTimersByTime(SHARED_KEPT_MS - 2000);
  expect(library.shared.map((read) => String(read()))).toEqual([
    "first",
    "second",
  ]);
  jest.advanceTimersByTime(2000);
  expect(leftBehind()).toBe("");
});

test("a share that fails leaves nothing", async () => {
  const failing = async (openSink) => {
    await yielding("half")(openSink);
    throw new Error("damaged");
  };
  await expect(plaintext.share("a.txt", failing)).rejects.toThrow("damaged");
  expect(leftBehind()).toBe("");
  expect(library.shared).toEqual([]);
});

test("saving under a name that is taken keeps both files, and adds no extension", async () => {
  for (const name of ["plan.pdf", "plan.pdf", "README", "README"])
    await plaintext.save(name, yielding(name));
  const { path } = Paths.chosen;
  expect(readdirSync(path).sort()).toEqual([
    "README",
    "README (1)",
    "plan (1).pdf",
    "plan.pdf",
  ]);
  expect(readFileSync(join(path, "plan (1).pdf"), "utf8")).toBe("plan.pdf");
});

test("a second copy still ends in its extension, whatever else its name has", async () => {
  for (const name of ["Grüße [1].PDF", "Grüße [1].PDF", "odd.a]b"])
    await plaintext.save(name, yielding(name));
  expect(readdirSync(Paths.chosen.path)).toEqual(
    expect.arrayContaining(["Grüße [1] (1).PDF", "odd.a]b"]),
  );
});

const saved = (name: string) => new File(Paths.chosen, name);
const unreachable = () => Promise.reject(new Error("unreachable"));

test("a save whose download fails leaves no empty file", async () => {
  await expect(plaintext.save("lost.txt", unreachable)).rejects.toThrow(
    "unreachable",
  );
  expect(saved("lost.txt").exists).toBe(false);
});

test("Save writes each piece as it comes, and so never holds a whole file", async () => {
  const sizes = [];
  await plaintext.save("large.bin", async (openSink) => {
    const sink = await openSink();
    for (let piece = 0; piece < 3; piece++) {
      await sink.write(new Uint8Array(1000));
      sizes.push(saved("large.bin").size);
    }
    await sink.close();
  });
  expect(sizes).toEqual([1000, 2000, 3000]);
});

if (isAndroid) {
  test("backing out of Save decrypts nothing", async () => {
    saveScreen.answer = "back";
    const decrypt = jest.fn();
    await plaintext.save("a.txt", decrypt);
    expect(decrypt).not.toHaveBeenCalled();
  });

  test("Save reaches a drive that refuses to truncate", async () => {
    saveScreen.folder = Paths.drive;
    await plaintext.save("plan.txt", yielding("dig"));
    expect(readFileSync(join(Paths.drive.path, "plan.txt"), "utf8")).toBe(
      "dig",
    );
  });

  test("a file that is saved over outlasts a failed download, and then keeps no tail", async () => {
    const text = () => readFileSync(saved("list.txt").path, "utf8");
    await plaintext.save("list.txt", yielding("a long list"));
    saveScreen.answer = "overwrite";
    await expect(plaintext.save("list.txt", unreachable)).rejects.toThrow();
    expect(text()).toBe("a long list");
    await plaintext.save("list.txt", yielding("short"));
    expect(text()).toBe("short");
  });
}

test("a picked file, taken or refused, leaves no copy, and the user's own stays", async () => {
  library.next = Buffer.from("kumquat");
  const { uri } = await pickFile();
  const source = await plaintext.open(uri);
  expect(String(Buffer.from(await source.read(0, source.size)))).toBe(
    "kumquat",
  );
  source.close();
  plaintext.discard(uri);

  library.next = Buffer.alloc(LIMITS.fileBytes + 1);
  await expect(pickFile()).rejects.toThrow("file-too-large");
  expect(leftBehind()).toHaveLength(0);
  expect(originals()).toHaveLength(isAndroid ? 2 : 0);
});

if (!isAndroid)
  test("a picked package, which is a folder, leaves no copy", () => {
    const inner = new File(Paths.cache, "Picked", "package", "text.rtf");
    inner.create({ intermediates: true });
    plaintext.discard(inner.parentDirectory.uri);
    expect(inner.exists).toBe(false);
  });
