import { displayNameSchema, emailSchema } from '@tabard/contract';
import type { Command } from 'commander';
import type { ServerContext } from '../context';
import { updateMember } from '../members/saveMember';
import { OperatorError } from '../OperatorError';
import { createOrganisation } from '../organisations/createOrganisation';
import { resolveTimeZone } from '../organisations/lookups';
import {
  createRequiredOption,
  organisationNameSchema,
  runWithContext,
} from './commandSetup';
import { readNewPassword } from './userInput';

interface OrganisationOptions {
  name: string;
  adminEmail: string;
  adminName: string;
  timeZone: string;
}

async function runCreateOrganisation(
  context: ServerContext,
  options: OrganisationOptions,
): Promise<void> {
  const { name, adminEmail, adminName } = options;
  const timeZone = await resolveTimeZone(context.db, options.timeZone);
  const password = await readNewPassword(adminEmail);
  await createOrganisation(context, {
    name,
    timeZone,
    admin: { email: adminEmail, display_name: adminName, password },
  });
  console.log(
    `Created "${name}" in time zone ${timeZone}. ${adminEmail} can sign in as its administrator.`,
  );
}

async function runResetPassword(
  context: ServerContext,
  email: string,
): Promise<void> {
  const member = await context.db
    .selectFrom('members')
    .select(['org_id', 'user_id', 'is_active'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new OperatorError(`No member has the e-mail address ${email}`),
    );
  const password = await readNewPassword(email);
  await updateMember(
    context,
    { orgId: member.org_id, userId: null },
    member.user_id,
    { password },
  );
  console.log(`Reset the password of ${email} and ended their sessions.`);
  if (!member.is_active) {
    console.log(
      'This member cannot sign in until an administrator reactivates them.',
    );
  }
}

export function registerAccountCommands(program: Command): void {
  program
    .command('create-organisation')
    .description('create an organisation and its first administrator')
    .addOption(
      createRequiredOption(
        '--name <name>',
        "the organisation's name",
        organisationNameSchema,
      ),
    )
    .addOption(
      createRequiredOption(
        '--admin-email <email>',
        "the administrator's e-mail address",
        emailSchema,
      ),
    )
    .addOption(
      createRequiredOption(
        '--admin-name <name>',
        "the administrator's name",
        displayNameSchema,
      ),
    )
    .option(
      '--time-zone <zone>',
      'IANA time zone of usage periods and calendar dates',
      'UTC',
    )
    .action((options: OrganisationOptions) =>
      runWithContext(context => runCreateOrganisation(context, options)),
    );

  program
    .command('reset-password')
    .description("set a member's password and end their sessions")
    .addOption(
      createRequiredOption(
        '--email <email>',
        "the member's e-mail address",
        emailSchema,
      ),
    )
    .action(({ email }: { email: string }) =>
      runWithContext(context => runResetPassword(context, email)),
    );
}
