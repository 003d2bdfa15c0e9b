const { execFileSync } = require("node:child_process");
const { packageManager } = require("../package.json");

const run = (command, ...args) =>
  execFileSync(command, args, { stdio: ["ignore", 2, 2], env });

// npm comes here to pack the server, or to install it from a git URL. Its own
// settings, such as --global, must not reach the workspace's install.
const isNpm = process.env.npm_config_user_agent?.startsWith("npm/");
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^npm_config_(user_agent|global|prefix|location)$/i.test(name),
    ),
  ),
  CI: "true",
};

if (isNpm) {
  run("npx", "-y", packageManager, "install", "--frozen-lockfile");
  run("npx", "-y", packageManager, "run", "build:server");
} else run("husky");
