import type { Certificate } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { SingleSelectSheet } from '../../../../components/overlays/SingleSelectSheet';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useToast } from '../../../../context/ToastContext';
import { useCertificateList } from '../../../../queries/certificates';
import { describeCertificate } from './describeCertificate';
import { NewCertificateSheet } from './NewCertificateSheet';

export interface CertificateFilter {
  /** With its article: "a CA certificate". */
  description: string;
  isMatch(certificate: Certificate): boolean;
}

interface CertificatePickerSheetProps {
  filter: CertificateFilter;
  selectedId?: string | null;
  /** Adds a row that selects null. */
  noneLabel?: string;
  /** Called after `onClose`. */
  onSelect: (certificate: Certificate | null) => void;
  onClose: () => void;
}

/** Selects one certificate, which can be added from a file on the way. */
export function CertificatePickerSheet({
  filter,
  selectedId,
  noneLabel,
  onSelect,
  onClose,
}: CertificatePickerSheetProps): ReactNode {
  const { showToast } = useToast();
  const list = useCertificateList();
  const [isAdding, setIsAdding] = useState(false);

  function selectAddedCertificate(certificates: Certificate[]): void {
    const certificate = certificates.find(filter.isMatch);
    if (certificate) {
      onClose();
      onSelect(certificate);
    } else {
      showToast({
        message: `It is in Certificates now, but it is not ${filter.description}.`,
        tone: 'error',
      });
    }
  }

  return (
    <>
      <SingleSelectSheet
        title={`Choose ${filter.description}`}
        list={{ ...list, items: list.items.filter(filter.isMatch) }}
        selectedId={selectedId}
        noneLabel={noneLabel}
        searchLabel="Search certificates"
        getSubtitle={describeCertificate}
        emptyState={<NoCertificatesState onAdd={() => setIsAdding(true)} />}
        addAction={{
          label: 'Add a certificate',
          onPress: () => setIsAdding(true),
        }}
        onSelect={onSelect}
        onClose={onClose}
      />
      {isAdding && (
        <NewCertificateSheet
          onAdded={selectAddedCertificate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

export function NoCertificatesState({
  onAdd,
}: {
  onAdd: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon="ribbon-outline"
      title="None to choose yet"
      description="Add one from a file, and it is chosen for you."
      action={{ label: 'Add a certificate', onPress: onAdd }}
    />
  );
}
