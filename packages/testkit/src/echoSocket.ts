import {
  pack,
  PROTOCOL_VERSION,
  readClientFrame,
  readRecord,
  recordHash,
  withAnnex,
} from "@alcove/protocol";
import { nodePrimitives } from "./nodePrimitives";
import type { Ports } from "@alcove/client";
import type { ClientEvent, LogEntry, ServerEvent } from "@alcove/protocol";

/** An in-memory socket for one room: it acks whatever it is sent. */
export function echoSocket() {
  const control: LogEntry[] = [];
  const acked: string[] = [];
  let head = 0;
  let epochHash = "";

  function answer(event: ClientEvent): ServerEvent {
    const { ref } = event;
    if (event.type === "ping") return { type: "pong", ref, time: Date.now() };
    if (event.type === "subscribe") {
      const room = { head, controlHead: 1, epochHash, stay: "0".repeat(32) };
      return { type: "subscribed", ref, ...room, receipts: [] };
    }
    if (event.type !== "send") {
      const isControl = event.type === "page" && event.stream === "control";
      return {
        type: "records",
        ref,
        entries: isControl ? control : [],
        more: false,
      };
    }
    const record = readRecord(event.record);
    if (record.type === "envelope") acked.push(record.fields.id);
    if (record.type === "epoch") {
      // With one member, all the wraps are that member's own.
      const { bytes } = withAnnex(record, { wrap: record.annex?.wraps });
      control.push({ seq: head + 1, record: bytes });
      epochHash = recordHash(nodePrimitives, record);
    }
    return { type: "ack", ref, seq: ++head };
  }

  const openSocket: Ports["openSocket"] = (_, handlers) => {
    const emit = (event: ServerEvent) =>
      setTimeout(() => handlers.frame(pack(event)));
    emit({
      type: "hello",
      protocol: PROTOCOL_VERSION,
      challenge: new Uint8Array(32),
      time: Date.now(),
    });
    return {
      send: (frame) => readClientFrame(frame).map(answer).forEach(emit),
      close() {},
    };
  };
  return { openSocket, acked };
}
