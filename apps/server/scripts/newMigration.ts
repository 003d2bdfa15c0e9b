import { appendFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const topic = process.argv[2] ?? "";
if (!/^[a-z][a-z0-9_]*$/.test(topic)) {
  console.error("Usage: pnpm create:migration snake_case_name");
  process.exit(1);
}

const stamp = new Date().toISOString().slice(0, 19).replace(/\D/g, "_");
const name = `${stamp}_${topic}`;
const folder = join(import.meta.dir, "../src/db/migrations");

writeFileSync(
  join(folder, `${name}.ts`),
  "export const steps: string[] = [];\n",
);
appendFileSync(
  join(folder, "index.ts"),
  `export { steps as m${name} } from "./${name}";\n`,
);
console.log(`Created src/db/migrations/${name}.ts`);
