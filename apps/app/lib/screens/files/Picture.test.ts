import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { fromByteArray } from "../../../test/standIns/quickBase64";
import { Picture } from "./Picture";

test.each([
  ["a PNG is", Buffer.from("89504e470d0a1a0a", "hex"), 1],
  ["a JPEG is", Buffer.from("ffd8ffe0", "hex"), 1],
  ["an SVG is not", Buffer.from("<svg><text>hello</text></svg>"), 0],
  ["an empty file is not", Buffer.alloc(0), 0],
])("%s handed to the image decoder", async (_, bytes, drawn) => {
  await render(createElement(Picture, { bytes, label: "Photo" }));
  expect(screen.queryAllByLabelText("Photo")).toHaveLength(drawn);
});

test("a photo is encoded by native code, once, and is kept out of the caches", async () => {
  const bytes = Buffer.from("ffd8ffe0aabbcc", "hex");
  const picture = () => createElement(Picture, { bytes, label: "Photo" });
  fromByteArray.mockClear();
  await render(picture());
  await screen.rerender(picture());
  expect(fromByteArray.mock.calls).toEqual([[bytes]]);
  expect(screen.getByLabelText("Photo").props).toMatchObject({
    source: [{ uri: "data:image/jpeg;base64,/9j/4Kq7zA==" }],
    cachePolicy: "none",
  });
});
