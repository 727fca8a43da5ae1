// The steps after `expo export`: the service worker, and compressed copies for the server to send.
import { glob, readFile, writeFile } from "node:fs/promises";
import { sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { writeServiceWorker } from "./service-worker.mts";

const build = "dist/web";

// The first screen waits for the fonts, so they are fetched beside the script.
const fonts = await Array.fromAsync(glob("assets/**/*.ttf", { cwd: build }));
const links = fonts.map(
  (path) => `<link rel="preload" href="/${path.replaceAll(sep, "/")}" as="font" crossorigin>`,
);
const page = await readFile(`${build}/index.html`, "utf8");
await writeFile(`${build}/index.html`, page.replace("</head>", `${links.join("")}</head>`));

await writeServiceWorker(build);

for await (const path of glob(`${build}/**/*.{js,css,html,json,svg,ttf}`)) {
  const bytes = await readFile(path);
  const [zipped, brotli] = await Promise.all([
    promisify(gzip)(bytes, { level: 9 }),
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  ]);
  await Promise.all([writeFile(`${path}.gz`, zipped), writeFile(`${path}.br`, brotli)]);
}
