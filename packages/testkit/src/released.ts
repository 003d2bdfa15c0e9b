import { standardPorts } from "@alcove/client";
import { Device } from "./device";
import { freePort } from "./programs";
import { TestServer } from "./testServer";
import { Wire } from "./wire";

/** The address inside released data. It names no host and holds no port. */
const RELEASED_ADDRESS = "https://alcove.invalid";

export const RELEASED_FILE = Buffer.alloc(3000, "beans, peas, leeks; ");

/** On any free port, and accepting what is signed for the released address. */
export async function releasedServer(
  dataDir?: string,
  address = RELEASED_ADDRESS,
): Promise<TestServer> {
  // A server reports its first public address as its own.
  const url = `http://127.0.0.1:${await freePort()}`;
  const server = new TestServer({ publicUrls: [url, address] }, dataDir);
  server.url = url;
  return server;
}

/** A device that knows the released address, and reaches `server` by it. */
export function releasedDevice(
  server: TestServer,
  folder?: string,
  address = RELEASED_ADDRESS,
): Device {
  const route = (url: string) => {
    const { pathname, search } = new URL(url);
    return server.url + pathname + search;
  };
  const { openSocket, http } = standardPorts();
  const wire = new Wire(
    (url, handlers) => openSocket(route(url).replace("http", "ws"), handlers),
    (request) => http({ ...request, url: route(request.url) }),
  );
  const device = new Device(address, wire, folder);
  const { files } = device.ports;
  const { upload, download } = files;
  files.upload = (place, transfer) =>
    upload(place, { ...transfer, url: route(transfer.url) });
  files.download = (place, transfer) =>
    download(place, { ...transfer, url: route(transfer.url) });
  return device;
}
