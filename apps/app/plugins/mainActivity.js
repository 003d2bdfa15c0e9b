const { withMainActivity } = require("expo/config-plugins");

/** Adds Kotlin to MainActivity after `anchor`, once. */
exports.withActivityCode = (config, anchor, code) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!anchor.test(contents))
      throw new Error(`MainActivity has no ${anchor} to add code after.`);
    if (!contents.includes(code))
      mod.modResults.contents = contents.replace(anchor, (head) => head + code);
    return mod;
  });
