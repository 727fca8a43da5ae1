export function NotificationBridge(): null {
  return null;
}
