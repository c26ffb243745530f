import type { Command } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/text/AppText';
import { TimelineEntry } from '../../../../components/timeline/TimelineEntry';
import { DeviceFieldChange } from '../changes/DeviceFieldChange';
import { CancelCommandButton } from './CancelCommandButton';
import { CommandSteps } from './CommandSteps';
import {
  getCommandStateBadge,
  describeCommandType,
  describeResult,
} from './describeCommand';
import { ResendCommandButton } from './ResendCommandButton';

interface CommandEntryProps {
  command: Command;
  isDeviceRetired: boolean;
}

export const CommandEntry = memo(
  ({ command, isDeviceRetired }: CommandEntryProps): ReactNode => {
    const { type, state, message_title, failure_reason } = command;
    const { icon, title } = describeCommandType(type);
    const resultText = describeResult(command);
    // The server refuses to resend a message, whose recipients are fixed.
    const isResendable =
      state === 'failed' && type !== 'message' && !isDeviceRetired;
    return (
      <TimelineEntry
        icon={icon}
        tone={state === 'failed' ? 'danger' : undefined}
        title={message_title === null ? title : `${title} '${message_title}'`}
        caption={`Sent by ${command.issued_by.display_name}`}
        badge={getCommandStateBadge(state)}
      >
        <CommandSteps command={command} />
        {resultText !== null && (
          <AppText variant="caption" color="secondary">
            {resultText}
          </AppText>
        )}
        {command.result?.changes?.map((change, index) => (
          <DeviceFieldChange key={index} change={change} hasLabel />
        ))}
        {failure_reason !== null && (
          <AppText variant="label" color="danger">
            {failure_reason}
          </AppText>
        )}
        {command.cancellation_reason !== null && (
          <AppText variant="caption" color="secondary">
            {command.cancellation_reason}
          </AppText>
        )}
        {state === 'queued' && (
          <View style={styles.action}>
            <CancelCommandButton label="Cancel" command={command} />
          </View>
        )}
        {isResendable && (
          <View style={styles.action}>
            <ResendCommandButton commandId={command.id} />
          </View>
        )}
      </TimelineEntry>
    );
  },
);

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
