import type { CodeScannerProps } from '@tabard/mobile/src/services/CodeScanner';
import { useEffect, type ReactElement } from 'react';
import { CodeForm } from '../panel/CodeForm';
import { settingsStore } from '../tablet/settings';
import { useStoreState } from '../tablet/useStoreState';

export function CodeScanner({
  onCodeScanned,
  onUnavailable,
}: CodeScannerProps): ReactElement {
  const { isCameraAllowed } = useStoreState(settingsStore);

  useEffect(() => {
    if (!isCameraAllowed) {
      onUnavailable('permission_denied');
    }
  }, [isCameraAllowed, onUnavailable]);

  return (
    <div className="controls camera">
      <CodeForm
        label="Simulated camera"
        submitLabel="Scan"
        onSubmit={onCodeScanned}
      />
    </div>
  );
}
