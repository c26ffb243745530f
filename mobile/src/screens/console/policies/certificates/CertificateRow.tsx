import type { Certificate } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowMetadata } from '../../../../components/rows/RowMetadata';
import { StatusBadge } from '../../../../components/status/StatusBadge';
import { AppText } from '../../../../components/text/AppText';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { formatDate } from '../../../../utils/formatTime';
import { formatCount } from '../../../../utils/formatNumber';
import { VALIDITY_BADGES } from './describeCertificate';

interface CertificateRowProps {
  certificate: Certificate;
  onPress: (certificateId: string) => void;
}

export const CertificateRow = memo(function CertificateRowView({
  certificate,
  onPress,
}: CertificateRowProps): ReactNode {
  const { isWide } = useWindowLayout();
  const badge = <StatusBadge {...VALIDITY_BADGES[certificate.validity]} />;
  const expiry = (
    <AppText variant="caption" color="muted">
      {certificate.validity === 'expired' ? 'Since' : 'Until'}{' '}
      {formatDate(certificate.expires_at)}
    </AppText>
  );
  const policyCount = (
    <AppText variant="caption" color="secondary">
      {certificate.policy_count === 0
        ? 'No policies'
        : formatCount(certificate.policy_count, 'policy', 'policies')}
    </AppText>
  );
  return (
    <ListRow
      icon={PAYLOAD_ICONS[certificate.type]}
      title={certificate.name}
      subtitle={certificate.subject}
      numberOfLines={1}
      isEmphasized
      columns={isWide ? [policyCount, expiry, badge] : undefined}
      onPress={() => onPress(certificate.id)}
    >
      {!isWide && (
        <RowMetadata>
          {badge}
          {expiry}
        </RowMetadata>
      )}
    </ListRow>
  );
});
