import cors from "cors";
import express from "express";
import { backupRoutes } from "./backups";
import { blobRoutes } from "./blobs";
import { healthRoutes } from "./health";
import { requestLimit } from "./requestLimit";
import { roomRoutes } from "./rooms";
import { answerRefusal } from "./signed";
import { webAppRoutes } from "./webApp";
import type { Context } from "../context";
import type { WebFiles } from "./webApp";

export const createHttpApp = (context: Context, webFiles: WebFiles) =>
  express()
    .disable("x-powered-by")
    .set("trust proxy", context.trustsProxy)
    .use((_, response, next) => {
      response.set({
        "Cache-Control": "no-store",
        "Content-Security-Policy": "default-src 'none'; sandbox",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
      });
      next();
    })
    // Requests carry signatures and no cookies, so any origin may make them.
    .use(cors({ maxAge: 600 }))
    .use(requestLimit(context))
    .use(
      healthRoutes(context),
      backupRoutes(context),
      roomRoutes(context),
      blobRoutes(context),
    )
    .use(webAppRoutes(webFiles))
    .use((_, response) => void response.status(404).end())
    .use(answerRefusal);
