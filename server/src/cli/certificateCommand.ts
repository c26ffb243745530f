import { newCertificateSchema } from '@tabard/contract';
import type { Command } from 'commander';
import { addCertificates } from '../certificates/writeCertificates';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/validation';
import { getOrganisationByName } from '../organisations/lookups';
import { createOrganisationOption, runWithContext } from './commandSetup';
import { readPassword, readUserFile } from './userInput';

interface CertificateOptions {
  organisation: string;
  name?: string;
}

function isPasswordError(error: unknown): boolean {
  return (
    error instanceof ApiError && error.body.field_errors?.password !== undefined
  );
}

async function runAddCertificate(
  context: ServerContext,
  filePath: string,
  options: CertificateOptions,
): Promise<void> {
  const { id: orgId } = await getOrganisationByName(
    context.db,
    options.organisation,
  );
  const actor = { orgId, userId: null };
  const input = parseInput(newCertificateSchema, {
    name: options.name,
    content_base64: (await readUserFile(filePath)).toString('base64'),
  });
  // The password is read only when the file needs one, so that other files never wait for input.
  const { certificates } = await addCertificates(context, actor, input).catch(
    async (error: unknown) => {
      if (!isPasswordError(error)) {
        throw error;
      }
      const password = await readPassword(`Password of ${filePath}`);
      return addCertificates(context, actor, { ...input, password });
    },
  );
  for (const { is_new, name, subject, id, expires_at } of certificates) {
    console.log(
      `${is_new ? 'Added' : 'Already added'} "${name}" (${subject}) with id ${id}. It expires at ${expires_at}.`,
    );
  }
}

export function registerCertificateCommand(program: Command): void {
  program
    .command('add-certificate')
    .description('add the certificates of a file, for policies to deliver')
    .argument('<file>', 'PEM, DER, PKCS#7 or PKCS#12 file')
    .addOption(createOrganisationOption())
    .option(
      '--name <name>',
      "the name shown in the console (default: the certificate's common name)",
    )
    .action((filePath: string, options: CertificateOptions) =>
      runWithContext(context => runAddCertificate(context, filePath, options)),
    );
}
