import { enrollWithPolicy } from './support/enrollWithPolicy';
import { expect, test } from './support/fixtures';

test.use({ tabletSettings: { platform: 'android' } });

const MAIL = { server: 'imap.example.com', port: 993 };

test('keeps the confirmation button in view below long steps in portrait', async ({
  page,
  tablet,
  organisation,
}) => {
  await page.setViewportSize({ width: 744, height: 960 });
  await enrollWithPolicy(tablet, organisation, { wifi: null, mail: MAIL });

  await page.getByRole('button', { name: 'Start setup' }).click();
  await page.getByText('Incoming server').waitFor();

  await expect(
    page.getByRole('button', { name: 'I installed it' }),
  ).toBeInViewport({ ratio: 1 });
});

test('scrolls the list beside the steps to the open item', async ({
  page,
  tablet,
  organisation,
}) => {
  await page.setViewportSize({ width: 1180, height: 500 });
  const deviceId = await enrollWithPolicy(tablet, organisation, { mail: MAIL });
  for (const ssid of ['Bristol', 'Derby', 'Leeds', 'Luton', 'York']) {
    const policy = await organisation.createPolicy({
      name: ssid,
      wifi: { ssid, security: 'open' },
    });
    await organisation.assignPolicy(policy.id, deviceId);
  }
  await page.getByRole('button', { name: 'Check in now' }).click();
  await page.getByText('7 pending actions').waitFor();
  const mailRow = page.getByRole('button', { name: /^Mail profile/ });

  await mailRow.click();
  await page.getByText('7 of 7').waitFor();

  await expect(mailRow).toBeInViewport();
});
