// Adds the scripts that run outside the app's bundle to the web build.
import { join } from "node:path";

const root = join(import.meta.dir, "..");
const outdir = join(root, "dist");

const build = (name: string, define = {}) =>
  Bun.build({
    entrypoints: [join(root, "web", name)],
    outdir,
    format: "iife",
    minify: true,
    define,
  });

await build("tint.ts");
await build("verifier.ts");

const names = [
  ...new Bun.Glob("**").scanSync({ cwd: outdir, dot: true }),
].sort();
const hasher = new Bun.CryptoHasher("sha256");
for (const name of names)
  hasher.update(await Bun.file(join(outdir, name)).bytes());
const BUILD = {
  id: hasher.digest("hex"),
  files: names.map((name) => `/${name}`),
};
// By this a running page knows whether its server has another build.
const page = Bun.file(join(outdir, "index.html"));
const stamp = `<meta name="build" content="${BUILD.id}" />`;
await page.write((await page.text()).replace("</head>", `${stamp}</head>`));
await build("serviceWorker.ts", { BUILD: JSON.stringify(BUILD) });
