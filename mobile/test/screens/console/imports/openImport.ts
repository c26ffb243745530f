import type { ImportPreview } from '@tabard/contract';
import type { Tablet } from '../../../support/createTablet';
import { pressButton, pressControl } from '../../../support/interactions';

export const FILE_CONTENT = 'Mail,Name,Floor\nana@example.com,Ana Silva,2\n';

export const PREVIEW: ImportPreview = {
  counts: { added: 1, changed: 0, unchanged: 0, refused: 0 },
  rows: [
    {
      line_number: 2,
      outcome: 'added',
      name: 'ana@example.com',
      details: ['Ana Silva'],
    },
  ],
  used_columns: [
    { heading: 'Mail', label: 'E-mail' },
    { heading: 'Name', label: 'Name' },
  ],
  ignored_columns: ['Floor'],
  missing_options: [],
};

/** Opens the member import, with a file ready in the picker. */
export async function openImport(
  { server, services }: Tablet,
  overrides: Partial<ImportPreview> = {},
) {
  const preview = { ...PREVIEW, ...overrides };
  services.filePicker.file = { name: 'staff.csv', content: FILE_CONTENT };
  server.setResponse('POST /imports/preview', preview);
  server.setResponse('POST /imports', {
    counts: preview.counts,
    passwords: [],
  });
  server.setResponse('GET /imports/status', { progress: null });
  await pressControl('tab', 'Members');
  await pressButton('Import members');
}
