import {
  BYTES_PER_MEGABYTE,
  MAX_IMPORT_FILE_BYTES,
  type ImportKind,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { CardColumns } from '../../../components/cards/CardColumns';
import { Section } from '../../../components/cards/Section';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { Banner } from '../../../components/status/Banner';
import { useServices } from '../../../context/ServicesContext';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useHasTableRows } from '../../../hooks/useHasTableRows';
import { usePreviewImport } from '../../../queries/imports';
import type { PickedFile } from '../../../services/FilePicker';
import { ExampleTable } from './ExampleTable';
import { IMPORT_GUIDES, IMPORT_KIND_OPTIONS } from './importKinds';
import { ImportProgressCard } from './ImportProgressCard';
import type { PreviewedFile } from './PreviewedFile';

interface FileChooserProps {
  kind: ImportKind;
  onPreviewed: (previewedFile: PreviewedFile) => void;
}

function FileChooser({ kind, onPreviewed }: FileChooserProps): ReactNode {
  const { filePicker } = useServices();
  const previewImport = usePreviewImport();

  const previewing = useConfirmation(
    async ({ name, contentBase64 }: PickedFile) => {
      const file = { kind, content_base64: contentBase64 };
      return { name, file, preview: await previewImport(file) };
    },
    onPreviewed,
  );
  const picking = useConfirmation(
    () => filePicker.pickFile(MAX_IMPORT_FILE_BYTES),
    pickedFile => pickedFile && previewing.submitInput(pickedFile),
  );
  const refusalMessage = picking.refusalMessage ?? previewing.refusalMessage;

  return (
    <Card>
      <EmptyState {...IMPORT_GUIDES[kind]} />
      {refusalMessage !== undefined && (
        <Banner
          tone="danger"
          title="This file cannot be imported"
          message={refusalMessage}
        />
      )}
      {previewing.isPending ? (
        <ImportProgressCard title="Checking the file" />
      ) : (
        <Button
          label="Choose a file"
          icon="document-outline"
          isLoading={picking.isPending}
          onPress={picking.submitInput}
        />
      )}
    </Card>
  );
}

export function FileStep({
  kind,
  onKindChange,
  onPreviewed,
}: FileChooserProps & { onKindChange: (kind: ImportKind) => void }): ReactNode {
  const { requiredColumns, optionalColumns, exampleRows } = IMPORT_GUIDES[kind];
  const hasExample = useHasTableRows();
  return (
    <Screen title="Import">
      <ScrollContent>
        <SegmentedControl
          options={IMPORT_KIND_OPTIONS}
          value={kind}
          onChange={onKindChange}
        />
        <CardColumns
          left={
            <Section title="File">
              <FileChooser key={kind} kind={kind} onPreviewed={onPreviewed} />
            </Section>
          }
          right={
            <RowGroup
              title="What the file needs"
              footnote="You see a preview before anything is saved. Importing a file twice changes nothing."
            >
              <ListRow
                icon="document-text-outline"
                title="CSV with a header row"
                subtitle={`At most ${MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE} MB. In Excel, save as CSV UTF-8.`}
              />
              <ListRow
                icon="key-outline"
                title="Required columns"
                subtitle={requiredColumns}
              />
              <ListRow
                icon="list-outline"
                title="Optional columns"
                subtitle={optionalColumns}
              />
            </RowGroup>
          }
        />
        {hasExample && <ExampleTable rows={exampleRows} />}
      </ScrollContent>
    </Screen>
  );
}
