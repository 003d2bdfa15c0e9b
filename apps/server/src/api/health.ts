import { PROTOCOL_VERSION } from "@alcove/protocol";
import { Router } from "express";
import type { Context } from "../context";

export const healthRoutes = (context: Context) =>
  Router().get("/health", (_, response) => {
    response.json({
      service: "alcove",
      protocol: PROTOCOL_VERSION,
      stunPort: context.stunPort,
      time: context.now(),
    });
  });
