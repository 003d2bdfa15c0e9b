import base from "../playwright.config";

/** Tests that need programs from the system: nginx and coturn. */
export default { ...base, projects: undefined, outputDir: "../test-results" };
