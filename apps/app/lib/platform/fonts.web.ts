const LONGEST_WAIT_MS = 30_000;

// expo-font writes an inline stylesheet, which our security policy forbids.
function load(family: string, url: string, waitMs = 1000): void {
  // Text can show in the system's font meanwhile, and icons cannot.
  const display = family === "Ionicons" ? "block" : "swap";
  const face = new FontFace(family, `url("${url}")`, { display });
  document.fonts.add(face);
  face.load().catch(() => {
    document.fonts.delete(face);
    const nextWaitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
    setTimeout(() => load(family, url, nextWaitMs), waitMs);
  });
}

export async function loadFonts(files: Record<string, string>): Promise<void> {
  for (const [family, url] of Object.entries(files)) load(family, url);
}
