import type { ImportKind } from '@tabard/contract';
import type { IconName } from '../../../components/icons/Icon';
import type { Option } from '../../../components/inputs/Option';

interface ImportGuide {
  icon: IconName;
  title: string;
  description: string;
  requiredColumns: string;
  optionalColumns: string;
  /** The header row first. */
  exampleRows: string[][];
}

export const IMPORT_KIND_OPTIONS: Option<ImportKind>[] = [
  { value: 'assets', label: 'Assets' },
  { value: 'members', label: 'Members' },
  { value: 'usage', label: 'Data use' },
];

export const IMPORT_GUIDES: Record<ImportKind, ImportGuide> = {
  assets: {
    icon: 'pricetags-outline',
    title: 'Import assets',
    description:
      'Your spreadsheet of tablets, or an edited export from Devices.',
    requiredColumns: 'Asset tag or hardware serial',
    optionalColumns:
      'Model, purchase date, warranty end, cost centre, phone number, state',
    exampleRows: [
      ['Asset tag', 'Hardware serial', 'Model', 'Warranty end', 'State'],
      ['TAB-001', 'R52T40ABC1D', 'Galaxy Tab S9', '2029-03-31', 'In use'],
      ['TAB-002', 'DMPX70EFG2H', 'iPad Air', '2029-06-30', 'In stock'],
    ],
  },
  members: {
    icon: 'people-outline',
    title: 'Import members',
    description:
      'An export from Microsoft 365, Google Workspace or Active Directory, or your own list.',
    requiredColumns: 'E-mail, and name or first and last name',
    optionalColumns: 'Role, and whether the account is enabled',
    exampleRows: [
      ['Name', 'E-mail', 'Role'],
      ['Ana Silva', 'ana.silva@example.com', 'Employee'],
      ['Joe Carter', 'joe.carter@example.com', 'Admin'],
    ],
  },
  usage: {
    icon: 'cellular-outline',
    title: 'Import data use',
    description:
      "Your carrier's report for the current period. iPads cannot measure it themselves.",
    requiredColumns: 'Phone number, asset tag or serial, and home data',
    optionalColumns: 'Roaming data',
    exampleRows: [
      ['Phone number', 'Home data (MB)', 'Roaming data (MB)'],
      ['+44 7700 900123', '2310', '215'],
      ['+44 7700 900124', '870', '0'],
    ],
  },
};
