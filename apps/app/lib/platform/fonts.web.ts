// expo-font writes an inline stylesheet, which our security policy forbids.
export async function loadFonts(files: Record<string, string>): Promise<void> {
  for (const [family, url] of Object.entries(files)) {
    const face = new FontFace(family, `url("${url}")`, { display: "block" });
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}
