// Compiles the exported bundles with the hermesc that React Native builds with.
// Hermes lacks some syntax that Metro lets through, and only this notices.
import { execFileSync } from "node:child_process";
import { globSync } from "node:fs";

const COMPILERS: Record<string, string | undefined> = {
  "linux x64": "linux64-bin/hermesc",
  "darwin x64": "osx-bin/hermesc",
  "darwin arm64": "osx-bin/hermesc",
  "win32 x64": "win64-bin/hermesc.exe",
};

const machine = `${process.platform} ${process.arch}`;
const compiler = COMPILERS[machine];
if (!compiler) {
  console.warn(
    `SKIPPED: bytecode. React Native has no hermesc for ${machine}.`,
  );
  process.exit();
}

const hermesc = Bun.resolveSync(
  `hermes-compiler/hermesc/${compiler}`,
  Bun.resolveSync("react-native/package.json", import.meta.dir),
);

for (const platform of ["android", "ios"]) {
  const [bundle] = globSync(`dist-phone/_expo/static/js/${platform}/*.js`);
  if (!bundle) throw new Error(`No bundle was exported for ${platform}.`);
  const output = `dist-phone/${platform}.hbc`;
  // A release also optimises, which takes eight times as long.
  execFileSync(hermesc, ["-emit-binary", "-O0", "-w", "-out", output, bundle], {
    stdio: "inherit",
  });
  console.log(`Compiled ${output}`);
}
