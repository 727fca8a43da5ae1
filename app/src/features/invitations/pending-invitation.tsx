export function PendingInvitation(): null {
  return null;
}
