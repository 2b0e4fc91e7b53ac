export function BotsPanel(): null {
  return null;
}
