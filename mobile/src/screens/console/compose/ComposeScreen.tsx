import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../routing/routes';
import { ComposerWithSentList } from './ComposerWithSentList';
import { TargetedComposer } from './TargetedComposer';

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactNode {
  return route.params ? (
    <TargetedComposer {...route.params} />
  ) : (
    <ComposerWithSentList />
  );
}
