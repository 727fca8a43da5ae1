/** A phone has no web page to prepare. */
export function preparePage(_language: string, _direction: "ltr" | "rtl"): void {}

export function setPageTitle(_title: string): void {}
