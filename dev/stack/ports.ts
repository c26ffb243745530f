import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { OperatorError } from '@tabard/server/src/OperatorError';

export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_PORTS = { server: 8080, metro: 8081, preview: 5173 };

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Binds `port`, releases it and returns it. With 0, the system chooses a free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  // Only a pipe or Unix socket has a string address.
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Reads the port from the environment variable `variableName` and verifies that it is free. */
export async function resolvePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = process.env[variableName] || defaultPort;
  return probePort(Number(port)).catch((error: NodeJS.ErrnoException) => {
    const problem =
      error.code === 'EADDRINUSE'
        ? 'is in use'
        : `cannot be used (${error.code})`;
    throw new OperatorError(
      `Port ${port} ${problem}. Set ${variableName} to another port.`,
      { cause: error },
    );
  });
}
