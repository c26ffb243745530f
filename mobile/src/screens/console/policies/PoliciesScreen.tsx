import { useState, type ReactNode } from 'react';
import { FloatingActionButton } from '../../../components/buttons/FloatingActionButton';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Screen } from '../../../components/screen/Screen';
import type { ScreenProps } from '../../../navigation/routes';
import { CertificateList } from './certificates/CertificateList';
import { NewCertificateSheet } from './certificates/NewCertificateSheet';
import { PolicyList } from './PolicyList';

const SEGMENTS = [
  { value: 'policies', label: 'Policies' },
  { value: 'certificates', label: 'Certificates' },
] as const;

export function PoliciesScreen({
  navigation,
  route,
}: ScreenProps<'Policies'>): ReactNode {
  const segment = route.params?.segment ?? 'policies';
  const [isAddingCertificate, setIsAddingCertificate] = useState(false);
  const header = (
    <SegmentedControl
      options={SEGMENTS}
      value={segment}
      onChange={nextSegment => navigation.setParams({ segment: nextSegment })}
    />
  );

  function openCreationForm(): void {
    if (segment === 'policies') {
      navigation.push('PolicyEditor');
    } else {
      setIsAddingCertificate(true);
    }
  }

  return (
    <Screen
      title="Policies"
      floatingControls={
        <FloatingActionButton
          label={segment === 'policies' ? 'New policy' : 'New certificate'}
          onPress={openCreationForm}
        />
      }
    >
      {segment === 'policies' ? (
        <PolicyList header={header} onCreate={openCreationForm} />
      ) : (
        <CertificateList
          header={header}
          openCertificateId={route.params?.certificateId}
          onOpenChange={certificateId =>
            navigation.setParams({ certificateId })
          }
          onCreate={openCreationForm}
        />
      )}
      {isAddingCertificate && (
        <NewCertificateSheet onClose={() => setIsAddingCertificate(false)} />
      )}
    </Screen>
  );
}
