import "./plural-rules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { en } from "./en";
import { PSEUDO_LOCALE, pseudoTranslate } from "./pseudo";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    enableSelector: false;
  }
}

/** The device's own locale, for dates and numbers whatever the language of the text. */
export const locale: string = getLocales()[0]?.languageTag ?? "en";

const pseudo = locale === PSEUDO_LOCALE;

export const language: string = pseudo ? PSEUDO_LOCALE : "en";

export const direction: "ltr" | "rtl" = pseudo ? "rtl" : "ltr";

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2069]/;

/** Keeps a member's text from reordering the words around it. `t` does this to all that it inserts. */
export function isolate(text: string): string {
  return direction === "rtl" || RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: { en: { translation: pseudo ? pseudoTranslate(en) : en } },
  initAsync: false,
  interpolation: { escape: isolate },
});

// i18next's own builds a new `Intl.NumberFormat` for each different set of values, as on every card.
let numbers: Intl.NumberFormat | undefined;
i18n.services.formatter?.add("number", (value, lng) => {
  numbers ??= new Intl.NumberFormat(lng);
  return numbers.format(value);
});

export const t = i18n.t;
