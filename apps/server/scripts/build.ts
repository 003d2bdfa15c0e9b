// Compiles the server, with the web build inside, into one executable.
import { chmodSync, existsSync } from "node:fs";
import { join } from "node:path";
import { listWebFiles } from "../src/api/webApp";

const root = join(import.meta.dir, "..");
const web = join(root, "../app/dist");
if (!existsSync(web))
  throw new Error("Build the web app first: pnpm run build:web");

const files = Object.entries(listWebFiles(web));
const entry = join(root, "dist/entry.ts");
await Bun.write(
  entry,
  [
    ...files.map(
      ([, file], index) =>
        `import file${index} from ${JSON.stringify(file)} with { type: "file" };`,
    ),
    `import { runCommandLine } from "../src/commands/program";`,
    `await runCommandLine({ ${files.map(([path], index) => `${JSON.stringify(path)}: file${index}`).join(", ")} });`,
  ].join("\n"),
);

const outfile = join(root, "dist/alcove-server");
await Bun.build({
  // A worker is found by its bare name, beside the executable's own entry.
  entrypoints: [entry, join(root, "src/db/sqliteWorker.ts")],
  naming: "[name].[ext]",
  // It must not pick up a .env or bunfig.toml from wherever it is started.
  compile: { outfile, autoloadDotenv: false, autoloadBunfig: false },
  define: { "process.env.NODE_ENV": '"production"' },
  minify: { whitespace: true, syntax: true },
});
await Bun.file(entry).delete();
chmodSync(outfile, 0o755);
console.log("Wrote apps/server/dist/alcove-server");
