import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build, type Plugin } from "esbuild";
import manifest from "../package.json" with { type: "json" };
import { root } from "./run.ts";
import { ensureWebBuild, webBuild } from "./set-up.ts";

const dist = join(root, "dist");

/** Each worker is bundled beside the main file, so the URLs that start them have to follow. */
const workerUrls: Plugin = {
  name: "worker-urls",
  setup({ onLoad }): void {
    onLoad({ filter: /server.src.*\.ts$/ }, ({ path }) => ({
      loader: "ts",
      contents: readFileSync(path, "utf8").replace(
        /URL\("[^"]*\/([\w-]+-worker)\.ts"/g,
        'URL("./$1.js"',
      ),
    }));
  },
};

/** The licences of the bundled packages, which ask to travel with their code. */
function noticesFor(inputs: string[]): string {
  const packages = inputs.flatMap(
    (input) => /.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(input) ?? [],
  );
  return [...new Set(packages)]
    .flatMap((folder) => globSync(`${folder}/{LICEN[CS]E,[Ll]icen[cs]e,NOTICE}*`, { cwd: root }))
    .map(
      (file) => `==== ${file.split("node_modules/").at(-1)}\n\n${readFileSync(join(root, file))}`,
    )
    .join("\n");
}

/** Fills `dist` with what the package ships. Node runs no TypeScript from inside `node_modules`. */
export async function buildPackage(): Promise<void> {
  await ensureWebBuild();
  rmSync(dist, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ["server/src/cli/main.ts", "server/src/**/*-worker.ts"],
    entryNames: "[name]",
    plugins: [workerUrls],
    outdir: join(dist, "server"),
    bundle: true,
    splitting: true,
    metafile: true,
    format: "esm",
    platform: "node",
    target: "node24",
    // These hold a binary for each kind of machine, so npm installs them.
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS packages call `require` for Node's own modules.
    banner: {
      js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);',
    },
  });
  writeFileSync(join(dist, "server/LICENSES.txt"), noticesFor(Object.keys(metafile.inputs)));
  cpSync(webBuild, join(dist, "web"), { recursive: true });
}
