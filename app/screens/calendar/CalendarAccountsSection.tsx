export function CalendarAccountsSection(): null {
  return null;
}
