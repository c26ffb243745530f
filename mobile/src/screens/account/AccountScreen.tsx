import { useState, type ReactNode } from 'react';
import { MemberCard } from '../../components/rows/MemberCard';
import { Section } from '../../components/cards/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { ValueRow } from '../../components/rows/ValueRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../context/ServicesContext';
import { useSignedInSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../routing/routes';
import { getServerHost } from '../../session/serverUrl';
import { AppearancePicker } from './AppearancePicker';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { SignOutDialog } from './SignOutDialog';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactNode {
  const { account, serverUrl, isEnrolled } = useSignedInSession();
  const { buildConfig } = useServices();
  const [overlay, setOverlay] = useState<'password' | 'signOut' | null>(null);
  return (
    <Screen title="Account" width="text">
      <ScrollContent>
        <MemberCard member={account}>
          <ValueRow label="Organisation" value={account.organisation.name} />
          <ValueRow label="Server" value={getServerHost(serverUrl)} />
        </MemberCard>
        <Section title="Appearance">
          <AppearancePicker />
        </Section>
        <RowGroup title="Access">
          {!isEnrolled && (
            <ListRow
              icon="tablet-portrait-outline"
              title="Enroll this device"
              subtitle="Manage it like the rest of the fleet"
              onPress={() => navigation.navigate('EnrollDevice')}
            />
          )}
          <ListRow
            icon="key-outline"
            title="Change password"
            onPress={() => setOverlay('password')}
          />
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            isDestructive
            hasChevron={false}
            onPress={() => setOverlay('signOut')}
          />
        </RowGroup>
        <AppText variant="caption" color="muted" align="center" selectable>
          Tabard version {buildConfig.appVersion}
        </AppText>
      </ScrollContent>
      {overlay === 'password' && (
        <ChangePasswordSheet onClose={() => setOverlay(null)} />
      )}
      {overlay === 'signOut' && (
        <SignOutDialog onClose={() => setOverlay(null)} />
      )}
    </Screen>
  );
}
