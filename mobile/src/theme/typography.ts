import { Platform, type TextStyle } from 'react-native';

export const typography = {
  wordmark: {
    fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
  },
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  header: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  section: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text props for a label in a control whose size is fixed, such as a tab. */
export const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};
