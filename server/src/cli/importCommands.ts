import { join, parse } from 'node:path';
import type { Command } from 'commander';
import type { ServerContext } from '../context';
import { importMembers } from '../imports/importMembers';
import type { ImportRequest } from '../imports/ImportRequest';
import { importUsage } from '../imports/importUsage';
import type { MemberFields } from '../imports/planMemberImport';
import { getOrganisationByName } from '../organisations/getOrganisationByName';
import { readUserFile, resolveUserPath } from './files';
import { createOrganisationOption } from './options';
import { runWithContext } from './runWithContext';

const DRY_RUN_NOTICE = 'Dry run: nothing was written.';

interface ImportOptions {
  organisation: string;
  dryRun?: boolean;
}

interface MemberImportOptions extends ImportOptions {
  passwordFile?: string;
}

async function createImportRequest(
  { db }: ServerContext,
  filePath: string,
  options: ImportOptions,
): Promise<ImportRequest> {
  return {
    organisation: await getOrganisationByName(db, options.organisation),
    csvBytes: await readUserFile(filePath),
    isDryRun: options.dryRun ?? false,
    reportProgress: console.error,
  };
}

function getDefaultPasswordFilePath(csvFilePath: string, now: Date): string {
  const { dir, name } = parse(csvFilePath);
  const timestamp = now.toISOString().replace(/[-:.]/g, '');
  return join(dir, `${name}-passwords-${timestamp}.csv`);
}

function printMembers(action: string, members: readonly MemberFields[]): void {
  for (const { email, display_name, role } of members) {
    console.log(`${action} ${email}: ${display_name}, ${role}`);
  }
}

async function runImportMembers(
  context: ServerContext,
  filePath: string,
  options: MemberImportOptions,
): Promise<void> {
  const request = await createImportRequest(context, filePath, options);
  const passwordFilePath = resolveUserPath(
    options.passwordFile ??
      getDefaultPasswordFilePath(filePath, context.clock.now()),
  );
  const { additions, updates, unchangedCount } = await importMembers(
    context,
    request,
    passwordFilePath,
  );
  const summary = `Members: ${additions.length} new, ${updates.length} changed, ${unchangedCount} unchanged.`;
  if (request.isDryRun) {
    printMembers('Add', additions);
    printMembers('Change', updates);
    console.log(`${summary} ${DRY_RUN_NOTICE}`);
    return;
  }
  console.log(summary);
  if (additions.length > 0) {
    console.log(
      `Hand out the new passwords, then delete their only copy: ${passwordFilePath}`,
    );
  }
}

async function runImportUsage(
  context: ServerContext,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  const request = await createImportRequest(context, filePath, options);
  const { rows, changedCount } = await importUsage(context, request);
  if (request.isDryRun) {
    for (const { serial, home_mb, roaming_mb } of rows) {
      console.log(`${serial}: home ${home_mb} MB, roaming ${roaming_mb} MB`);
    }
    console.log(`Devices: ${rows.length} matched. ${DRY_RUN_NOTICE}`);
    return;
  }
  console.log(
    `Devices: ${changedCount} changed, ${rows.length - changedCount} unchanged.`,
  );
}

function addImportCommand(
  program: Command,
  name: string,
  columnsText: string,
): Command {
  return program
    .command(name)
    .argument('<file>', `UTF-8 CSV file with the columns ${columnsText}`)
    .addOption(createOrganisationOption())
    .option(
      '--dry-run',
      'check the file and print its effect, but write nothing',
    );
}

export function registerImportCommands(program: Command): void {
  addImportCommand(
    program,
    'import-members',
    'email, display_name and, optionally, role',
  )
    .description(
      'add members with generated passwords, and update existing ones',
    )
    .option(
      '--password-file <path>',
      'new file for the generated passwords (default: next to the CSV file)',
    )
    .action((filePath: string, options: MemberImportOptions) =>
      runWithContext(context => runImportMembers(context, filePath, options)),
    );

  addImportCommand(program, 'import-usage', 'serial, home_mb and roaming_mb')
    .description("set devices' data use totals for their current period")
    .action((filePath: string, options: ImportOptions) =>
      runWithContext(context => runImportUsage(context, filePath, options)),
    );
}
