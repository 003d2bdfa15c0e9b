/** The drawable that app.config.ts makes. Without one, Android shows a blank shape. */
export const SMALL_ICON = "notification_mark";
