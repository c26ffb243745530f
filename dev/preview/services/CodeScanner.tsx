import type { CodeScannerProps } from '@tabard/mobile/src/services/CodeScanner';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CodeForm } from '../panel/CodeForm';
import { settingsStore } from '../tablet/settings';

export function CodeScanner({
  onCodeScanned,
  onUnavailable,
}: CodeScannerProps): ReactElement {
  const { isCameraAllowed } = useStore(settingsStore);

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
