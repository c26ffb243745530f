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
import { useErrorToast } from '../../../../hooks/useErrorToast';
import { useNow } from '../../../../hooks/useNow';
import { usePalette } from '../../../../theme';
import { formatCount } from '../../../../utils/formatNumber';
import { formatDate } from '../../../../utils/formatTime';
import { getCalendarDate, listDatePresets } from './exportDates';
import { ExportDateSheet } from './ExportDateSheet';
import { useDeviceExport } from './useDeviceExport';

const KEYS_WITHOUT_HISTORY = [
  'search',
  'policy_id',
  'warning_code',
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
  const today = getCalendarDate(useNow(), timeZone);
  const exportDevices = useDeviceExport(query, today);
  const showErrorToast = useErrorToast();
  const [pendingLabel, setPendingLabel] = useState<string | null>(null);
  const [isTypingDate, setIsTypingDate] = useState(false);

  async function runExport(label: string, asOfDate?: string): Promise<void> {
    setPendingLabel(label);
    try {
      await exportDevices(asOfDate);
    } catch (error) {
      showErrorToast(error, () => runExport(label, asOfDate));
    } finally {
      setPendingLabel(null);
    }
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
          label === pendingLabel ? (
            <ActivityIndicator
              aria-label="Exporting"
              color={palette.text.default}
            />
          ) : (
            <Icon name="download-outline" color="muted" />
          )
        }
        hasChevron={false}
        isDisabled={pendingLabel !== null}
        onPress={() => runExport(label, asOfDate)}
      />
    );
  }

  return (
    <Sheet
      title="Export as CSV"
      onClose={onClose}
      upperLayer={
        isTypingDate && (
          <ExportDateSheet
            today={today}
            onExport={exportDevices}
            onClose={() => setIsTypingDate(false)}
          />
        )
      }
    >
      <ScrollContent>
        <RowGroup>
          {renderExportRow(
            'Today',
            `Full inventory of ${matchCount === undefined ? 'this list' : formatCount(matchCount, 'device')}`,
          )}
        </RowGroup>
        <RowGroup
          title="As this list was on a past date"
          footnote={`Assigned user, status, OS version, compliance and reasons at the end of that day (${timeZone.replaceAll('_', ' ')} time).`}
        >
          {listDatePresets(today).map(({ label, date }) =>
            renderExportRow(label, formatDate(date), date),
          )}
          <ListRow
            title="Another date"
            isDisabled={pendingLabel !== null}
            onPress={() => setIsTypingDate(true)}
          />
        </RowGroup>
        {KEYS_WITHOUT_HISTORY.some(key => query[key] !== undefined) && (
          <Banner
            tone="info"
            message="Search, policy, warning and last seen filters use today's values, also for a past date."
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
