import type { Certificate } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useCertificateList } from '../../../../queries/useCertificateList';
import { CertificateRow } from './CertificateRow';
import { CertificateSheet } from './CertificateSheet';

interface CertificateListProps {
  header: ReactNode;
  onCreate: () => void;
}

export function CertificateList({
  header,
  onCreate,
}: CertificateListProps): ReactNode {
  const list = useCertificateList();
  const [openCertificate, setOpenCertificate] = useState<Certificate | null>(
    null,
  );
  return (
    <>
      <PagedItemList
        list={list}
        header={header}
        getKey={certificate => certificate.id}
        renderItem={certificate => (
          <CertificateRow
            certificate={certificate}
            onPress={setOpenCertificate}
          />
        )}
        emptyState={
          <EmptyState
            icon="ribbon-outline"
            title="No certificates yet"
            description="Add your company's certificates here, then deliver them with a policy."
            action={{ label: 'Add a certificate', onPress: onCreate }}
          />
        }
      />
      {openCertificate && (
        <CertificateSheet
          certificate={openCertificate}
          onClose={() => setOpenCertificate(null)}
        />
      )}
    </>
  );
}
