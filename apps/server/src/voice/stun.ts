import { createSocket } from "node:dgram";
import { once } from "node:events";
import { isIPv6 } from "node:net";
import { classes, Message, methods, parseMessage } from "werift-ice";

/** So that forged requests cannot make this server flood someone else. */
const MOST_ANSWERS_PER_SECOND = 1000;

/** Answers STUN binding requests (RFC 8489), and nothing else. */
export async function startStun(port: number, host: string) {
  const socket = createSocket(isIPv6(host) ? "udp6" : "udp4");
  let [second, answers] = [0, 0];
  socket.on("message", (packet, sender) => {
    const now = Math.floor(performance.now() / 1000);
    if (now !== second) [second, answers] = [now, 0];
    if (answers >= MOST_ANSWERS_PER_SECOND) return;
    try {
      const request = parseMessage(packet);
      if (
        request?.messageMethod !== methods.BINDING ||
        request.messageClass !== classes.REQUEST
      )
        return;
      const answer = new Message(
        methods.BINDING,
        classes.RESPONSE,
        request.transactionId,
      );
      answer.setAttribute("XOR-MAPPED-ADDRESS", [
        sender.address.replace(/^::ffff:/, ""),
        sender.port,
      ]);
      answers++;
      socket.send(answer.bytes, sender.port, sender.address);
    } catch {
      // Not STUN.
    }
  });
  await once(socket.bind(port, host), "listening");
  socket.on("error", () => undefined);
  return { port: socket.address().port, stop: () => socket.close() };
}
