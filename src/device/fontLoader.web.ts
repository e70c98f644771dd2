// The browser's own loader: expo-font polls on a timer and restyles the page for every font.
const faces = new Map<string, FontFace>();

/** In the browser build a bundled file is its address. */
export async function loadFontFiles(files: Record<string, string>): Promise<void> {
  await Promise.all(
    Object.entries(files).map(([name, address]) => {
      const face = faces.get(name) ?? new FontFace(name, `url("${address}")`);
      faces.set(name, face);
      document.fonts.add(face);
      return face.load();
    })
  );
}
