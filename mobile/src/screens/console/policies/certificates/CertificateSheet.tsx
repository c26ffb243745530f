import type { Certificate } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ValueRow } from '../../../../components/rows/ValueRow';
import { ScrollContent } from '../../../../components/screen/ScrollContent';
import { Banner } from '../../../../components/status/Banner';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { formatDateTime } from '../../../../utils/formatTime';
import {
  CertificatePickerSheet,
  type CertificateFilter,
} from './CertificatePickerSheet';
import { DeleteCertificateDialog } from './DeleteCertificateDialog';
import { describeCertificateType } from './describeCertificate';
import { ReplaceCertificateDialog } from './ReplaceCertificateDialog';
import { ValidityWarning } from './ValidityWarning';

interface CertificateSheetProps {
  certificate: Certificate;
  onClose: () => void;
}

function buildReplacementFilter(certificate: Certificate): CertificateFilter {
  return {
    description: 'a valid replacement',
    isMatch: ({ id, type, is_intermediate_ca, validity }) =>
      id !== certificate.id &&
      type === certificate.type &&
      is_intermediate_ca === certificate.is_intermediate_ca &&
      (validity === 'valid' || validity === 'expiring'),
  };
}

export function CertificateSheet({
  certificate,
  onClose,
}: CertificateSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<'replace' | 'delete' | null>(null);
  const [replacement, setReplacement] = useState<Certificate | null>(null);
  const isInUse = certificate.policies.length > 0;

  function openPolicy(policyId: string): void {
    onClose();
    navigation.push('PolicyEditor', { policyId });
  }

  return (
    <>
      <Sheet
        title={certificate.name}
        onClose={onClose}
        footer={
          isInUse ? (
            <Button
              label="Replace in all policies"
              variant={
                certificate.validity === 'valid' ? 'secondary' : 'primary'
              }
              onPress={() => setOverlay('replace')}
            />
          ) : (
            <Button
              label="Delete certificate"
              variant="destructive"
              onPress={() => setOverlay('delete')}
            />
          )
        }
      >
        <ScrollContent>
          <ValidityWarning certificate={certificate} />
          {certificate.type === 'pkcs12' && certificate.key_type === null && (
            <Banner
              tone="info"
              message="To use this identity for Wi-Fi or a VPN, add its file again."
            />
          )}
          <CertificateDetails certificate={certificate} />
          {isInUse && (
            <RowGroup
              title="Used by"
              footnote="It can be deleted once no policy uses it."
            >
              {certificate.policies.map(policy => (
                <ListRow
                  key={policy.id}
                  title={policy.name}
                  onPress={() => openPolicy(policy.id)}
                />
              ))}
            </RowGroup>
          )}
        </ScrollContent>
      </Sheet>
      {overlay === 'replace' && (
        <CertificatePickerSheet
          filter={buildReplacementFilter(certificate)}
          onSelect={setReplacement}
          onClose={() => setOverlay(null)}
        />
      )}
      {replacement && (
        <ReplaceCertificateDialog
          certificate={certificate}
          replacement={replacement}
          onReplaced={onClose}
          onClose={() => setReplacement(null)}
        />
      )}
      {overlay === 'delete' && (
        <DeleteCertificateDialog
          certificate={certificate}
          onDeleted={onClose}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

function CertificateDetails({
  certificate,
}: {
  certificate: Certificate;
}): ReactNode {
  const { subject, issuer, valid_from, expires_at, fingerprint } = certificate;
  return (
    <RowGroup>
      <ValueRow label="Type" value={describeCertificateType(certificate)} />
      <ValueRow label="Subject" value={subject || 'None'} />
      <ValueRow label="Issuer" value={issuer || 'None'} />
      {valid_from !== null && (
        <ValueRow label="Valid from" value={formatDateTime(valid_from)} />
      )}
      <ValueRow label="Valid until" value={formatDateTime(expires_at)} />
      {/* Spaces let the fingerprint wrap between bytes. */}
      <ValueRow
        label="SHA-256 fingerprint"
        value={fingerprint.replaceAll(':', ' ')}
      />
    </RowGroup>
  );
}
