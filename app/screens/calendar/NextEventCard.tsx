export function NextEventCard(): null {
  return null;
}
