import { NIGHT, PALETTES } from "./palettes";

const channels = (hex) =>
  hex
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);

/** The colour that layers make, from the bottom one up. */
const flatten = (layers) =>
  layers
    .map(channels)
    .reduce((under, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, at) => value * alpha + under[at] * (1 - alpha)),
    );

function luminance(layers) {
  const [r, g, b] = flatten(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const PAIRS = {
  text: ["page", "page card", "page wash card"],
  secondary: ["page", "page card", "page wash card"],
  danger: ["page", "page card"],
  ink: ["page", "page card", "page wash", "page card wash", "page wash wash"],
  page: ["ink"],
  onAction: ["action"],
  onDanger: ["danger"],
  onWarning: ["warning"],
};

test.each(Object.entries({ ...PALETTES, NIGHT }))(
  "all text in %s meets WCAG AA",
  (_, palette) => {
    const weak = Object.entries(PAIRS).flatMap(([tone, grounds]) =>
      grounds.flatMap((ground) => {
        const ratio =
          luminance([palette[tone]]) /
          luminance(ground.split(" ").map((name) => palette[name]));
        return Math.max(ratio, 1 / ratio) < 4.5 ? `${tone} on ${ground}` : [];
      }),
    );
    expect(weak).toEqual([]);
  },
);
