import { join } from "node:path";
import { readServerAddress } from "@alcove/protocol";
import { Command, InvalidArgumentError } from "commander";
import { listWebFiles } from "./api/webApp";
import { startServer } from "./server";

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError("A port is a number from 0 to 65535.");
  return Number(text);
}

function readPublicUrl(text: string, earlier: string[] = []): string[] {
  const address = readServerAddress(text);
  if (!address.ok)
    throw new InvalidArgumentError("It must be an https address with no path.");
  return [...earlier, address.server];
}

const program = new Command("alcove-server");

program
  .command("start")
  .description("run the server and its web app")
  .option("--port <number>", "port to listen on", readPort, 4680)
  .option("--host <address>", "address to listen on", "127.0.0.1")
  .option("--data-dir <folder>", "where the data is kept", "data")
  .option("--public-url <url>", "address that clients use", readPublicUrl)
  .action(
    async (flags: {
      port: number;
      host: string;
      dataDir: string;
      publicUrl?: string[];
    }) => {
      const server = await startServer({
        ...flags,
        publicUrls: flags.publicUrl,
        webFiles: listWebFiles(join(import.meta.dir, "../../app/dist")),
      }).catch((error: Error) => program.error(error.message));
      console.log(`Alcove is running at ${server.url}`);
      for (const signal of ["SIGINT", "SIGTERM"])
        process.once(signal, () => server.stop().then(() => process.exit()));
    },
  );

await program.parseAsync();
