import type { Person } from "../support/person";

export interface Photo {
  size: [width: number, height: number];
  /** The red, green and blue of its left half and of its right half, each off or on. */
  halves: number[][];
}

export async function drawJpeg({ page }: Person, photo: Photo) {
  const url = await page.evaluate(({ size: [width, height], halves }) => {
    const canvas = Object.assign(document.createElement("canvas"), {
      width,
      height,
    });
    const pen = canvas.getContext("2d") as CanvasRenderingContext2D;
    for (const [index, colour] of halves.entries()) {
      pen.fillStyle = `rgb(${colour.map((isOn) => (isOn ? 215 : 40))})`;
      pen.fillRect((index * width) / 2, 0, width / 2, height);
    }
    return canvas.toDataURL("image/jpeg");
  }, photo);
  return Buffer.from(url.slice(url.indexOf(",") + 1), "base64");
}

/** Runs in the page. What the browser makes of the image, from its pixels. */
export async function decode(element: Element): Promise<Photo> {
  const image = element as HTMLImageElement;
  // Firefox can reject `decode` for an image that has yet to load.
  while (!image.complete)
    await new Promise((resolve) => setTimeout(resolve, 10));
  await image.decode();
  const { naturalWidth: width, naturalHeight: height } = image;
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  const pen = canvas.getContext("2d") as CanvasRenderingContext2D;
  pen.drawImage(image, 0, 0);
  return {
    size: [width, height],
    // The bottom corners, which are the first to go wrong in decoding or scaling.
    halves: [0, width - 1].map((x) =>
      [...pen.getImageData(x, height - 1, 1, 1).data.slice(0, 3)].map((value) =>
        Math.round(value / 255),
      ),
    ),
  };
}
