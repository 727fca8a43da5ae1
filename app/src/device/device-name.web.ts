/** The server names a browser from its User-Agent, which keeps a parser out of the web build. */
export function deviceName(): undefined {
  return undefined;
}
