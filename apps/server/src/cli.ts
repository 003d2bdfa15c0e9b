import { join } from "node:path";
import { listWebFiles } from "./api/webApp";
import { runCommandLine } from "./commands/program";

await runCommandLine(listWebFiles(join(import.meta.dir, "../../app/dist")));
