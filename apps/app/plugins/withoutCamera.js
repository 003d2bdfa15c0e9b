const { withInfoPlist } = require("expo/config-plugins");

/** The WebRTC plugin always asks for the camera. Alcove's calls are voice only. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSCameraUsageDescription;
    return mod;
  });
