/** Hermes has no `crypto`. The id must be unique, not unguessable. */
export function generateRequestId(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}
