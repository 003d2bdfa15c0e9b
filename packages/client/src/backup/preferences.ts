import { iceServerSchema } from "@alcove/protocol";
import { z } from "zod";
import type { Backup } from "@alcove/protocol";

// A value from a newer release falls back to the default, and is kept as it is.
const preferencesSchema = z.object({
  server: z.string().catch(""),
  theme: z.string().catch("system"),
  receipts: z.boolean().catch(true),
  ice: z.array(iceServerSchema).catch([]),
  skinTone: z.int().min(0).max(5).catch(0),
});

/** The settings that follow an identity from device to device. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const readPreferences = ({ settings }: Backup): Preferences =>
  preferencesSchema.parse(
    Object.fromEntries(
      Object.keys(preferencesSchema.shape).map((name) => [
        name,
        settings[name]?.value,
      ]),
    ),
  );

const ROOM_RECEIPTS = "receipts/";

export const roomReceiptsSetting = (roomId: string) => ROOM_RECEIPTS + roomId;

export const roomsWithoutReceipts = ({ settings }: Backup) =>
  Object.entries(settings).flatMap(([name, { value }]) =>
    name.startsWith(ROOM_RECEIPTS) && value === false
      ? name.slice(ROOM_RECEIPTS.length)
      : [],
  );

export const tokenSetting = (server: string) => `token/${server}`;
