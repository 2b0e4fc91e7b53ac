export function CadenceSuggestions(): null {
  return null;
}
