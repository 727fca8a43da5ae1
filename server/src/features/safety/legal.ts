import { readFile } from "node:fs/promises";
import type { LegalText } from "@orbit/contract/api/safety";
import { OperatorError } from "#platform/operator-error";
import type { Settings } from "#platform/settings";
import { defaultPrivacyNotice, defaultTerms } from "./legal-defaults.ts";

const documents = {
  terms: { setting: "ORBIT_TERMS_FILE", byDefault: defaultTerms },
  privacy: { setting: "ORBIT_PRIVACY_FILE", byDefault: defaultPrivacyNotice },
} as const;

/** A line that starts with `#` is a heading, and a blank line ends a paragraph. */
function sectionsOf(text: string): LegalText["sections"] {
  const [intro = "", ...headed] = text.split(/^#+ +(.*)$/m);
  const sections = [{ heading: null as string | null, body: intro }];
  for (let index = 0; index < headed.length; index += 2)
    sections.push({ heading: headed[index]?.trim() ?? null, body: headed[index + 1] ?? "" });
  return sections
    .map(({ heading, body }) => ({
      heading,
      paragraphs: body
        .split(/\n\s*\n|\n(?=[-*] |\d+\. )/)
        .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
        .filter(Boolean),
    }))
    .filter(({ heading, paragraphs }) => heading || paragraphs.length > 0);
}

/** The operator's file is read each time, so an edit needs no restart. */
export async function legalText(
  settings: Settings,
  name: keyof typeof documents,
): Promise<LegalText> {
  const { setting, byDefault } = documents[name];
  const file = settings[setting];
  if (!file) return { sections: sectionsOf(byDefault) };
  const text = await readFile(file)
    .then((bytes) => new TextDecoder("utf-8", { fatal: true }).decode(bytes))
    .catch((error: Error) => {
      throw new OperatorError(`${setting}: cannot read ${file} as UTF-8 text (${error.message})`);
    });
  const sections = sectionsOf(text);
  if (sections.length === 0) throw new OperatorError(`${setting}: ${file} is empty`);
  return { sections };
}
