import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  AppState,
  Dimensions,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
  type CodeType,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../services/CodeScanner';
import { logError } from '../utils/logError';

const BARCODE_TYPES: CodeType[] = [
  'code-128',
  'code-39',
  'data-matrix',
  'ean-13',
  'ean-8',
];

/** iPadOS then shows a black camera view and reports no error. */
function useIsIpadMultitasking(): boolean {
  const window = useWindowDimensions();
  const screen = Dimensions.get('screen');
  return (
    Platform.OS === 'ios' &&
    window.width * window.height < screen.width * screen.height
  );
}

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
  acceptsBarcodes,
  onCodeScanned,
  onUnavailable,
}: CodeScannerProps): ReactNode {
  const backCamera = useCameraDevice('back');
  const frontCamera = useCameraDevice('front');
  const camera = backCamera ?? frontCamera;
  const hasCamera = camera !== undefined;
  const { hasPermission, requestPermission } = useCameraPermission();
  const isForeground = useIsForeground();
  const isMultitasking = useIsIpadMultitasking();
  const reportUnavailable = useEffectEvent(onUnavailable);
  const codeScanner = useCodeScanner({
    codeTypes: acceptsBarcodes ? ['qr', ...BARCODE_TYPES] : ['qr'],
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
    } else if (isMultitasking) {
      reportUnavailable('not_full_screen');
    } else if (!hasPermission) {
      void requestPermission()
        .catch(logError)
        .then(isGranted => {
          if (!isGranted) {
            reportUnavailable('permission_denied');
          }
        });
    }
  }, [hasCamera, isMultitasking, hasPermission, requestPermission]);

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
