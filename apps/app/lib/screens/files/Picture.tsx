import { base64 } from "@scure/base";
import { Image } from "expo-image";
import { useMemo } from "react";
import type { Room } from "@alcove/client";
import type { Attachment, Bytes } from "@alcove/protocol";
import type { ImageProps } from "expo-image";

/** Drawn from memory, and typed by us: a sender's SVG or HTML is never rendered. */
export function Picture({
  bytes,
  label,
  ...props
}: { bytes: Bytes; label: string } & Pick<ImageProps, "style" | "contentFit">) {
  const uri = useMemo(
    () =>
      `data:image/${bytes[0] === 0x89 ? "png" : "jpeg"};base64,${base64.encode(bytes)}`,
    [bytes],
  );
  return (
    <Image
      {...props}
      source={{ uri }}
      cachePolicy="none"
      alt={label}
      accessibilityLabel={label}
    />
  );
}

export function Thumbnail({
  room,
  attachment,
  ...props
}: { room: Room; attachment: Attachment } & Pick<
  ImageProps,
  "style" | "contentFit"
>) {
  const bytes = useMemo(
    () => room.attachments.thumbnail(attachment),
    [room, attachment],
  );
  return bytes && <Picture {...props} bytes={bytes} label="Photo" />;
}
