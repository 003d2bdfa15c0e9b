import { ClientError } from "@alcove/client";
import { LIMITS } from "@alcove/protocol";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { plaintext } from "../../platform/plaintext";
import type { Outgoing } from "@alcove/client";
import type { Bytes } from "@alcove/protocol";
import type {
  ImageManipulatorContext,
  SaveOptions,
} from "expo-image-manipulator";

export interface Picked {
  uri: string;
  name: string;
  mime: string;
  size?: number;
}

const UNKNOWN = "application/octet-stream";
const THUMBNAIL_SIDES = [480, 360, 240, 120];
const PHOTO_NAME = /\.(jpe?g|png|webp|hei[cf]|avif|tiff?|dng|jxl)$/i;

export async function pickPhoto(): Promise<Picked | null> {
  const [asset] =
    (await launchImageLibraryAsync({ mediaTypes: "images" })).assets ?? [];
  return asset
    ? {
        uri: asset.uri,
        name: asset.fileName ?? "Photo",
        mime: asset.mimeType ?? "image/jpeg",
        size: asset.fileSize,
      }
    : null;
}

export async function pickFile(): Promise<Picked | null> {
  // The library would copy a file of any size on Android's main thread, and
  // leave the system's own copy behind on iOS.
  const options = { base64: false, copyToCacheDirectory: false };
  const [asset] = (await getDocumentAsync(options)).assets ?? [];
  if (!asset) return null;
  const { uri, name, mimeType, size } = asset;
  const picked = { uri, name, mime: mimeType || UNKNOWN, size };
  try {
    checkSize(picked);
    return { ...picked, uri: await plaintext.take(asset) };
  } catch (error) {
    plaintext.discard(uri);
    throw error;
  }
}

/** Drawings and animations carry no camera data, and would not survive re-encoding. */
export const isPhoto = ({ mime, name }: Picked) =>
  PHOTO_NAME.test(name) || /^image\/(?!svg|gif)/.test(mime);

export function checkSize({ size = 0 }: Picked): void {
  if (size > LIMITS.fileBytes) throw new ClientError("file-too-large");
}

async function render(context: ImageManipulatorContext, options: SaveOptions) {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync(options);
  } finally {
    // A browser keeps one more copy behind a URL; a phone keeps the bitmaps.
    if ("uri" in image) plaintext.discard(String(image.uri));
    image.release();
    context.release();
  }
}

async function thumbnailOf(
  uri: string,
  width: number,
  height: number,
): Promise<Bytes> {
  for (const side of THUMBNAIL_SIDES) {
    const scale = Math.min(1, side / Math.max(width, height));
    const size = {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
    };
    const saved = await render(ImageManipulator.manipulate(uri).resize(size), {
      format: SaveFormat.JPEG,
      compress: 0.6,
    });
    const source = await plaintext.open(saved.uri);
    const bytes = await source.read(0, source.size);
    source.close();
    plaintext.discard(saved.uri);
    if (bytes.length <= LIMITS.thumbnailBytes) return bytes;
  }
  throw new Error("No thumbnail is small enough.");
}

export type Prepared = Omit<Outgoing, "source"> & { uri: string };

/** Redraws a photo, which turns it upright and leaves all metadata behind. Null if it cannot be decoded. */
export async function redraw({
  uri,
  name,
  mime,
}: Picked): Promise<Prepared | null> {
  const isPng = mime === "image/png";
  let copy: string | undefined;
  try {
    const saved = await render(
      ImageManipulator.manipulate(uri),
      isPng
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: 0.9 },
    );
    const { width, height } = saved;
    copy = saved.uri;
    return {
      uri: copy,
      name: `${name.replace(/\.\w{1,5}$/, "")}.${isPng ? "png" : "jpg"}`,
      mime: isPng ? mime : "image/jpeg",
      photo: {
        width,
        height,
        thumbnail: await thumbnailOf(copy, width, height),
      },
    };
  } catch {
    if (copy) plaintext.discard(copy);
    return null;
  }
}
