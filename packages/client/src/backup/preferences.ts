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

export const roomReceiptsSetting = (roomId: string) => `receipts/${roomId}`;

export const tokenSetting = (server: string) => `token/${server}`;
