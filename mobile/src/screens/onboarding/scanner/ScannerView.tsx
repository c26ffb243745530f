import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { IconButtonGroup } from '../../../components/buttons/IconButtonGroup';
import { Banner } from '../../../components/status/Banner';
import { useServices } from '../../../context/ServicesContext';
import type { CodeScannerProps } from '../../../services/CodeScanner';
import { darkPalette, maxWidths, spacing } from '../../../theme';

const MAX_FRAME_SIZE = 380;
const FRAME_WINDOW_RATIO = 0.8;
const FRAME_CORNERS_PATH =
  'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

interface ScannerViewProps extends CodeScannerProps {
  title: string;
  hint: string;
  /** Why the last code was not accepted. */
  refusal: string | null;
  onClose: () => void;
}

/** The camera, with a frame and instructions over it. It fills its parent. */
export function ScannerView({
  title,
  hint,
  refusal,
  onClose,
  ...scannerProps
}: ScannerViewProps): ReactNode {
  const { CodeScanner } = useServices();
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(
    MAX_FRAME_SIZE,
    Math.min(width, height) * FRAME_WINDOW_RATIO,
  );
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <CodeScanner {...scannerProps} />
      <View style={[StyleSheet.absoluteFill, styles.frame]}>
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS_PATH}
            fill="none"
            stroke={darkPalette.text.default}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <SafeAreaView edges={['top', 'left']} style={styles.header}>
        <IconButtonGroup
          actions={[{ icon: 'close', label: 'Close', onPress: onClose }]}
        />
      </SafeAreaView>
      <SafeAreaView edges={['bottom']} style={styles.footer}>
        {refusal === null ? (
          <Banner
            tone="neutral"
            icon="qr-code-outline"
            title={title}
            message={hint}
          />
        ) : (
          <Banner tone="danger" title="Try another code" message={refusal} />
        )}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkPalette.canvas },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  header: { position: 'absolute', top: 0, left: 0, padding: spacing.lg },
  footer: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.form,
    padding: spacing.xl,
  },
});
