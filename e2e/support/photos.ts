import sharp from "sharp";

/** A plain drawn portrait, as a JPEG. The same seed gives the same picture. */
export async function portrait(seed: number): Promise<Buffer<ArrayBuffer>> {
  const hue = (seed * 47) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="600">
    <rect width="480" height="600" fill="hsl(${hue},45%,72%)"/>
    <ellipse cx="240" cy="620" rx="190" ry="230" fill="hsl(${(hue + 150) % 360},35%,38%)"/>
    <circle cx="240" cy="215" r="118" fill="hsl(24,35%,18%)"/>
    <ellipse cx="240" cy="260" rx="98" ry="112" fill="hsl(26,48%,${40 + ((seed * 13) % 40)}%)"/>
  </svg>`;
  return Buffer.from(await sharp(Buffer.from(svg)).jpeg().toBuffer());
}

/** Files to give a file chooser. */
export function photoFiles(count: number) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: "image/jpeg",
      buffer: await portrait(index),
    })),
  );
}
