const { readFileSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withMainActivity,
} = require("expo/config-plugins");
const { withActivityCode } = require("./mainActivity");

const SOURCE = "SharingSweeper.kt";
const RECEIVER = ".SharingSweeper";
const HOOKS = `  override fun onPause() {
    super.onPause()
    SharingSweeper.schedule(this)
  }

  override fun onResume() {
    super.onResume()
    SharingSweeper.cancel(this)
  }

`;

const withSource = (config) =>
  withMainActivity(config, (mod) => {
    writeFileSync(
      join(dirname(mod.modResults.path), SOURCE),
      `package ${config.android.package}\n\n${readFileSync(join(__dirname, SOURCE), "utf8")}`,
    );
    return mod;
  });

const withReceiver = (config) =>
  withAndroidManifest(config, (mod) => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    app.receiver = [
      ...(app.receiver ?? []).filter(({ $ }) => $["android:name"] !== RECEIVER),
      { $: { "android:name": RECEIVER, "android:exported": "false" } },
    ];
    return mod;
  });

/** JavaScript's timers stop in the background, so there an alarm removes shared files. */
module.exports = (config) =>
  withActivityCode(
    withReceiver(withSource(config)),
    /class MainActivity\b.*\{\n/,
    HOOKS,
  );
