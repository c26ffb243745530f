import { expect, test } from '../../e2e/support/fixtures';
import { resolvePort } from '../../stack/ports';

test('names the variable to set when a port is in use', async ({ server }) => {
  const usedPort = Number(new URL(server.url).port);

  await expect(resolvePort('EXAMPLE_PORT', usedPort)).rejects.toThrow(
    `Port ${usedPort} is in use. Set EXAMPLE_PORT to another port.`,
  );
});
