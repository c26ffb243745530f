import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SelectionButton } from '../../../../components/inputs/SelectionButton';
import { MultiSelectSheet } from '../../../../components/overlays/MultiSelectSheet';
import { EmptyState } from '../../../../components/states/EmptyState';
import { Banner } from '../../../../components/status/Banner';
import { FieldFrame } from '../../../../forms/FieldFrame';
import { SwitchField } from '../../../../forms/SwitchField';
import { useCertificateList } from '../../../../queries/useCertificateList';
import { describeCertificateExpiry } from '../../policies/certificates/describeCertificate';
import { NewCertificateSheet } from '../../policies/certificates/NewCertificateSheet';
import { POLICY_SECTIONS } from '../../policies/policySections';
import type { PolicyFormProps } from '../policyFormValues';

export function CertificatesSection({ form }: PolicyFormProps): ReactNode {
  return (
    <SwitchField
      {...POLICY_SECTIONS.certificates}
      form={form}
      name="hasCertificates"
      hint="Install for secure access"
    >
      <CertificatesField form={form} />
    </SwitchField>
  );
}

function CertificatesField({ form }: PolicyFormProps): ReactNode {
  const list = useCertificateList();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'cert_ids',
  });
  const [overlay, setOverlay] = useState<'choose' | 'add' | null>(null);
  const hasExpiredCertificate = list.items.some(
    ({ id, validity }) => validity === 'expired' && field.value.includes(id),
  );
  return (
    <>
      <FieldFrame
        label="Certificates to install"
        errorMessage={fieldState.error?.message}
      >
        <SelectionButton
          selectedIds={field.value}
          items={list.items}
          placeholder="Choose certificates"
          onPress={() => setOverlay('choose')}
        />
      </FieldFrame>
      {hasExpiredCertificate && (
        <Banner
          tone="warning"
          message="A chosen certificate has expired, so tablets are not offered it."
        />
      )}
      {overlay === 'choose' && (
        <MultiSelectSheet
          title="Choose certificates"
          list={list}
          searchLabel="Search certificates"
          getSubtitle={describeCertificateExpiry}
          emptyState={
            <EmptyState
              icon="ribbon-outline"
              title="No certificates yet"
              description="Add one now. Your edits to this policy are kept."
              action={{
                label: 'Add a certificate',
                onPress: () => setOverlay('add'),
              }}
            />
          }
          initialIds={field.value}
          onConfirm={field.onChange}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'add' && (
        <NewCertificateSheet
          onCreated={({ id }) => field.onChange([...field.value, id])}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
