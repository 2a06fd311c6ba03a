/** Returns the first letters of the first and last word, or '' when `name` has no letter. */
export function getInitials(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
