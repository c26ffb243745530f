import { writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import {
  dateOrderSchema,
  decimalSeparatorSchema,
  type DateOrder,
  type DecimalSeparator,
  type GeneratedPassword,
  type ImportKind,
} from '@tabard/contract';
import { Option, type Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import type { ServerContext } from '../context';
import { decodeText } from '../imports/csv/records';
import { RefusedRowsError } from '../imports/ImportReport';
import { runImport } from '../imports/runImport';
import { OperatorError } from '../OperatorError';
import { getOrganisationByName } from '../organisations/lookups';
import { createOrganisationOption, runWithContext } from './commandSetup';
import {
  createProgressPrinter,
  describeRefusal,
  printImport,
} from './importOutput';
import { readUserFile, resolveUserPath } from './userInput';

interface ImportOptions {
  organisation: string;
  dryRun?: boolean;
  skipRefused?: boolean;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  passwordFile?: string;
}

function getDefaultPasswordFilePath(csvFilePath: string, now: Date): string {
  const { dir, name } = parse(csvFilePath);
  const timestamp = now.toISOString().replace(/[-:.]/g, '');
  return join(dir, `${name}-passwords-${timestamp}.csv`);
}

/** Creates a file that only its owner can read. Fails when `filePath` exists. */
async function writePasswordFile(
  filePath: string,
  passwords: GeneratedPassword[],
): Promise<void> {
  const csvText = stringify(passwords, {
    header: true,
    bom: true,
    escape_formulas: true,
    quoted: true,
  });
  await writeFile(filePath, csvText, {
    flag: 'wx',
    mode: 0o600,
    flush: true,
  }).catch((error: Error) => {
    throw new OperatorError(
      `Nothing was imported, because the password file cannot be created (${error.message}). Choose another path with --password-file`,
      { cause: error },
    );
  });
}

async function runImportCommand(
  context: ServerContext,
  kind: ImportKind,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  const { dryRun: isDryRun = false, skipRefused } = options;
  const organisation = await getOrganisationByName(
    context.db,
    options.organisation,
  );
  const passwordFilePath = resolveUserPath(
    options.passwordFile ??
      getDefaultPasswordFilePath(filePath, context.clock.now()),
  );
  const preview = await runImport(context, {
    kind,
    isDryRun,
    actor: { orgId: organisation.id, userId: null },
    csvText: decodeText(await readUserFile(filePath)),
    date_order: options.dateOrder,
    decimal_separator: options.decimalSeparator,
    skips_refused_rows: skipRefused,
    maxListedRows: Infinity,
    reportProgress: createProgressPrinter(),
    savePasswords: passwords => writePasswordFile(passwordFilePath, passwords),
  }).catch((error: unknown) => {
    if (error instanceof RefusedRowsError) {
      return error.preview;
    }
    throw error;
  });
  if (preview.counts.refused > 0 && !skipRefused) {
    throw new OperatorError(describeRefusal(preview));
  }
  printImport(kind, preview, isDryRun);
  if (kind === 'members' && !isDryRun && preview.counts.added > 0) {
    console.log(
      `Hand out the new passwords, then delete their only copy: ${passwordFilePath}`,
    );
  }
}

function addImportCommand(
  program: Command,
  kind: ImportKind,
  columnsText: string,
): Command {
  return program
    .command(`import-${kind}`)
    .argument('<file>', `CSV file with the columns ${columnsText}`)
    .addOption(createOrganisationOption())
    .option(
      '--dry-run',
      'check the file and print its effect, but write nothing',
    )
    .option('--skip-refused', 'import the other rows when some are refused')
    .action((filePath: string, options: ImportOptions) =>
      runWithContext(context =>
        runImportCommand(context, kind, filePath, options),
      ),
    );
}

export function registerImportCommands(program: Command): void {
  addImportCommand(
    program,
    'assets',
    'asset_tag or hardware_serial and, optionally, model, purchase_date, warranty_end_date, cost_centre, phone_number and asset_state',
  )
    .description('add assets to the register, and update existing ones')
    .addOption(
      new Option(
        '--date-order <order>',
        'how to read 01/02/2027 where the file does not settle it',
      ).choices(dateOrderSchema.options),
    );

  addImportCommand(
    program,
    'members',
    'email, display_name and, optionally, role',
  )
    .description(
      'add members with generated passwords, and update existing ones',
    )
    .option(
      '--password-file <path>',
      'new file for the generated passwords (default: next to the CSV file)',
    );

  addImportCommand(
    program,
    'usage',
    'serial (or asset_tag or phone_number), home_mb and, optionally, roaming_mb',
  )
    .description("set devices' data use totals for their current period")
    .addOption(
      new Option(
        '--decimal-separator <separator>',
        'how to read 1.234 where the file does not settle it',
      ).choices(decimalSeparatorSchema.options),
    );
}
