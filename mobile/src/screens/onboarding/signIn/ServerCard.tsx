import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { RowMetadata } from '../../../components/rows/RowMetadata';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { getServerHost } from '../../../session/serverUrl';

interface ServerCardProps {
  serverUrl: string;
  onChange?: () => void;
}

/** The host that receives the password. It wraps, because a truncated host could pass for another. */
export function ServerCard({
  serverUrl,
  onChange,
}: ServerCardProps): ReactNode {
  const { isNarrow } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const changeButton = onChange && (
    <Button label="Change" variant="secondary" isCompact onPress={onChange} />
  );
  return (
    <RowGroup>
      <ListRow
        icon={isNarrow || hasLargeText ? undefined : 'server-outline'}
        title={getServerHost(serverUrl)}
        subtitle="Company server"
        trailing={!hasLargeText && changeButton}
      >
        {hasLargeText && <RowMetadata>{changeButton}</RowMetadata>}
      </ListRow>
    </RowGroup>
  );
}
