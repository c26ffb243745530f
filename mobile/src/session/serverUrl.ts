import * as z from 'zod';

// React Native's URL class validates nothing. User info is excluded because it could disguise the host.
const SERVER_URL_PATTERN =
  /^https?:\/\/([a-z\d-]+(\.[a-z\d-]+)*|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w.~%-]+)*$/;
const ORIGIN_PATTERN = /^[^/]*\/\/[^/]*/;
const DEFAULT_PORT_PATTERN = /^(https:.+):443$|^(http:.+):80$/;

function normalizeServerUrl(text: string): string {
  const url = text.includes('://') ? text : `https://${text}`;
  return url
    .replace(ORIGIN_PATTERN, origin =>
      origin.toLowerCase().replace(DEFAULT_PORT_PATTERN, '$1$2'),
    )
    .replace(/\/+$/, '');
}

/** Turns an address as typed into one spelling, so that two addresses compare with `===`. */
export function buildServerUrlSchema(
  isHttpAllowed: boolean,
): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, { error: 'Enter the server address', abort: true })
    .overwrite(normalizeServerUrl)
    .regex(SERVER_URL_PATTERN, {
      error: 'Enter an address such as tabard.example.com',
      abort: true,
    })
    .refine(
      url => isHttpAllowed || url.startsWith('https://'),
      'The server address must start with https://',
    );
}

/** Includes the port, if any. */
export function getServerHost(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '').replace(/\/.*/, '');
}
