export function formatInteger(value: number): string {
  return value.toLocaleString('en');
}
