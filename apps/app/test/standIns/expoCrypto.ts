import { randomFillSync, subtle } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };
export const digest = (algorithm, data) => subtle.digest(algorithm, data);
export const getRandomValues = randomFillSync;
