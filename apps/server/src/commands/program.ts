import { Command } from "commander";
import { version } from "../../package.json";
import { backup } from "./backup";
import { confirmClock } from "./confirmClock";
import { importFolder } from "./importFolder";
import {
  clusterOptions,
  databaseOption,
  dataDirOption,
  startOptions,
} from "./options";
import { start } from "./start";
import { status } from "./status";
import type { WebFiles } from "../api/webApp";
import type { StartFlags } from "./start";

export async function runCommandLine(webFiles: WebFiles): Promise<void> {
  const program = new Command("alcove-server").version(version);
  const starting = program
    .command("start")
    .description("run the server and its web app")
    .action((flags: StartFlags) => start(flags, webFiles));
  for (const option of startOptions()) starting.addOption(option);
  program
    .command("status")
    .description("say whether it is running, and what it holds")
    .addOption(dataDirOption())
    .addOption(databaseOption())
    .action(status);
  program
    .command("confirm-clock")
    .description("say that the clock is right, so that a held purge goes on")
    .addOption(dataDirOption())
    .addOption(databaseOption())
    .action(confirmClock);
  program
    .command("backup")
    .description("take a consistent copy, also while the server runs")
    .argument("<folder>", "a new folder for the copy")
    .addOption(dataDirOption())
    .action(backup);
  const importing = program
    .command("import")
    .description("copy a data folder into PostgreSQL and S3")
    .action(importFolder);
  for (const option of [dataDirOption(), ...clusterOptions()])
    importing.addOption(option);
  await program
    .parseAsync()
    .catch((error: Error) => program.error(`error: ${error.message}`));
}
