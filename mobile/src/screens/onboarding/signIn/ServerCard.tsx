import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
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
  return (
    <RowGroup>
      <ListRow
        icon={isNarrow ? undefined : 'server-outline'}
        title={getServerHost(serverUrl)}
        subtitle="Company server"
        trailing={
          onChange && (
            <Button
              label="Change"
              variant="secondary"
              isCompact
              onPress={onChange}
            />
          )
        }
      />
    </RowGroup>
  );
}
