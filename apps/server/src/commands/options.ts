import { isIP } from "node:net";
import { readServerAddress } from "@alcove/protocol";
import { InvalidArgumentError, Option } from "commander";
import proxyAddress from "proxy-addr";
import { LIMIT_SETTINGS } from "../limits/settings";

function readPort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > 65_535)
    throw new InvalidArgumentError("A port is a number from 0 to 65535.");
  return Number(text);
}

function readHost(text: string): string {
  const host = text.trim().replace(/^localhost$/i, "127.0.0.1");
  if (!isIP(host))
    throw new InvalidArgumentError(
      "It must be an IP address, such as 0.0.0.0 or ::.",
    );
  return host;
}

const listOf =
  (read: (item: string) => string) =>
  (text: string, earlier: string[] = []) => [
    ...earlier,
    ...text.split(",").map((item) => read(item.trim())),
  ];

function readPublicUrl(text: string): string {
  const address = readServerAddress(text);
  if (!address.ok)
    throw new InvalidArgumentError("It must be an https address with no path.");
  return address.server;
}

function readProxy(text: string): string {
  try {
    proxyAddress.compile(text);
    return text;
  } catch {
    throw new InvalidArgumentError(
      'It must be an IP address, a CIDR range or "loopback".',
    );
  }
}

function readLimit(text: string): number {
  if (text.trim() === "unlimited") return Infinity;
  if (!(Number(text) > 0))
    throw new InvalidArgumentError(
      'It must be a number above 0, or "unlimited".',
    );
  return Number(text);
}

/** `--data-dir` can also be given as ALCOVE_DATA_DIR. */
function setting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(
    `ALCOVE_${option.name().replaceAll("-", "_").toUpperCase()}`,
  );
}

export const dataDirOption = () =>
  setting("--data-dir <folder>", "where the data is kept").default("data");

export const databaseOption = () =>
  setting("--database-url <url>", "postgres://user:password@host/database");

export const clusterOptions = () => [
  databaseOption(),
  setting("--redis-url <url>", "redis://host:port, for Valkey or Redis"),
  setting("--s3-url <url>", "https://key:secret@host/bucket?region=name"),
];

export const startOptions = () => [
  setting("--port <number>", "port to listen on")
    .argParser(readPort)
    .default(4680),
  setting("--host <address>", "address to listen on")
    .argParser(readHost)
    .default("127.0.0.1"),
  setting(
    "--public-url <urls>",
    "the https address that clients use",
  ).argParser(listOf(readPublicUrl)),
  dataDirOption(),
  ...clusterOptions(),
  setting("--tls-cert <file>", "certificate chain, in PEM"),
  setting("--tls-key <file>", "its private key, in PEM"),
  setting(
    "--trusted-proxy <addresses>",
    "whose X-Forwarded-For to believe",
  ).argParser(listOf(readProxy)),
  setting(
    "--stun-port <number>",
    'UDP port for STUN, or "off" (default: the same as --port)',
  ).argParser((text) => (text === "off" ? text : readPort(text))),
  setting(
    "--stun-host <address>",
    "address for STUN (default: the same as --host)",
  ).argParser(readHost),
  setting(
    "--creation-token <secret>",
    "only those who have it may create rooms",
  ),
  ...Object.entries(LIMIT_SETTINGS).map(([name, [value, description]]) =>
    setting(
      `--${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)} <number>`,
      description,
    )
      .argParser(readLimit)
      .default(value),
  ),
];
