export function LiveSync(): null {
  return null;
}
