import type { Certificate } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowMetadata } from '../../../../components/rows/RowMetadata';
import { StatusBadge } from '../../../../components/status/StatusBadge';
import { AppText } from '../../../../components/text/AppText';
import { useHasTableRows } from '../../../../hooks/useHasTableRows';
import {
  describeCertificateType,
  describeValidityPeriod,
  formatPolicyCount,
  getValidityBadge,
} from './describeCertificate';

interface CertificateRowProps {
  certificate: Certificate;
  onPress: (certificateId: string) => void;
}

export const CertificateRow = memo(function CertificateRowView({
  certificate,
  onPress,
}: CertificateRowProps): ReactNode {
  const isTable = useHasTableRows();
  const badge = <StatusBadge {...getValidityBadge(certificate.validity)} />;
  const expiry = (
    <AppText variant="caption" color="muted">
      {describeValidityPeriod(certificate)}
    </AppText>
  );
  const policyCount = (
    <AppText variant="caption" color="secondary">
      {formatPolicyCount(certificate.policy_count)}
    </AppText>
  );
  return (
    <ListRow
      icon={PAYLOAD_ICONS[certificate.type]}
      title={certificate.name}
      subtitle={describeCertificateType(certificate)}
      isEmphasized
      columns={isTable ? [policyCount, expiry, badge] : undefined}
      onPress={() => onPress(certificate.id)}
    >
      {!isTable && (
        <RowMetadata>
          {badge}
          {expiry}
        </RowMetadata>
      )}
    </ListRow>
  );
});
