import type { ImportPreview } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { PROGRESS_INTERVAL_MS } from '../../../../src/queries/imports';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { actAndFlush } from '../../../support/actAndFlush';
import { pressButton, pressControl } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { FILE_CONTENT, openImport, PREVIEW } from './openImport';

jest.useFakeTimers();

const PREVIEW_WITH_REFUSED_ROW: Partial<ImportPreview> = {
  counts: { ...PREVIEW.counts, refused: 1 },
  rows: [
    ...PREVIEW.rows,
    {
      line_number: 3,
      outcome: 'refused',
      name: 'li',
      details: ['Enter an e-mail address'],
    },
  ],
};

async function renderImport(preview?: Partial<ImportPreview>) {
  const app = await renderApp({ session: 'admin' });
  await openImport(app, preview);
  return app;
}

async function renderPreview(preview?: Partial<ImportPreview>) {
  const app = await renderImport(preview);
  await pressButton('Choose a file');
  return app;
}

describe('choosing a file', () => {
  it('previews it as the chosen kind', async () => {
    const { server } = await renderImport();
    await pressControl('tab', 'Data use');

    await pressButton('Choose a file');

    expect(server.getLastBody('POST /imports/preview')).toEqual({
      kind: 'usage',
      content_base64: btoa(FILE_CONTENT),
    });
  });

  it('sends nothing when the picker is cancelled', async () => {
    const { server, services } = await renderImport();
    services.filePicker.file = null;

    await pressButton('Choose a file');

    expect(server.getRequests('POST /imports/preview')).toEqual([]);
  });

  it('says that it is empty', async () => {
    const { services } = await renderImport();
    services.filePicker.file = { name: 'staff.csv', content: '' };

    await pressButton('Choose a file');

    expect(screen.getByText('staff.csv is empty.')).toBeOnTheScreen();
  });

  it('says why the server cannot read it', async () => {
    const { server } = await renderImport();
    server.setFault(
      'POST /imports/preview',
      buildErrorResponse(422, 'invalid_input', 'No e-mail column'),
    );

    await pressButton('Choose a file');

    expect(screen.getByText('No e-mail column')).toBeOnTheScreen();
  });

  it('retries a failed preview without opening the picker again', async () => {
    const { server, services } = await renderImport();
    server.setFault('POST /imports/preview', 'timeout', 1);
    await pressButton('Choose a file');
    services.filePicker.file = null;

    await pressButton('Retry');

    expect(screen.getByText('staff.csv')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('names the columns that are used and ignored', async () => {
    await renderPreview();

    expect(screen.getByText('Mail (E-mail), Name')).toBeOnTheScreen();
    expect(screen.getByText('Floor')).toBeOnTheScreen();
  });

  it("does not repeat a field's name after a heading that starts with it", async () => {
    await renderPreview({
      used_columns: [{ heading: 'Name (full)', label: 'Name' }],
    });

    expect(screen.getByText('Name (full)')).toBeOnTheScreen();
  });

  it('opens on the refused rows, with their reasons', async () => {
    await renderPreview(PREVIEW_WITH_REFUSED_ROW);

    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText('Enter an e-mail address')).toBeOnTheScreen();
  });

  it('lists the rows of a pressed count', async () => {
    await renderPreview(PREVIEW_WITH_REFUSED_ROW);

    await pressButton('To add: 1');

    expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
  });

  it('has nothing to import when every row is unchanged', async () => {
    await renderPreview({
      counts: { added: 0, changed: 0, unchanged: 1, refused: 0 },
    });

    expect(
      screen.getByRole('button', { name: 'Nothing to import' }),
    ).toBeDisabled();
  });

  it('asks for the answer that every row depends on', async () => {
    await renderPreview({
      counts: { added: 0, changed: 0, unchanged: 0, refused: 1 },
      missing_options: ['date_order'],
    });

    expect(
      screen.getByRole('button', { name: 'Answer to continue' }),
    ).toBeDisabled();
  });

  it.each([
    ['date_order', '1 February', 'day_first'],
    ['decimal_separator', /A comma/, 'comma'],
  ] as const)(
    'imports with the %s that the admin chooses',
    async (option, answer, expectedValue) => {
      const { server } = await renderPreview({ missing_options: [option] });
      await pressControl('radio', answer);

      await pressButton('Import 1 row');

      expect(server.getLastBody('POST /imports')).toMatchObject({
        [option]: expectedValue,
      });
    },
  );
});

describe('importing', () => {
  it('sends the counts that the admin confirmed', async () => {
    const { server } = await renderPreview(PREVIEW_WITH_REFUSED_ROW);

    await pressButton('Import 1 row, skip 1');

    expect(server.getLastBody('POST /imports')).toMatchObject({
      expected_counts: PREVIEW_WITH_REFUSED_ROW.counts,
      skips_refused_rows: true,
    });
  });

  it('ends on its result', async () => {
    await renderPreview(PREVIEW_WITH_REFUSED_ROW);

    await pressButton('Import 1 row, skip 1');

    expect(screen.getByText('1 added, 1 skipped')).toBeOnTheScreen();
  });

  it('previews again when the counts no longer hold', async () => {
    const { server } = await renderPreview();
    server.setFault(
      'POST /imports',
      buildErrorResponse(409, 'target_changed', 'The records have changed'),
    );
    server.setResponse('POST /imports/preview', {
      ...PREVIEW,
      ...PREVIEW_WITH_REFUSED_ROW,
    });

    await pressButton('Import 1 row');

    expect(screen.getByText('Import 1 row, skip 1')).toBeOnTheScreen();
  });

  it('keeps showing the last progress that the server reported', async () => {
    const { server } = await renderPreview();
    server.holdResponses('POST /imports');
    server.setResponse('GET /imports/status', {
      progress: { label: 'Saving rows', done_count: 500, total_count: 2000 },
    });
    await pressButton('Import 1 row');
    server.setResponse('GET /imports/status', { progress: null });

    await actAndFlush(() => jest.advanceTimersByTime(PROGRESS_INTERVAL_MS));

    expect(screen.getByText('Saving rows: 500 of 2,000')).toBeOnTheScreen();
  });

  it('asks before the screen is left', async () => {
    const { server } = await renderPreview();
    server.holdResponses('POST /imports');
    await pressButton('Import 1 row');

    await pressButton('Back');

    expect(screen.getByText('Leave while importing?')).toBeOnTheScreen();
  });
});

describe("new members' passwords", () => {
  async function importNewMember() {
    const app = await renderPreview();
    app.server.setResponse('POST /imports', {
      counts: PREVIEW.counts,
      passwords: [
        {
          email: 'ana@example.com',
          display_name: 'Ana Silva',
          password: 'generated',
        },
      ],
    });
    await pressButton('Import 1 row');
    return app;
  }

  it.each(['Back', 'Change file'])(
    'are not left by %s without a confirmation when the response was lost',
    async buttonLabel => {
      const { server } = await renderPreview();
      server.setFault('POST /imports', 'lost_response');
      await pressButton('Import 1 row');

      await pressButton(buttonLabel);

      expect(
        screen.getByText('Leave without the passwords?'),
      ).toBeOnTheScreen();
    },
  );

  it('can be shared', async () => {
    const { services } = await importNewMember();

    await pressButton('Share passwords');

    expect(services.shareSheet.sharedTexts).toMatchObject([
      { text: 'ana@example.com\tgenerated' },
    ]);
  });

  it('are not left without a confirmation, also after the share sheet has closed', async () => {
    await importNewMember();
    await pressButton('Share passwords');

    await pressButton('Done');

    expect(screen.getByText('Have you saved the passwords?')).toBeOnTheScreen();
  });
});
