export const fromByteArray = jest.fn((bytes: Uint8Array) =>
  Buffer.from(bytes).toString("base64"),
);
