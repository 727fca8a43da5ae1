import { type NodePath, parseSync, traverse, type types } from "@babel/core";

const words = (text: string): Set<string> => new Set(text.trim().split(/\s+/));

/** What Hermes, React Native and Expo define. Any other global is taken to be missing. */
const GLOBALS = words(`
  AbortController AbortSignal AggregateError Array ArrayBuffer BigInt Blob Boolean DataView Date
  DOMException Error Event EventTarget File FileReader Float32Array Float64Array FormData Headers
  Infinity Int8Array Int16Array Int32Array Intl JSON Map Math NaN Number Object Promise Proxy
  RangeError Reflect RegExp Request Response Set String Symbol SyntaxError TextDecoder TextEncoder
  TypeError Uint8Array Uint16Array Uint32Array URL URLSearchParams WeakMap WeakRef WeakSet WebSocket
  XMLHttpRequest __DEV__ atob btoa cancelAnimationFrame cancelIdleCallback clearInterval
  clearTimeout console decodeURI decodeURIComponent encodeURI encodeURIComponent fetch globalThis
  isFinite isNaN parseFloat parseInt performance process queueMicrotask requestAnimationFrame
  requestIdleCallback require setInterval setTimeout structuredClone undefined`);

/** `PluralRules` is polyfilled in `i18n/plural-rules.ts`. */
const INTL = words("Collator DateTimeFormat NumberFormat PluralRules getCanonicalLocales");

// Missing from Hermes, or too new to count on.
const STATICS = words(`
  Array.fromAsync Error.isError JSON.rawJSON Map.groupBy Math.sumPrecise Object.groupBy Promise.try
  Promise.withResolvers RegExp.escape Symbol.asyncDispose Symbol.dispose Uint8Array.fromBase64
  Uint8Array.fromHex`);
const METHODS = words(`
  toSorted isWellFormed toWellFormed toBase64 toHex getOrInsert getOrInsertComputed formatRange
  union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom`);
const MAKES_ITERATOR = words("keys values entries matchAll");
const ITERATOR_HELPERS = words(
  "map filter flatMap reduce forEach some every find take drop toArray",
);

type Member = types.MemberExpression | types.OptionalMemberExpression;

function nameOf(node: types.Node): string {
  if (node.type === "Identifier") return node.name;
  return node.type === "StringLiteral" ? node.value : "";
}

function isIterator(node: types.Node): boolean {
  if (node.type !== "CallExpression" || node.callee.type !== "MemberExpression") return false;
  return (
    MAKES_ITERATOR.has(nameOf(node.callee.property)) && nameOf(node.callee.object) !== "Object"
  );
}

function gapIn({ object, property, computed }: Member): string | undefined {
  if (computed && property.type !== "StringLiteral") return undefined;
  const [owner, name] = [nameOf(object), nameOf(property)];
  const missing =
    STATICS.has(`${owner}.${name}`) ||
    (owner === "Intl" && !INTL.has(name)) ||
    (owner === "globalThis" && !GLOBALS.has(name));
  if (missing) return `${owner}.${name}`;
  if (METHODS.has(name) && owner !== "z") return `.${name}()`;
  return ITERATOR_HELPERS.has(name) && isIterator(object) ? `an iterator's .${name}()` : undefined;
}

function isInType(path: NodePath): boolean {
  return (
    path.parent.type.startsWith("TS") &&
    !(path.parentPath?.isExpression() && path.key === "expression")
  );
}

/** Each use in a TypeScript source of something that Node and browsers have and a phone lacks. */
export function hermesGaps(source: string, filename: string): string[] {
  const gaps: string[] = [];
  const report = ({ loc }: types.Node, gap: string | undefined): void => {
    if (gap) gaps.push(`${filename}:${loc?.start.line}: Hermes lacks ${gap}`);
  };
  const tree = parseSync(source, {
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: filename.endsWith("x") ? ["typescript", "jsx"] : ["typescript"] },
  });
  if (!tree) throw new Error(`${filename} could not be parsed`);
  traverse(tree, {
    Identifier: (path) => {
      const { name } = path.node;
      const known = GLOBALS.has(name) || path.scope.hasBinding(name, { noGlobals: true });
      const exported = path.parent.type === "ExportSpecifier";
      if (known || exported || isInType(path)) return;
      if ((path as NodePath).isReferencedIdentifier()) report(path.node, name);
    },
    MemberExpression: ({ node }) => report(node, gapIn(node)),
    OptionalMemberExpression: ({ node }) => report(node, gapIn(node)),
  });
  return gaps;
}
