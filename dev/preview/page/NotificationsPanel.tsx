export function NotificationsPanel(): null {
  return null;
}
