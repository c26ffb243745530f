import type { DeviceExportQuery } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../../../components/icons/Icon';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ScrollContent } from '../../../../components/screen/ScrollContent';
import { Banner } from '../../../../components/status/Banner';
import { useSignedInSession } from '../../../../context/SessionContext';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useToday } from '../../../../hooks/useToday';
import { useCsvExport } from '../../../../queries/useCsvExport';
import { usePalette } from '../../../../theme';
import { formatCount } from '../../../../utils/formatNumber';
import { formatDate } from '../../../../utils/formatTime';
import { listDatePresets } from './exportDates';
import { ExportDateSheet } from './ExportDateSheet';

const KEYS_WITHOUT_HISTORY = [
  'search',
  'policy_id',
  'rollout_state',
  'warning_code',
  'is_retire_queued',
  'last_seen',
] as const;

interface ExportSheetProps {
  query: DeviceExportQuery;
  matchCount: number | undefined;
  onClose: () => void;
}

/** Stays open after an export: iOS presents the file viewer from it, and would dismiss both together. */
export function ExportSheet({
  query,
  matchCount,
  onClose,
}: ExportSheetProps): ReactNode {
  const palette = usePalette();
  const timeZone = useSignedInSession().account.organisation.time_zone;
  const today = useToday();
  const exportCsv = useCsvExport();
  const { submitInput, isPending } = useSubmission(exportDevices);
  const [pressedLabel, setPressedLabel] = useState<string>();
  const [isTypingDate, setIsTypingDate] = useState(false);

  /** Without `asOfDate` it exports current values. */
  function exportDevices(asOfDate: string | undefined): Promise<void> {
    return exportCsv({
      url: '/devices/export',
      params: { ...query, as_of: asOfDate },
      fileName: `devices-${asOfDate ?? today}.csv`,
    });
  }

  function runExport(label: string, asOfDate?: string): Promise<void> {
    setPressedLabel(label);
    return submitInput(asOfDate);
  }

  function renderExportRow(
    label: string,
    subtitle: string,
    asOfDate?: string,
  ): ReactNode {
    return (
      <ListRow
        key={label}
        title={label}
        subtitle={subtitle}
        trailing={
          isPending && label === pressedLabel ? (
            <ActivityIndicator
              aria-label="Exporting"
              color={palette.text.default}
            />
          ) : (
            <Icon name="download-outline" color="muted" />
          )
        }
        hasChevron={false}
        isDisabled={isPending}
        onPress={() => runExport(label, asOfDate)}
      />
    );
  }

  return (
    <Sheet title="Export as CSV" onClose={onClose}>
      <ScrollContent>
        <RowGroup>
          {renderExportRow(
            'Today',
            `Full inventory of ${matchCount === undefined ? 'this list' : formatCount(matchCount, 'device')}`,
          )}
        </RowGroup>
        <RowGroup
          title="As this list was on a past date"
          footnote={`Assigned user, group, asset details, status, OS version, compliance and reasons at the end of that day (${timeZone.replaceAll('_', ' ')} time).`}
        >
          {listDatePresets(today).map(({ label, date }) =>
            renderExportRow(label, formatDate(date), date),
          )}
          <ListRow
            title="Another date"
            isDisabled={isPending}
            onPress={() => setIsTypingDate(true)}
          />
        </RowGroup>
        {KEYS_WITHOUT_HISTORY.some(key => query[key] !== undefined) && (
          <Banner
            tone="info"
            message="Search, policy, warning, queued retirement and last seen filters use today's values, also for a past date."
          />
        )}
      </ScrollContent>
      {isTypingDate && (
        <ExportDateSheet
          today={today}
          onExport={exportDevices}
          onClose={() => setIsTypingDate(false)}
        />
      )}
    </Sheet>
  );
}
