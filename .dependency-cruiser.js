/**
 * Each folder's layers, top to bottom. A layer imports only from those below
 * it, so the entries of one inner list may not import each other.
 */
const LAYERS = {
  "apps/server/src/": [
    "cli.ts",
    "commands/",
    "server.ts",
    "upgrade.ts",
    ["api/", "socket/", "backend.ts"],
    ["context.ts", "cluster/"],
    "voice/",
    "log/",
    ["limits/", "blobs/", "backups/", "clock/"],
    "db/",
    ["crypto.ts", "report.ts"],
  ],
  "packages/client/src/": [
    ["index.ts", "testing.ts"],
    "account/",
    "messenger.ts",
    ["voice/", "rooms/"],
    "room/",
    "backup/",
    "net/",
    "store/",
    "ports/",
    ["errors.ts", "scheduling.ts", "slices.ts"],
  ],
  "packages/client/src/room/": [
    "handle.ts",
    "draft.ts",
    "room.ts",
    ["view.ts", "listing.ts", "backupNotes.ts"],
    ["sync/", "send/", "timeline/"],
    "files/",
    "ingest/",
    "store/",
    "context.ts",
  ],
};

const TESTS = ["\\.test\\.tsx?$", "/test/"];

function layerRules([folder, layers]) {
  const pattern = (entry) => `^${folder}${entry}`.replaceAll(".", "\\.");
  const rule = (name, from, allowed) => ({
    name,
    severity: "error",
    from,
    to: { path: pattern(""), pathNot: allowed.map(pattern) },
  });
  const listed = layers.flat().map(pattern);
  return [
    ...layers.flatMap((layer, depth) =>
      [layer]
        .flat()
        .map((entry) =>
          rule("against-layers", { path: pattern(entry), pathNot: TESTS }, [
            entry,
            ...layers.slice(depth + 1).flat(),
          ]),
        ),
    ),
    // Otherwise a new file or folder would escape the order.
    {
      name: "in-no-layer",
      severity: "error",
      from: { path: pattern(""), pathNot: [...listed, ...TESTS] },
      to: { path: pattern("") },
    },
  ];
}

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    { name: "cycle", severity: "error", from: {}, to: { circular: true } },
    // An import that is not followed could hide a cycle.
    {
      name: "unresolved",
      severity: "error",
      from: { pathNot: TESTS },
      to: { couldNotResolve: true, path: "^(\\.|@alcove/)" },
    },
    ...Object.entries(LAYERS).flatMap(layerRules),
  ],
  options: {
    // Imports of types count too.
    tsPreCompilationDeps: true,
    exclude: "node_modules",
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
      extensions: [".ts", ".tsx", ".js", ".json"],
    },
  },
};
