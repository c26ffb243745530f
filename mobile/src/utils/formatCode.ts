/** "Battery worn" for `battery_worn`: the label of a code that only a newer server knows. */
export function formatCode(code: string): string {
  const words = code.replace(/[_.]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
