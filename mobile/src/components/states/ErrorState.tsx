import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactNode {
  const isOnline = useIsOnline();
  const action = { label: 'Try again', onPress: onRetry };
  return isOnline ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This could not be loaded"
      description={message}
      action={action}
    />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="You are offline"
      description="Connect to a network to see this."
      action={action}
    />
  );
}
