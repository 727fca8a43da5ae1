import { find } from "linkifyjs";

export interface Link {
  href: string;
  start: number;
  end: number;
}

/** Web and mail addresses only: any other scheme could start something on the reader's device. */
export function linksIn(text: string): Link[] {
  // Every such address has one of these inside it, and looking for them is far quicker.
  if (!/[.:]\S/.test(text)) return [];
  // A direction mark could make one address read as another.
  if (/[\u202a-\u202e\u2066-\u2069]/.test(text)) return [];
  return find(text, { defaultProtocol: "https" }).filter(({ href }) =>
    /^(https?|mailto):/i.test(href),
  );
}
