import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { getServerHost } from '../../../session/serverUrl';

const MAX_FONT_SCALE_WITH_ICON = 1.2;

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
  const { fontScale } = useWindowDimensions();
  const hasIcon = !isNarrow && fontScale <= MAX_FONT_SCALE_WITH_ICON;
  return (
    <RowGroup>
      <ListRow
        icon={hasIcon ? 'server-outline' : undefined}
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
