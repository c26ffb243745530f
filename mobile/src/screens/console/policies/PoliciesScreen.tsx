import { useState, type ReactNode } from 'react';
import { FloatingActionButton } from '../../../components/buttons/FloatingActionButton';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Screen } from '../../../components/screen/Screen';
import type { ScreenProps } from '../../../routing/routes';
import { GroupList } from '../groups/GroupList';
import { GroupNameSheet } from '../groups/GroupNameSheet';
import { CertificateList } from './certificates/CertificateList';
import { NewCertificateSheet } from './certificates/NewCertificateSheet';
import { PolicyList } from './PolicyList';

const SEGMENTS = [
  { value: 'policies', label: 'Policies' },
  { value: 'groups', label: 'Groups' },
  { value: 'certificates', label: 'Certificates' },
] as const;

export function PoliciesScreen({
  navigation,
  route,
}: ScreenProps<'Policies'>): ReactNode {
  const segment = route.params?.segment ?? 'policies';
  const [sheet, setSheet] = useState<'group' | 'certificate' | null>(null);
  const [openGroupId, setOpenGroupId] = useState<string>();
  const createAction = {
    policies: {
      label: 'New policy',
      onPress: () => navigation.push('PolicyEditor'),
    },
    groups: { label: 'New group', onPress: () => setSheet('group') },
    certificates: {
      label: 'New certificate',
      onPress: () => setSheet('certificate'),
    },
  }[segment];
  const listProps = {
    header: (
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        onChange={nextSegment => navigation.setParams({ segment: nextSegment })}
      />
    ),
    onCreate: createAction.onPress,
  };

  return (
    <Screen
      title="Policies"
      floatingControls={<FloatingActionButton {...createAction} />}
    >
      {segment === 'policies' && <PolicyList {...listProps} />}
      {segment === 'groups' && (
        <GroupList
          {...listProps}
          openGroupId={openGroupId}
          onOpenChange={setOpenGroupId}
        />
      )}
      {segment === 'certificates' && (
        <CertificateList
          {...listProps}
          openCertificateId={route.params?.certificateId}
          onOpenChange={certificateId =>
            navigation.setParams({ certificateId })
          }
        />
      )}
      {sheet === 'group' && (
        <GroupNameSheet
          onSaved={group => setOpenGroupId(group.id)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'certificate' && (
        <NewCertificateSheet onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
