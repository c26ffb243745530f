import { loadConfig } from '@tabard/server/src/config';
import { openContext } from '@tabard/server/src/context';
import { createLogger } from '@tabard/server/src/logger';
import { exitWithError } from '@tabard/server/src/OperatorError';
import { systemClock } from '@tabard/server/src/time';
import { getDatabaseUrl } from '@tabard/server/test/support/temporaryDatabase';
import closeWithGrace from 'close-with-grace';
import { getDemoEnrollmentCode } from './seed/getDemoEnrollmentCode';
import { seedDatabaseOnce } from './seed/seedDatabaseOnce';
import { TEST_ADMIN, TEST_EMPLOYEE } from './seed/members';
import { createDatabaseIfMissing } from './stack/createDatabaseIfMissing';
import { createPreviewConfig } from './stack/createPreviewConfig';
import { DEFAULT_PORTS, formatLoopbackUrl, resolvePort } from './stack/ports';
import { servePreview } from './stack/servePreview';
import { startDevServer } from './stack/startDevServer';
import { startMetro } from './stack/startMetro';

// Constant, because a database opens only with the key that it was created with.
const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'tabard-dev').toString('base64');

function printRows(rows: Record<string, string>): void {
  const lines = Object.entries(rows).map(
    ([label, value]) => `  ${label.padEnd(17)}${value}`,
  );
  console.log(`\n${lines.join('\n')}`);
}

async function main(): Promise<void> {
  const serverPort = await resolvePort('PORT', DEFAULT_PORTS.server);
  const metroPort = await resolvePort('METRO_PORT', DEFAULT_PORTS.metro);
  const previewPort = await resolvePort('PREVIEW_PORT', DEFAULT_PORTS.preview);
  const config = loadConfig({
    DATABASE_URL: process.env.DATABASE_URL ?? getDatabaseUrl('tabard_dev'),
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    PUBLIC_URL: process.env.PUBLIC_URL ?? formatLoopbackUrl(serverPort),
    HOST: process.env.HOST,
    PORT: String(serverPort),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });

  await createDatabaseIfMissing(config.databaseUrl);
  const context = await openContext(
    config,
    systemClock,
    createLogger(config.logLevel),
  );
  const demoOrgId = await seedDatabaseOnce(context);
  const enrollmentCode =
    demoOrgId && (await getDemoEnrollmentCode(context, demoOrgId));

  const server = await startDevServer(context);
  const preview = await servePreview(
    createPreviewConfig(config.publicUrl, enrollmentCode),
    previewPort,
  );
  startMetro(metroPort);
  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await Promise.all([preview.close(), server.stop()]);
  });

  printRows({
    Preview: formatLoopbackUrl(previewPort),
    Server: config.publicUrl,
    Metro: formatLoopbackUrl(metroPort),
  });
  printRows(
    enrollmentCode
      ? {
          Administrator: `${TEST_ADMIN.email} / ${TEST_ADMIN.password}`,
          Employee: `${TEST_EMPLOYEE.email} / ${TEST_EMPLOYEE.password}`,
          'Enrollment code': enrollmentCode,
        }
      : {
          'Test logins':
            'none, because the database holds another organisation',
        },
  );
  console.log('\nEach browser tab is one tablet. Ctrl-C stops everything.');
}

await main().catch(exitWithError);
