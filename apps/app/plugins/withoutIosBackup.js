const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;

/** MMKV writes under Documents, which iOS copies to iCloud unless told not to. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error(
        "AppDelegate has no launch method to add the backup exclusion to.",
      );
    if (!contents.includes(EXCLUDE))
      mod.modResults.contents = contents.replace(
        LAUNCH,
        (head) => head + EXCLUDE,
      );
    return mod;
  });
