/** Sending only these keeps the fields that a colleague changed in the meantime. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => value !== original[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
