import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** Chromium logs every refused API request, and the app logs a request that airplane mode blocked. */
function isExpectedNetworkFailure(
  message: ConsoleMessage,
  serverUrl: string,
): boolean {
  const isApiRequest = message.location().url.startsWith(`${serverUrl}/`);
  return isApiRequest
    ? /status of 4\d\d|net::ERR_/.test(message.text())
    : message.text() === 'Network Error';
}

/** The returned array grows with each uncaught error, console error and console warning of any tab. */
export function collectPageProblems(
  context: BrowserContext,
  serverUrl: string,
): string[] {
  const problems: string[] = [];
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    problems.push(stack ?? message);
  });
  context.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !isExpectedNetworkFailure(message, serverUrl)
    ) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
  return problems;
}
