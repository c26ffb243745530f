import {
  displayNameSchema,
  emailSchema,
  roleSchema,
  type Role,
} from '@tabard/contract';
import * as z from 'zod';
import {
  buildKeywordSchema,
  createKeywordParser,
  isMostlyUnknown,
  textCellSchema,
} from '../csv/cells';
import { openCsvFile, type CsvFile } from '../csv/csvFile';
import { normalizeKeyword, type CsvLayout } from '../csv/header';

const parseRole = createKeywordParser<Role>({
  employee: ['user', 'member'],
  admin: ['administrator'],
});

const parseBoolean = createKeywordParser({
  true: ['yes', 'y', '1', 'wahr', 'ja', 'vrai', 'oui', 'verdadero', 'sí'],
  false: ['no', 'n', '0', 'falsch', 'nein', 'faux', 'non', 'falso'],
});

// Any other status, such as "Full-time" or "On leave", does not keep a member from signing in.
const parseStatus = createKeywordParser({
  disabled: [
    'suspended',
    'archived',
    'inactive',
    'deactivated',
    'deprovisioned',
    'deleted',
    'blocked',
    'terminated',
    'left',
    'inaktiv',
    'gesperrt',
    'deaktiviert',
  ],
});

const MEMBER_LAYOUT: CsvLayout = {
  columns: {
    email: {
      label: 'E-mail',
      aliases: [
        'e-mail address',
        'work e-mail',
        'mail',
        'work e-mail address',
        'primary e-mail',
        'primary SMTP address',
        'E-Mail-Adresse',
        'adresse e-mail',
        'courriel',
        'correo electrónico',
      ],
    },
    user_principal_name: {
      label: 'E-mail, where no other is given',
      aliases: ['UPN'],
    },
    display_name: {
      label: 'Name',
      aliases: ['full name', 'employee name', 'Anzeigename', 'nom complet'],
    },
    name: { label: 'Name', aliases: ['nom', 'naam', 'nombre'] },
    first_name: {
      label: 'First name',
      aliases: ['given name', 'forename', 'Vorname', 'prénom', 'voornaam'],
    },
    last_name: {
      label: 'Last name',
      aliases: [
        'surname',
        'family name',
        'sn',
        'Nachname',
        'nom de famille',
        'achternaam',
        'apellidos',
      ],
    },
    role: {
      label: 'Role',
      aliases: [],
      classifyCell: cell => parseRole(cell) ?? 'unknown',
    },
    enabled: {
      label: 'Account enabled',
      aliases: ['account enabled', 'active', 'is active', 'aktiv'],
    },
    disabled: {
      label: 'Account disabled',
      aliases: [
        'account disabled',
        'block credential',
        'sign-in blocked',
        'suspended',
      ],
    },
    status: {
      label: 'Account status',
      aliases: ['account status', 'user status', 'employment status'],
    },
  },
  requiredColumns: [
    { names: ['email', 'user_principal_name'] },
    { names: ['display_name', 'name', 'first_name'] },
  ],
};

const booleanCellSchema = buildKeywordSchema(
  parseBoolean,
  'Enter true or false',
);

const cellsSchema = z
  .object({
    email: z.string(),
    user_principal_name: z.string(),
    display_name: textCellSchema,
    name: textCellSchema,
    first_name: textCellSchema,
    last_name: textCellSchema,
    role: buildKeywordSchema(
      parseRole,
      'Choose employee or admin. If the column holds job titles, rename it',
    ),
    enabled: booleanCellSchema,
    disabled: booleanCellSchema,
    status: z.string().transform(parseStatus),
  })
  .partial();
type MemberCells = z.infer<typeof cellsSchema>;

/** Whether every word of `part` is a word of `name`. */
function includesWords(name: string, part: string): boolean {
  const words = new Set(name.split(' ').map(normalizeKeyword));
  return part.split(' ').every(word => words.has(normalizeKeyword(word)));
}

/** Beside a column for only one part of the name, "Name" holds either the other part or the whole. */
function getNameParts({
  display_name,
  name,
  first_name,
  last_name,
}: MemberCells): (string | undefined)[] {
  if (display_name) {
    return [display_name];
  }
  if (!name) {
    return [first_name, last_name];
  }
  if (
    first_name !== undefined &&
    last_name === undefined &&
    !includesWords(name, first_name)
  ) {
    return [first_name, name];
  }
  if (
    last_name !== undefined &&
    first_name === undefined &&
    !includesWords(name, last_name)
  ) {
    return [name, last_name];
  }
  return [name];
}

function combineCells(cells: MemberCells): z.input<typeof memberFieldsSchema> {
  const email = cells.email || cells.user_principal_name || '';
  if (
    cells.enabled === 'false' ||
    cells.disabled === 'true' ||
    cells.status === 'disabled'
  ) {
    return { isDisabled: true, email };
  }
  const nameParts = getNameParts(cells);
  return {
    isDisabled: false,
    email,
    display_name: nameParts.filter(Boolean).join(' '),
    isNamePartial: !nameParts.every(Boolean),
    role: cells.role,
  };
}

const memberFieldsSchema = z.discriminatedUnion('isDisabled', [
  // A directory's disabled accounts often have no address or name.
  z.object({ isDisabled: z.literal(true), email: z.string().toLowerCase() }),
  z.object({
    isDisabled: z.literal(false),
    email: emailSchema,
    display_name: displayNameSchema,
    isNamePartial: z.boolean(),
    role: roleSchema.optional(),
  }),
]);
export type MemberRowFields = z.infer<typeof memberFieldsSchema>;

export const memberRowSchema = cellsSchema
  .transform(combineCells)
  .pipe(memberFieldsSchema);

export async function openMemberFile(csvText: string): Promise<CsvFile> {
  const file = await openCsvFile(csvText, MEMBER_LAYOUT);
  const { columns } = file.header;
  // In a staff list, "Role" is the job title.
  if (isMostlyUnknown(columns.get('role'))) {
    columns.delete('role');
  }
  return file;
}
