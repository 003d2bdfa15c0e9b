import { once } from "node:events";
import { createServer, request } from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream";
import { text } from "node:stream/consumers";
import type { Workspace } from "./workspace";
import type { IncomingMessage, ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import type { Duplex } from "node:stream";

const WATCHER = "/test-watcher.js";

/** Runs in each page, before the app does. */
function watchErrors(path: string): void {
  const tell = (body: string) => void fetch(path, { method: "POST", body });
  addEventListener("error", ({ message }) => tell(message));
  addEventListener("unhandledrejection", ({ reason }) =>
    tell(`Unhandled: ${reason}\n${reason?.stack}`),
  );
  // What WebDriver throws by itself is hidden from the page.
  addEventListener("throw", () => {
    throw new Error("Thrown on request");
  });
  addEventListener("securitypolicyviolation", (event) =>
    tell(`${event.effectiveDirective} blocked ${event.blockedURI}`),
  );
}

function forward(asked: IncomingMessage, reply: ServerResponse): void {
  const { url = "", method, headers } = asked;
  const plain = { ...headers, "accept-encoding": "identity" };
  const onward = request(url, { method, headers: plain }, (answer) => {
    const { statusCode = 502, headers } = answer;
    if (!headers["content-type"]?.startsWith("text/html"))
      return pipeline(answer, reply.writeHead(statusCode, headers), () => {});
    delete headers["content-length"];
    text(answer).then(
      (page) =>
        reply
          .writeHead(statusCode, headers)
          .end(page.replace("<script", `<script src="${WATCHER}"></script>$&`)),
      () => reply.destroy(),
    );
  });
  asked.pipe(onward.on("error", () => reply.destroy()));
}

/**
 * Starts the browser's only way out, and returns its address. It leads to the
 * server alone. It also adds a watcher of errors to each page, since WebKit's
 * driver reports none and can run no script ahead of a page's own.
 */
export async function startProxy(workspace: Workspace): Promise<string> {
  const server = new URL(workspace.server);
  const { faults } = workspace;
  function refuse({ url, socket }: IncomingMessage) {
    faults.push(`Tried to reach ${url}`);
    socket.destroy();
  }
  const proxy = createServer(async (asked, reply) => {
    const url = URL.parse(asked.url ?? "");
    if (url?.origin !== server.origin) return refuse(asked);
    if (url.pathname !== WATCHER) return forward(asked, reply);
    if (asked.method === "POST") faults.push(await text(asked));
    reply
      .writeHead(200, { "content-type": "text/javascript" })
      .end(`(${watchErrors})("${WATCHER}")`);
  });
  function tunnel(socket: Duplex) {
    const onward = connect(Number(server.port), server.hostname);
    pipeline(socket, onward, socket, () => {});
    return onward;
  }
  // For a WebSocket, Firefox asks for a tunnel and WebKit for an upgrade.
  proxy.on("connect", (asked, socket) => {
    if (asked.url !== server.host) return refuse(asked);
    socket.write("HTTP/1.1 200 OK\r\n\r\n");
    tunnel(socket);
  });
  proxy.on("upgrade", (asked, socket) => {
    const url = URL.parse(asked.url ?? "");
    if (url?.host !== server.host) return refuse(asked);
    const headers = Object.entries(asked.headers).map((it) => it.join(": "));
    const first = `GET ${url.pathname}${url.search} HTTP/1.1`;
    tunnel(socket).write([first, ...headers, "", ""].join("\r\n"));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  workspace.atEnd(() => proxy.close());
  return `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}
