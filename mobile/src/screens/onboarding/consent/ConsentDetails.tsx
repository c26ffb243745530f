import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { Icon } from '../../../components/icons/Icon';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Banner } from '../../../components/status/Banner';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { BATTERY_WARNING } from '../../../location/locationReporter';
import { listCollectedCategories, NEVER_COLLECTED } from './dataCategories';

interface ConsentDetailsProps {
  isLocationEnabled: boolean;
  assetTagField: ReactNode;
}

export function ConsentDetails({
  isLocationEnabled,
  assetTagField,
}: ConsentDetailsProps): ReactNode {
  const { isWide } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  // The field is optional, so it is only filled in where it shows without scrolling.
  const isFieldAboveLists = !isWide || hasLargeText;
  return (
    <>
      {/* First on the screen, because Accept leads straight to the permission request. */}
      {isLocationEnabled && (
        <Banner
          tone="warning"
          icon="battery-half-outline"
          title="Location uses the battery"
          message={`${BATTERY_WARNING} After you accept, the tablet asks you to allow location.`}
        />
      )}
      {isFieldAboveLists && assetTagField}
      <CardColumns
        left={
          <RowGroup title="What is collected">
            {listCollectedCategories(isLocationEnabled).map(category => (
              <ListRow key={category.title} {...category} />
            ))}
          </RowGroup>
        }
        right={
          <>
            <RowGroup title="What Tabard never collects">
              {NEVER_COLLECTED.map(title => (
                <ListRow
                  key={title}
                  title={title}
                  leading={<Icon name="eye-off-outline" color="muted" />}
                />
              ))}
            </RowGroup>
            {!isLocationEnabled && (
              <Banner
                tone="neutral"
                icon="battery-half-outline"
                title="Your company can turn on location"
                message={`It is off for now, and Tabard asks you first. ${BATTERY_WARNING}`}
              />
            )}
            {!isFieldAboveLists && assetTagField}
          </>
        }
      />
    </>
  );
}
