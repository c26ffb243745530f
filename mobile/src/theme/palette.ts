export type Tone = 'success' | 'neutral' | 'danger' | 'warning' | 'info';

interface ToneColors {
  /** Text and icons, on `tint` or on any background. */
  foreground: string;
  tint: string;
  /** Bars and charts. Too light for text. */
  fill: string;
}

export interface Palette {
  scheme: 'light' | 'dark';
  canvas: string;
  surface: string;
  mutedSurface: string;
  sidebar: string;
  selected: string;
  /** Translucent, so that it suits every background. */
  pressed: string;
  backdrop: string;
  border: string;
  separator: string;
  controlBorder: string;
  switchThumb: string;
  text: { default: string; secondary: string; muted: string; inverse: string };
  primary: string;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  scheme: 'light',
  canvas: '#f9fafb',
  surface: '#ffffff',
  mutedSurface: '#f3f4f6',
  sidebar: '#ededef',
  selected: '#e1e1e4',
  pressed: 'rgba(15, 23, 42, 0.06)',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  border: '#e5e7eb',
  separator: '#eceef1',
  controlBorder: '#c4c9d2',
  switchThumb: '#ffffff',
  text: {
    default: '#111827',
    secondary: '#374151',
    muted: '#5b6370',
    inverse: '#ffffff',
  },
  primary: '#0f172a',
  tones: {
    success: { foreground: '#166534', tint: '#dcfce7', fill: '#16a34a' },
    neutral: { foreground: '#374151', tint: '#e5e7eb', fill: '#8a92a0' },
    danger: { foreground: '#b91c1c', tint: '#fef2f2', fill: '#dc2626' },
    warning: { foreground: '#92400e', tint: '#fef3c7', fill: '#d97706' },
    info: { foreground: '#1d4ed8', tint: '#eff6ff', fill: '#2563eb' },
  },
};

export const darkPalette: Palette = {
  scheme: 'dark',
  canvas: '#101010',
  surface: '#1f1f1f',
  mutedSurface: '#2c2c2e',
  sidebar: '#070708',
  selected: '#2c2c2e',
  pressed: 'rgba(255, 255, 255, 0.09)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  border: '#3f3f46',
  separator: '#303034',
  controlBorder: '#52525b',
  switchThumb: '#d1d5db',
  text: {
    default: '#f3f4f6',
    secondary: '#d1d5db',
    muted: '#9ca3af',
    inverse: '#0f172a',
  },
  primary: '#e2e8f0',
  tones: {
    success: { foreground: '#4ade80', tint: '#052e16', fill: '#22c55e' },
    neutral: { foreground: '#d1d5db', tint: '#3a3a3c', fill: '#8a92a0' },
    danger: { foreground: '#f87171', tint: '#450a0a', fill: '#ef4444' },
    warning: { foreground: '#fbbf24', tint: '#422006', fill: '#f59e0b' },
    info: { foreground: '#60a5fa', tint: '#172554', fill: '#3b82f6' },
  },
};

export type ForegroundColor = keyof Palette['text'] | Tone;

export function getForegroundColor(
  palette: Palette,
  color: ForegroundColor,
): string {
  switch (color) {
    case 'default':
    case 'secondary':
    case 'muted':
    case 'inverse':
      return palette.text[color];
    default:
      return palette.tones[color].foreground;
  }
}
