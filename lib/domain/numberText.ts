/** Rounds `value` and writes a typographic minus sign. A result of zero has no sign. */
export function formatDecimal(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) > 0 ? `−${digits}` : digits;
}
