/** The first letters of the first and last words. */
export function formatInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.pop() ?? ''}`.toUpperCase();
}
