import type { DeviceDetail } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Section } from '../../../../components/cards/Section';
import { OpenInMapsRow } from '../../../../components/map/OpenInMapsRow';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ValueRow } from '../../../../components/rows/ValueRow';
import { useServices } from '../../../../context/ServicesContext';
import { useNow } from '../../../../hooks/useNow';
import { formatNumber } from '../../../../utils/formatNumber';
import {
  formatDateTime,
  formatRelativeTime,
} from '../../../../utils/formatTime';
import { describeMissingLocation } from './describeMissingLocation';

// Five decimal places resolve about one metre.
const COORDINATE_PRECISION = 5;

export function LocationSection({
  device,
}: {
  device: DeviceDetail;
}): ReactNode {
  const { LocationMap } = useServices();
  const nowMs = useNow();
  if (device.last_location === null) {
    return (
      <RowGroup title="Last location">
        <ListRow icon="location-outline" {...describeMissingLocation(device)} />
      </RowGroup>
    );
  }
  const { lat, lng, accuracy_m, recorded_at } = device.last_location;
  return (
    <Section title="Last location">
      <LocationMap latitude={lat} longitude={lng} accuracyMeters={accuracy_m} />
      <RowGroup>
        <ValueRow
          label="Coordinates"
          value={`${lat.toFixed(COORDINATE_PRECISION)}, ${lng.toFixed(COORDINATE_PRECISION)}`}
        />
        <ValueRow
          label="Accuracy"
          value={`${formatNumber(Math.round(accuracy_m))} m`}
        />
        <ValueRow
          label="Recorded"
          value={`${formatRelativeTime(recorded_at, nowMs)} · ${formatDateTime(recorded_at)}`}
        />
        <OpenInMapsRow latitude={lat} longitude={lng} label={device.name} />
      </RowGroup>
    </Section>
  );
}
