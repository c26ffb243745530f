import { newCertificateSchema } from '@tabard/contract';
import type { Command } from 'commander';
import { addCertificate } from '../certificates/addCertificate';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { getOrganisationByName } from '../organisations/getOrganisationByName';
import { readUserFile } from './files';
import { createOrganisationOption, createRequiredOption } from './options';
import { readPassword } from './readPassword';
import { runWithContext } from './runWithContext';

interface CertificateOptions {
  organisation: string;
  name: string;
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
  const input = parseInput(newCertificateSchema, {
    name: options.name,
    content_base64: (await readUserFile(filePath)).toString('base64'),
  });
  // The password is read only when the file needs one, so that other files never wait for input.
  const certificate = await addCertificate(context, orgId, input).catch(
    async (error: unknown) => {
      if (!isPasswordError(error)) {
        throw error;
      }
      const password = await readPassword(`Password of ${filePath}`);
      return addCertificate(context, orgId, { ...input, password });
    },
  );
  console.log(
    `Added "${certificate.name}" (${certificate.subject}) with id ${certificate.id}. It expires at ${certificate.expires_at}.`,
  );
}

export function registerCertificateCommand(program: Command): void {
  program
    .command('add-certificate')
    .description('add a certificate that policies can deliver')
    .argument('<file>', 'PEM, DER or PKCS#12 file')
    .addOption(createOrganisationOption())
    .addOption(
      createRequiredOption(
        '--name <name>',
        'the name shown in the console',
        newCertificateSchema.shape.name,
      ),
    )
    .action((filePath: string, options: CertificateOptions) =>
      runWithContext(context => runAddCertificate(context, filePath, options)),
    );
}
