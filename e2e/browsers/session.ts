import { until } from "@alcove/testkit";
import { freePort } from "@alcove/testkit/programs";
import { Builder } from "selenium-webdriver";
import { startProxy } from "./proxy";
import type { Workspace } from "./workspace";
import type { WebDriver } from "selenium-webdriver";

/** Starts a browser with an empty profile. */
export type Launch = (workspace: Workspace) => Promise<WebDriver>;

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
