export const PLACEHOLDER = /\{\{ *(\w+) *\}\}/g;

/** A placeholder for which `getValue` returns undefined stays as it is. */
export function fillPlaceholders(
  text: string,
  getValue: (name: string) => string | undefined,
): string {
  return text.replace(PLACEHOLDER, (placeholder, name: string) => getValue(name) ?? placeholder);
}
