import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { Router } from "express";

/** Where each of the web build's URL paths lies on disk. */
export type WebFiles = Record<string, string>;

export function listWebFiles(folder: string): WebFiles {
  if (!existsSync(folder)) return {};
  const names = new Bun.Glob("**").scanSync({ cwd: folder, dot: true });
  return Object.fromEntries(
    Array.from(names, (name) => [`/${name}`, join(folder, name)]),
  );
}

const LOOPBACK = ["localhost", "127.0.0.1"].flatMap((host) => [
  `http://${host}:*`,
  `ws://${host}:*`,
]);

const INLINE_STYLES = [
  // An empty <style>, which react-native-web fills by script.
  "47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU=",
  // expo-image's fixed sheet. The browser tests fail if an upgrade changes it.
  "Rpmxwltlfme8WzVMuwiKY7VgrlVoM5dc8GMiTqaLo3M=",
].map((hash) => `'sha256-${hash}'`);

const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  `style-src 'self' ${INLINE_STYLES.join(" ")}`,
  "font-src 'self'",
  "img-src 'self' blob: data:",
  "manifest-src 'self'",
  // An invite may lead to a room on another server.
  `connect-src 'self' blob: https: wss: ${LOOPBACK.join(" ")}`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export function webAppRoutes(files: WebFiles) {
  const loaded = new Map<string, ReturnType<typeof load>>();
  async function load(file: string) {
    const plain = Buffer.from(await Bun.file(file).arrayBuffer());
    return { plain, zipped: await promisify(gzip)(plain, { level: 9 }) };
  }

  return Router().get("/{*path}", async (request, response, next) => {
    const asked = decodeURIComponent(request.path);
    const path = asked in files || extname(asked) ? asked : "/index.html";
    const file = files[path];
    if (!file) return next();
    const loading = loaded.get(file) ?? load(file);
    loaded.set(file, loading);
    const { plain, zipped } = await loading;
    const takesGzip = request.acceptsEncodings("gzip") === "gzip";
    response
      .type(extname(path))
      .vary("Accept-Encoding")
      .set({
        "Content-Security-Policy": POLICY,
        "Cross-Origin-Opener-Policy": "same-origin",
        "Cache-Control": HASHED_NAME.test(path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
        ...(takesGzip && { "Content-Encoding": "gzip" }),
      })
      .send(takesGzip ? zipped : plain);
  });
}
