// Draws every icon and splash picture from the mark: `npm run draw:icons -w app`.
import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { markShape } from "../src/ui/mark-shape.ts";
import { palettes } from "../src/ui/tokens.ts";

interface Look {
  ink: string;
  centre: string;
  ground?: string;
  /** How much of the picture's width the mark takes. */
  share: number;
  cornerRadius?: number;
}

function svgOf({ ink, centre, ground = "none", share, cornerRadius = 0 }: Look): string {
  const { rings, riders, stroke } = markShape;
  const dots = (grow: number): string =>
    riders
      .map(
        ({ cx, cy, r }) => `<circle cx="${cx.toFixed(2)}" cy="${cy.toFixed(2)}" r="${r + grow}"/>`,
      )
      .join("");
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
  <title>Orbit</title>
  <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${ground}"/>
  <g transform="scale(${share})">
    <mask id="gaps"><circle r="50" fill="#fff"/>${dots(stroke / 2)}</mask>
    <g mask="url(#gaps)" fill="none" stroke="${ink}" stroke-width="${stroke}">${rings.map((r) => `<circle r="${r}"/>`).join("")}</g>
    <g fill="${ink}">${dots(-stroke / 2)}</g>
    <circle r="${markShape.centre}" fill="${centre}"/>
  </g>
</svg>
`;
}

const { light, dark } = palettes;
const white = { ink: light.onAccent, centre: light.onAccent };
const tile = { ...white, ground: light.accent, share: 0.74 };

const pictures: [path: string, size: number, look: Look][] = [
  ["assets/icon.png", 1024, tile],
  // Android crops an adaptive icon to its middle 61%.
  ["assets/adaptive-icon.png", 1024, { ...white, share: 0.52 }],
  ["assets/notification-icon.png", 96, { ...white, share: 1 }],
  ["assets/splash.png", 512, { ink: light.text, centre: light.accent, share: 1 }],
  ["assets/splash-dark.png", 512, { ink: dark.text, centre: dark.accent, share: 1 }],
  ["public/icon-192.png", 192, tile],
  ["public/icon-512.png", 512, tile],
];

for (const [path, size, look] of pictures) {
  await sharp(Buffer.from(svgOf(look)))
    .resize(size)
    .png({ palette: true })
    .toFile(path);
}
await writeFile("public/favicon.svg", svgOf({ ...tile, share: 0.86, cornerRadius: 22 }));
