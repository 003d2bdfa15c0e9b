import { Image } from "expo-image";
import { useMemo } from "react";
import { toBase64 } from "../../platform/base64";
import type { RoomHandle, LocalAttachment } from "@alcove/client";
import type { Bytes } from "@alcove/protocol";
import type { ImageProps } from "expo-image";

const SIGNATURES = {
  png: [0x89, 0x50, 0x4e, 0x47],
  jpeg: [0xff, 0xd8, 0xff],
};

// A phone picks its decoder by the content, whatever type the URI names.
function dataUriOf(bytes: Bytes): string | null {
  const [format] =
    Object.entries(SIGNATURES).find(([, signature]) =>
      signature.every((byte, index) => bytes[index] === byte),
    ) ?? [];
  return format ? `data:image/${format};base64,${toBase64(bytes)}` : null;
}

/** Drawn from memory, and only if it is a PNG or JPEG: a sender's SVG is never rendered. */
export function Picture({
  bytes,
  label,
  ...props
}: { bytes: Bytes; label: string } & Pick<ImageProps, "style" | "contentFit">) {
  const uri = useMemo(() => dataUriOf(bytes), [bytes]);
  if (!uri) return null;
  return (
    <Image
      {...props}
      source={{ uri }}
      cachePolicy="none"
      // Or iOS would decode a small file of huge dimensions at full size.
      enforceEarlyResizing
      alt={label}
      accessibilityLabel={label}
    />
  );
}

export function Thumbnail({
  room,
  attachment,
  ...props
}: { room: RoomHandle; attachment: LocalAttachment } & Pick<
  ImageProps,
  "style" | "contentFit"
>) {
  const bytes = useMemo(
    () => room.attachments.thumbnail(attachment),
    [room, attachment],
  );
  return bytes && <Picture {...props} bytes={bytes} label="Photo" />;
}
