const LINK_PREFIX = 'tabard://enroll?';

export interface EnrollmentLink {
  serverUrl: string;
  code: string;
}

export function formatEnrollmentLink({
  serverUrl,
  code,
}: EnrollmentLink): string {
  return `${LINK_PREFIX}server=${encodeURIComponent(serverUrl)}&code=${code}`;
}

/** Returns null when `text` is not an enrollment link. Its code may be grouped, as in `MDY4-WRA7`. */
export function parseEnrollmentLink(text: string): EnrollmentLink | null {
  if (!text.startsWith(LINK_PREFIX)) {
    return null;
  }
  try {
    const { server, code } = Object.fromEntries(
      new URLSearchParams(text.slice(LINK_PREFIX.length)),
    );
    return server && code
      ? { serverUrl: server, code: code.replace(/[\s-]/g, '').toUpperCase() }
      : null;
  } catch (error) {
    // React Native's URLSearchParams throws on a malformed percent escape.
    if (error instanceof URIError) {
      return null;
    }
    throw error;
  }
}
