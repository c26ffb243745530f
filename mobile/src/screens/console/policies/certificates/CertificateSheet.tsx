import type { Certificate } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ValueRow } from '../../../../components/rows/ValueRow';
import { ScrollContent } from '../../../../components/screen/ScrollContent';
import { Banner } from '../../../../components/status/Banner';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { usePolicyList } from '../../../../queries/usePolicyList';
import { formatCount } from '../../../../utils/formatNumber';
import { formatDateTime } from '../../../../utils/formatTime';
import { DeleteCertificateDialog } from './DeleteCertificateDialog';
import {
  CERTIFICATE_TYPE_LABELS,
  VALIDITY_BADGES,
} from './describeCertificate';

interface CertificateSheetProps {
  certificate: Certificate;
  onClose: () => void;
}

export function CertificateSheet({
  certificate,
  onClose,
}: CertificateSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const policies = usePolicyList().items.filter(policy =>
    policy.cert_ids.includes(certificate.id),
  );
  const validity = VALIDITY_BADGES[certificate.validity];

  function openPolicy(policyId: string): void {
    onClose();
    navigation.push('PolicyEditor', { policyId });
  }

  return (
    <Sheet
      title={certificate.name}
      onClose={onClose}
      footer={
        <Button
          label="Delete certificate"
          variant="destructive"
          onPress={() => setIsDeleting(true)}
        />
      }
      upperLayer={
        isDeleting && (
          <DeleteCertificateDialog
            certificate={certificate}
            onDeleted={onClose}
            onClose={() => setIsDeleting(false)}
          />
        )
      }
    >
      <ScrollContent>
        {certificate.validity !== 'valid' && (
          <Banner
            tone={validity.tone}
            title={validity.label}
            message="Tablets are not offered an expired certificate. Add its replacement and choose that in your policies."
          />
        )}
        <RowGroup>
          <ValueRow
            label="Type"
            value={CERTIFICATE_TYPE_LABELS[certificate.type]}
          />
          <ValueRow label="Subject" value={certificate.subject || 'None'} />
          <ValueRow label="Issuer" value={certificate.issuer || 'None'} />
          <ValueRow
            label="Valid until"
            value={formatDateTime(certificate.expires_at)}
          />
          {/* Spaces let the fingerprint wrap between bytes. */}
          <ValueRow
            label="SHA-256 fingerprint"
            value={certificate.fingerprint.replaceAll(':', ' ')}
          />
        </RowGroup>
        <RowGroup>
          <ValueRow
            label="Used by"
            value={formatCount(certificate.policy_count, 'policy', 'policies')}
          />
          {policies.map(policy => (
            <ListRow
              key={policy.id}
              title={policy.name}
              onPress={() => openPolicy(policy.id)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}
