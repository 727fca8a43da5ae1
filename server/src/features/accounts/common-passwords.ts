import { dictionary } from "@zxcvbn-ts/language-common";

/** In a file of its own, because bundling loses the named exports of a CommonJS package under `import()`. */
export const commonPasswords: Set<string> = new Set(dictionary["passwords-common"]);
