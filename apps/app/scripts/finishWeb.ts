// Adds the scripts that run outside the app's bundle to the web build.
import { join } from "node:path";

const root = join(import.meta.dir, "..");
const outdir = join(root, "dist");
const built = (name: string) => Bun.file(join(outdir, name));

async function bundle(name: string, constants = {}): Promise<string> {
  const { outputs } = await Bun.build({
    entrypoints: [join(root, "web", name)],
    format: "iife",
    minify: true,
    define: Object.fromEntries(
      Object.entries(constants).map(([key, it]) => [key, JSON.stringify(it)]),
    ),
  });
  return new Blob(outputs).text();
}

/** Under a name of its content, no cache can hand it to another build's page. */
async function publish(name: string, text: string): Promise<string> {
  const hash = Bun.CryptoHasher.hash("sha256", text, "hex").slice(0, 32);
  const path = `/${name.replace(".", `-${hash}.`)}`;
  await built(path).write(text);
  return path;
}

const exported = await built("index.html").text();
const [tag, APP] = /<script src="(.+?)" defer><\/script>/.exec(exported) ?? [];
if (!tag) throw new Error("The exported page has no script.");
const style = await publish("page.css", await built("page.css").text());
const start = await publish("start.js", await bundle("start.ts", { APP }));
const verifier = await publish("verifier.js", await bundle("verifier.ts"));
await built("page.css").delete();
const withHead = (page: string, ...tags: string[]) =>
  page.replace("</head>", `${tags.join("")}</head>`);
const page = withHead(
  exported.replace(tag, "").replace("/page.css", style),
  `<meta name="verifier" content="${verifier}" />`,
  `<link rel="preload" as="script" href="${APP}" />`,
  `<script src="${start}"></script>`,
);
await built("index.html").write(page);

const names = [
  ...new Bun.Glob("**").scanSync({ cwd: outdir, dot: true }),
].sort();
const hasher = new Bun.CryptoHasher("sha256");
for (const name of names) hasher.update(await built(name).bytes());
const BUILD = {
  id: hasher.digest("hex"),
  files: names.map((name) => `/${name}`),
};
// By this a running page knows whether its server has another build.
await built("index.html").write(
  withHead(page, `<meta name="build" content="${BUILD.id}" />`),
);
await built("serviceWorker.js").write(
  await bundle("serviceWorker.ts", { BUILD }),
);
