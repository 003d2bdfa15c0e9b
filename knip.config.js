const { existsSync, globSync } = require("node:fs");
const { join } = require("node:path");

const app = join(__dirname, "apps/app");

// Metro picks these in place of the plain file. Other web files need an import.
const siblings = globSync("lib/**/*.{web,ios}.{ts,tsx}", { cwd: app }).filter(
  (file) => existsSync(join(app, file.replace(/\.(web|ios)\./, "."))),
);

/** @type {import("knip").KnipConfig} */
module.exports = {
  // No package is published, so an export needs a user in this workspace.
  includeEntryExports: true,
  workspaces: {
    ".": {
      // scripts/prepare.js runs it.
      ignoreDependencies: ["husky"],
    },
    "apps/app": {
      // scripts/finishWeb.ts bundles web/ by name.
      entry: [...siblings, "web/*.ts"],
      // A sibling's exports are imported under the name of the phone's file.
      includeEntryExports: false,
    },
    // The test kit starts it as a process.
    "apps/server": { entry: ["test/steerable.ts"] },
    bench: {
      // Bundled by name, to run in a page.
      entry: ["client/bareInPage.ts"],
      // The app's own, run in the app's folder.
      ignoreBinaries: ["expo"],
    },
    e2e: {
      // Run by hand, when a stored format changes.
      entry: ["recordProfile.ts"],
      // It comes with the system's Redis.
      ignoreBinaries: ["redis-cli"],
    },
  },
};
