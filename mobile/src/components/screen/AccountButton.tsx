import type { ReactNode } from 'react';
import { Touchable } from '../buttons/Touchable';
import { Avatar } from '../icons/Avatar';
import { useSignedInSession } from '../../context/SessionContext';
import { sizes } from '../../theme';
import { useAppNavigation } from '../../routing/useAppNavigation';

export function AccountButton(): ReactNode {
  const navigation = useAppNavigation();
  const { account } = useSignedInSession();
  return (
    <Touchable
      aria-label="Account"
      onPress={() => navigation.navigate('Account')}
    >
      <Avatar name={account.display_name} size={sizes.touchTarget} />
    </Touchable>
  );
}
