import { ed25519, ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, numberToBytesLE } from "@noble/curves/utils.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { verify, x25519 } from "./webCurves";
import { concatBytes, fromHex, toHex } from ".";

const { Point } = ed25519;
const scalarOf = (...parts) =>
  Point.Fn.create(bytesToNumberLE(sha512(concatBytes(...parts))));
const bytesOf = (...seed) => sha512(Uint8Array.from(seed)).slice(0, 32);

/** What `work` gives with WebCrypto's curves, and without them. */
async function bothWays(work) {
  const native = await work();
  const missing = new DOMException("No such algorithm", "NotSupportedError");
  for (const method of ["verify", "deriveBits"])
    jest.spyOn(crypto.subtle, method).mockRejectedValue(missing);
  try {
    return [native, await work()];
  } finally {
    jest.restoreAllMocks();
  }
}

test("a signature gets the same verdict, whatever torsion its points have", async () => {
  const torsion = ED25519_TORSION_SUBGROUP.map((hex) => Point.fromHex(hex));
  const checks = torsion.flatMap((ofKey, i) =>
    torsion.flatMap((ofNonce, j) => {
      const [secret, nonce] = [scalarOf(bytesOf(i)), scalarOf(bytesOf(i, j))];
      const key = Point.BASE.multiply(secret).add(ofKey).toBytes();
      const r = Point.BASE.multiply(nonce).add(ofNonce).toBytes();
      const message = bytesOf(j);
      const s = Point.Fn.create(nonce + scalarOf(r, key, message) * secret);
      const signature = concatBytes(r, numberToBytesLE(s, 32));
      return [
        [key, message, signature],
        [key, bytesOf(j + 1), signature],
      ];
    }),
  );
  const [native, noble] = await bothWays(() =>
    Promise.all(checks.map((check) => verify(...check))),
  );
  expect(noble).toEqual(native);
  expect(native.filter(Boolean).length).toBeGreaterThan(1);
  expect(native.filter(Boolean).length).toBeLessThan(checks.length / 2);
});

test("an exchange gives the same secret, and refuses the same keys", async () => {
  const peers = [
    ...Array.from({ length: 20 }, (_, index) => bytesOf(index)),
    fromHex("09".padEnd(64, "0")),
    fromHex("00".repeat(32)),
    fromHex("01".padEnd(64, "0")),
    fromHex(`ec${"ff".repeat(30)}7f`),
    fromHex(`ed${"ff".repeat(30)}7f`),
    fromHex("ff".repeat(32)),
  ];
  const [native, noble] = await bothWays(() =>
    Promise.all(
      peers.map((peer, index) =>
        x25519(bytesOf(1, index), peer).then(toHex, () => "refused"),
      ),
    ),
  );
  expect(noble).toEqual(native);
  expect(native.filter((it) => it === "refused")).toHaveLength(4);
});
