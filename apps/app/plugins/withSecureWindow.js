const { withActivityCode } = require("./mainActivity");

/**
 * expo-screen-capture flags one activity, once in a run. Android can replace
 * the activity while the JavaScript runs on, so each one flags itself.
 */
module.exports = (config) =>
  withActivityCode(
    config,
    /super\.onCreate\(.*\)\n/,
    "    window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)\n",
  );
