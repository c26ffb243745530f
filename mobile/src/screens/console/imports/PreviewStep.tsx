import type { ImportFile, ImportResult } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { hasErrorCode, isServerFailure } from '../../../api/ApiError';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { CardColumns } from '../../../components/cards/CardColumns';
import { Section } from '../../../components/cards/Section';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { LeaveGuard } from '../../../components/overlays/LeaveGuard';
import { FooterAction } from '../../../components/screen/FooterAction';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Banner } from '../../../components/status/Banner';
import { SegmentedBar } from '../../../components/status/SegmentedBar';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useCreateImport, usePreviewImport } from '../../../queries/imports';
import { formatCount } from '../../../utils/formatNumber';
import { FormatQuestions } from './FormatQuestions';
import { IMPORT_GUIDES } from './importKinds';
import {
  formatImportAction,
  getMostUrgentOutcome,
  OUTCOMES,
  type Outcome,
} from './importOutcomes';
import { ImportProgressCard } from './ImportProgressCard';
import { ColumnGroup, OutcomeRowGroup } from './PreviewDetails';
import type { PreviewedFile } from './PreviewedFile';

const IMPORTING_WARNING = {
  title: 'Leave while importing?',
  message:
    "The import continues on the server, but you will not see its result or any new members' passwords.",
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

const UNCONFIRMED_IMPORT_WARNING = {
  title: 'Leave without the passwords?',
  message:
    'The members may have been added. Stay and retry within an hour to see their passwords. If you leave, you have to reset each one in Members.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

interface PreviewStepProps extends PreviewedFile {
  /** Null returns to the choice of a file. */
  onFileChange: (previewedFile: PreviewedFile | null) => void;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({
  name,
  file,
  preview,
  onFileChange,
  onImported,
}: PreviewStepProps): ReactNode {
  const previewImport = usePreviewImport();
  const createImport = useCreateImport();
  const [chosenOutcome, setChosenOutcome] = useState<Outcome | null>(null);
  const [isImportUnconfirmed, setIsImportUnconfirmed] = useState(false);
  const [isConfirmingFileChange, setIsConfirmingFileChange] = useState(false);
  const { counts } = preview;
  const unconfirmedWarning =
    isImportUnconfirmed && file.kind === 'members' && counts.added > 0
      ? UNCONFIRMED_IMPORT_WARNING
      : null;
  const shownOutcome =
    chosenOutcome && counts[chosenOutcome] > 0
      ? chosenOutcome
      : getMostUrgentOutcome(counts);
  const rowCount = OUTCOMES.reduce(
    (sum, { outcome }) => sum + counts[outcome],
    0,
  );

  async function previewFile(nextFile: ImportFile): Promise<PreviewedFile> {
    return { name, file: nextFile, preview: await previewImport(nextFile) };
  }

  async function importFile(): Promise<ImportResult> {
    try {
      return await createImport({
        ...file,
        expected_counts: counts,
        skips_refused_rows: counts.refused > 0,
      });
    } catch (error) {
      setIsImportUnconfirmed(isServerFailure(error));
      if (hasErrorCode(error, 'target_changed')) {
        onFileChange(await previewFile(file));
      }
      throw error;
    }
  }

  const previewing = useConfirmation(previewFile, onFileChange);
  const importing = useConfirmation(importFile, onImported);
  const isPending = previewing.isPending || importing.isPending;
  const refusalMessage = previewing.refusalMessage ?? importing.refusalMessage;

  const footer = isPending ? (
    <ImportProgressCard
      title={importing.isPending ? 'Importing' : 'Checking the file'}
    />
  ) : (
    <>
      {refusalMessage !== undefined && (
        <Banner
          tone="danger"
          title="The import did not run"
          message={refusalMessage}
        />
      )}
      <Button
        label={formatImportAction(preview)}
        isDisabled={counts.added + counts.changed === 0}
        onPress={importing.submitInput}
      />
    </>
  );
  const summaryCard = (
    <Card
      title={name}
      subtitle={formatCount(rowCount, 'row')}
      trailing={
        <Button
          label="Change file"
          variant="secondary"
          isCompact
          isDisabled={isPending}
          onPress={() =>
            unconfirmedWarning
              ? setIsConfirmingFileChange(true)
              : onFileChange(null)
          }
        />
      }
    >
      <SegmentedBar
        segments={OUTCOMES.map(({ outcome, ...segment }) => ({
          ...segment,
          count: counts[outcome],
          isSelected: outcome === shownOutcome,
          onPress:
            counts[outcome] > 0 ? () => setChosenOutcome(outcome) : undefined,
        }))}
      />
    </Card>
  );
  return (
    <Screen
      title={IMPORT_GUIDES[file.kind].title}
      footer={<FooterAction>{footer}</FooterAction>}
    >
      <ScrollContent>
        <CardColumns
          left={
            <>
              <Section title="File">{summaryCard}</Section>
              {!importing.isPending && (
                <FormatQuestions
                  file={file}
                  preview={preview}
                  onChange={previewing.submitInput}
                />
              )}
              <ColumnGroup preview={preview} />
            </>
          }
          right={<OutcomeRowGroup preview={preview} outcome={shownOutcome} />}
        />
      </ScrollContent>
      <LeaveGuard
        warning={importing.isPending ? IMPORTING_WARNING : unconfirmedWarning}
      />
      {isConfirmingFileChange && unconfirmedWarning && (
        <ConfirmDialog
          {...unconfirmedWarning}
          isDestructive
          onConfirm={() => onFileChange(null)}
          onClose={() => setIsConfirmingFileChange(false)}
        />
      )}
    </Screen>
  );
}
