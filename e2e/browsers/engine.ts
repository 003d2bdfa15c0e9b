import { until } from "@alcove/testkit";
import { freePort } from "@alcove/testkit/programs";
import { Builder } from "selenium-webdriver";
import { startProxy } from "./proxy";
import type { Workspace } from "./workspace";
import type { WebDriver } from "selenium-webdriver";

/** A running browser with an empty profile. */
export interface Engine {
  driver: WebDriver;
  /** Answers whatever the browser asks before it saves a download. */
  acceptDownload(): Promise<void>;
}

export type Launch = (workspace: Workspace) => Promise<Engine>;

/** Starts a WebDriver server, and has it open a browser. Selenium is given its address, so it looks for no driver. */
export async function openSession(
  workspace: Workspace,
  start: (port: number) => void,
  capabilities: object,
): Promise<WebDriver> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  start(port);
  await until(async () => (await fetch(`${url}/status`)).ok, 60_000);
  const address = await startProxy(workspace);
  const proxy = {
    proxyType: "manual",
    httpProxy: address,
    sslProxy: address,
  };
  return new Builder()
    .disableEnvironmentOverrides()
    .usingServer(url)
    .withCapabilities({ ...capabilities, proxy })
    .build();
}
