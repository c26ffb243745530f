import type { BrowserContext, ConsoleMessage } from '@playwright/test';

// The app animates with the native driver, which a browser lacks.
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Chromium logs every refused API request, and the app logs a background request that found no connection. */
function isExpectedNetworkFailure(
  message: ConsoleMessage,
  serverUrl: string,
): boolean {
  const isApiRequest = message.location().url.startsWith(`${serverUrl}/`);
  return isApiRequest
    ? /status of 4\d\d|net::ERR_/.test(message.text())
    : /^(You are offline|Cannot reach the company server)/.test(message.text());
}

/** The returned array grows with each uncaught error, console error and console warning of any tab. */
export function collectBrowserErrors(
  context: BrowserContext,
  serverUrl: string,
): string[] {
  const errorMessages: string[] = [];
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    errorMessages.push(stack ?? message);
  });
  context.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !message.text().startsWith(NATIVE_DRIVER_WARNING) &&
      !isExpectedNetworkFailure(message, serverUrl)
    ) {
      errorMessages.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errorMessages;
}
