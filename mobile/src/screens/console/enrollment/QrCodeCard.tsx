import type { EnrollmentCode } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { lightPalette, radii, spacing } from '../../../theme';
import { formatEnrollmentCode, getServerUrl } from './describeCode';

const MAX_QR_CODE_SIZE = 300;
/** The sheet's and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;
/** Scanners need a light margin of four modules, and an enrollment link has at least 33 a side. */
const QUIET_ZONE_RATIO = 4 / 33;

export function QrCodeCard({ code }: { code: EnrollmentCode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_QR_CODE_SIZE, width - HORIZONTAL_INSET, height / 2);
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="Enrollment QR code"
        style={styles.qrCode}
      >
        <QRCode
          value={code.enrollment_url}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          color={lightPalette.text.default}
          backgroundColor={lightPalette.surface}
        />
      </View>
      <View style={styles.manualEntry}>
        <AppText variant="caption" color="muted" align="center">
          Scan it, or enter the code and server
        </AppText>
        <AppText
          variant="display"
          maxFontSizeMultiplier={1.3}
          align="center"
          selectable
          style={styles.code}
        >
          {formatEnrollmentCode(code)}
        </AppText>
        <AppText color="secondary" align="center" selectable>
          {getServerUrl(code)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  manualEntry: { gap: spacing.xs },
  code: { letterSpacing: 2 },
});
