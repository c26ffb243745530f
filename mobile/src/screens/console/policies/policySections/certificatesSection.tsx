import { getAndroidCertificateLimit, type Certificate } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Button } from '../../../../components/buttons/Button';
import { PAYLOAD_ICONS } from '../../../../components/device/payloadIcons';
import { MultiSelectSheet } from '../../../../components/overlays/MultiSelectSheet';
import { Banner } from '../../../../components/status/Banner';
import { SelectionField } from '../../../../forms/SelectionField';
import { useCertificateList } from '../../../../queries/certificates';
import { NoCertificatesState } from '../certificates/CertificatePickerSheet';
import { describeCertificate } from '../certificates/describeCertificate';
import { NewCertificateSheet } from '../certificates/NewCertificateSheet';
import { ValidityWarning } from '../certificates/ValidityWarning';
import type { PolicySection } from './PolicySection';

interface CertificatesValues {
  cert_ids: string[];
}

export const certificatesSection: PolicySection<CertificatesValues> = {
  label: 'Certificates',
  icon: PAYLOAD_ICONS.ca_certificate,
  hint: 'Install for secure access',
  isEnabled: policy => policy.cert_ids.length > 0,
  buildValues: storedPolicy => ({ cert_ids: storedPolicy?.cert_ids ?? [] }),
  buildRequest: ({ cert_ids }) => ({ cert_ids }),
  textFields: [],
  Fields: CertificatesFields,
};

function CertificatesFields(): ReactNode {
  const list = useCertificateList();
  const form = useFormContext<CertificatesValues>();
  const { field } = useController({ control: form.control, name: 'cert_ids' });
  const [overlay, setOverlay] = useState<'choose' | 'add' | null>(null);
  const certificates = list.items.filter(({ id }) => field.value.includes(id));

  function addCertificates(addedCertificates: { id: string }[]): void {
    const addedIds = addedCertificates.map(({ id }) => id);
    field.onChange([...new Set([...field.value, ...addedIds])]);
  }

  return (
    <>
      <SelectionField
        form={form}
        name="cert_ids"
        label="Certificates to install"
        hint="Wi-Fi and VPN bring their own, so those need not be here."
        list={list}
        placeholder="Choose certificates"
        onPress={() => setOverlay('choose')}
      />
      {certificates.map(certificate => (
        <CertificateNotes key={certificate.id} certificate={certificate} />
      ))}
      <Button
        label="Add a certificate"
        icon="add"
        variant="secondary"
        isCompact
        onPress={() => setOverlay('add')}
      />
      {overlay === 'choose' && (
        <MultiSelectSheet
          title="Choose certificates"
          list={list}
          searchLabel="Search certificates"
          getSubtitle={describeCertificate}
          emptyState={<NoCertificatesState onAdd={() => setOverlay('add')} />}
          initialIds={field.value}
          onConfirm={field.onChange}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'add' && (
        <NewCertificateSheet
          onAdded={addCertificates}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

function CertificateNotes({
  certificate,
}: {
  certificate: Certificate;
}): ReactNode {
  const androidLimit = getAndroidCertificateLimit(certificate);
  return (
    <>
      <ValidityWarning certificate={certificate} />
      {androidLimit !== null && (
        <Banner
          tone="warning"
          title={certificate.name}
          message={androidLimit}
        />
      )}
    </>
  );
}
