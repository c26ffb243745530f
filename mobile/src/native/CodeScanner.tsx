import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../services/CodeScanner';
import { logError } from '../utils/logError';

/** The system takes the camera from a background app, which an active session reports as an error. */
function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'active';
}

export function CodeScanner({
  onCodeScanned,
  onUnavailable,
}: CodeScannerProps): ReactNode {
  const backCamera = useCameraDevice('back');
  const frontCamera = useCameraDevice('front');
  const camera = backCamera ?? frontCamera;
  const hasCamera = camera !== undefined;
  const { hasPermission, requestPermission } = useCameraPermission();
  const isForeground = useIsForeground();
  const reportUnavailable = useEffectEvent(onUnavailable);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => {
      for (const { value } of codes) {
        if (value) {
          onCodeScanned(value);
        }
      }
    },
  });

  useEffect(() => {
    if (!hasCamera) {
      reportUnavailable('no_camera');
    } else if (!hasPermission) {
      void requestPermission()
        .catch(logError)
        .then(isGranted => {
          if (!isGranted) {
            reportUnavailable('permission_denied');
          }
        });
    }
  }, [hasCamera, hasPermission, requestPermission]);

  if (!hasCamera || !hasPermission) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      isActive={isForeground}
      codeScanner={codeScanner}
      onError={error => {
        logError(error);
        onUnavailable('no_camera');
      }}
    />
  );
}
