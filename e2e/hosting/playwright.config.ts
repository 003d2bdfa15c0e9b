import base from "../playwright.config";

/** Tests that need programs from the system: nginx and coturn. */
export default { ...base, testIgnore: [], outputDir: "../test-results" };
