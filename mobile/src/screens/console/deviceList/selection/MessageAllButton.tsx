import type { DeviceFilter } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useSubmission } from '../../../../hooks/useSubmission';
import {
  useMatchIdLoader,
  type DeviceMatches,
} from '../../../../queries/devices';
import type { MessageDraft } from '../../../../routing/routes';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { formatNumber } from '../../../../utils/formatNumber';
import { FloatingButton } from '../../selection/FloatingButton';
import {
  buildTarget,
  EMPTY_SELECTION,
  setMatchesSelected,
} from './selectionState';

function getReminder(filter: DeviceFilter): MessageDraft | undefined {
  if (
    filter.rollout_state === 'pending' ||
    filter.reason_code === 'action_pending'
  ) {
    return {
      title: 'Finish setting up your tablet',
      body: 'Open Tabard and choose Start setup.',
    };
  }
  if (
    filter.rollout_state === 'failed' ||
    filter.reason_code === 'payload_failed'
  ) {
    return {
      title: 'Finish setting up your tablet',
      body: 'Part of your work setup did not install. Open Tabard and try it again from Actions.',
    };
  }
  return undefined;
}

/** Opens a message to every match. For devices that lag behind a rollout, the message is already written. */
export function MessageAllButton({
  matches,
}: {
  matches: DeviceMatches;
}): ReactNode {
  const loadMatchIds = useMatchIdLoader(matches);
  const navigation = useAppNavigation();
  const draft = getReminder(matches.filter);
  const { submitInput, isPending } = useSubmission(loadMatchIds, {
    onSuccess(ids) {
      const selection = setMatchesSelected(
        EMPTY_SELECTION,
        matches.filter,
        ids,
        true,
      );
      navigation.push('Compose', { target: buildTarget(selection), draft });
    },
  });
  return (
    <FloatingButton
      label={`${draft ? 'Remind' : 'Message'} ${formatNumber(matches.count)}`}
      isLoading={isPending}
      onPress={submitInput}
    />
  );
}
