import type { ReactNode } from 'react';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useCertificateList } from '../../../../queries/certificates';
import { CertificateRow } from './CertificateRow';
import { CertificateSheet } from './CertificateSheet';

interface CertificateListProps {
  header: ReactNode;
  openCertificateId: string | undefined;
  onOpenChange: (certificateId: string | undefined) => void;
  onCreate: () => void;
}

export function CertificateList({
  header,
  openCertificateId,
  onOpenChange,
  onCreate,
}: CertificateListProps): ReactNode {
  const list = useCertificateList();
  const openCertificate = list.items.find(({ id }) => id === openCertificateId);
  return (
    <>
      <PagedItemList
        list={list}
        header={header}
        getKey={certificate => certificate.id}
        renderItem={certificate => (
          <CertificateRow certificate={certificate} onPress={onOpenChange} />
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
          onClose={() => onOpenChange(undefined)}
        />
      )}
    </>
  );
}
