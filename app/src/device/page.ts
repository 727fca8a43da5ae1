/** A phone has no web page to prepare. */
export function preparePage(_language: string, _direction: "ltr" | "rtl"): void {}
