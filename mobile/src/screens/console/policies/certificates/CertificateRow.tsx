import type { Certificate } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowMetadata } from '../../../../components/rows/RowMetadata';
import { StatusBadge } from '../../../../components/status/StatusBadge';
import { AppText } from '../../../../components/text/AppText';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { formatDate } from '../../../../utils/formatTime';
import { VALIDITY_BADGES } from './describeCertificate';

interface CertificateRowProps {
  certificate: Certificate;
  onPress: (certificate: Certificate) => void;
}

export const CertificateRow = memo(function CertificateRowView({
  certificate,
  onPress,
}: CertificateRowProps): ReactNode {
  const { isWide } = useWindowLayout();
  const cells = [
    <StatusBadge key="validity" {...VALIDITY_BADGES[certificate.validity]} />,
    <AppText key="expiry" variant="caption" color="secondary">
      {certificate.validity === 'valid' ? 'until' : 'on'}{' '}
      {formatDate(certificate.expires_at)}
    </AppText>,
  ];
  return (
    <ListRow
      icon={PAYLOAD_ICONS[certificate.type]}
      title={certificate.name}
      subtitle={certificate.subject}
      numberOfLines={1}
      isEmphasized
      columns={isWide ? cells : undefined}
      onPress={() => onPress(certificate)}
    >
      {!isWide && <RowMetadata>{cells}</RowMetadata>}
    </ListRow>
  );
});
