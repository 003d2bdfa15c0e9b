/** Safari's engine, which every browser on an iPhone has. */
export const isWebKit = navigator.vendor === "Apple Computer, Inc.";
