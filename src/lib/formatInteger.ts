/** A value above `maxValue`, such as 999, reads "999+". */
export function formatInteger(value: number, maxValue = Infinity): string {
  return value > maxValue ? `${formatInteger(maxValue)}+` : value.toLocaleString('en');
}
