// Fails when code that runs on a phone uses a global or a method that Hermes lacks.
import { globSync, readFileSync } from "node:fs";
import { hermesGaps } from "./hermes-gaps.mts";

const given = process.argv.slice(2);
const folders = given.length > 0 ? given : ["src", "../contract/src"];
const files = folders
  .flatMap((folder) =>
    globSync("**/*.{ts,tsx}", { cwd: folder }).map((file) => `${folder}/${file}`),
  )
  .filter((file) => !/\.(web|test|d)\.tsx?$|[\\/]testing[\\/]/.test(file));

const gaps = files.flatMap((file) => hermesGaps(readFileSync(file, "utf8"), file));
console.log(gaps.join("\n") || `${files.length} files use only what Hermes has.`);
process.exitCode = gaps.length > 0 ? 1 : 0;
