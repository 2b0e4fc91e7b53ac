import {AVATAR_COLORS} from './tokens';

export function getAvatarColor(id: string): string {
  const checksum = [...id].reduce(
    (sum, character, index) => sum + (index + 1) * character.charCodeAt(0),
    0,
  );
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** Returns the first letters of the first and last word of `name`, or '#' when it has no letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => /\p{L}/u.exec(word)?.[0] ?? []);
  const initials = letters.length > 1 ? letters[0] + letters[letters.length - 1] : letters[0];
  return initials?.toUpperCase() ?? '#';
}
