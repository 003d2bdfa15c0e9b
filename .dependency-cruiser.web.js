// The app as a browser gets it, where `x.web.ts` stands in for `x.ts`.
const { options } = require("./.dependency-cruiser");

const resolving = options.enhancedResolveOptions;

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: "cycle-on-the-web",
      severity: "error",
      from: { path: "^(.+)$" },
      // A web file takes types from its sibling, which here resolves to itself.
      to: { circular: true, pathNot: "^$1$" },
    },
  ],
  options: {
    ...options,
    includeOnly: "^apps/app/",
    enhancedResolveOptions: {
      ...resolving,
      extensions: [".web.ts", ".web.tsx", ...resolving.extensions],
    },
  },
};
