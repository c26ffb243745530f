import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function NextItemButtons({ items }: { items: ActionItem[] }): ReactNode {
  const navigation = useAppNavigation();
  const nextItem = items.find(({ state }) => state !== 'installed');
  if (!nextItem) {
    return <Button label="Done" onPress={navigation.goBack} />;
  }
  return (
    <>
      <AppText variant="caption" color="muted" align="center" numberOfLines={1}>
        Next: {nextItem.payload.name}
      </AppText>
      <ButtonRow>
        <Button label="Done" variant="secondary" onPress={navigation.goBack} />
        <Button
          label="Install next"
          onPress={() => navigation.setParams({ actionItemId: nextItem.id })}
        />
      </ButtonRow>
    </>
  );
}
