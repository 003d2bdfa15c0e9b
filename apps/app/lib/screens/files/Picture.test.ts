import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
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
