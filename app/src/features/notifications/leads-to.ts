export function leadsTo(path: string, pathname: string): boolean {
  return path.split("?")[0] === pathname;
}
