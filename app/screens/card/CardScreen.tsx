export function CardScreen(): null {
  return null;
}
