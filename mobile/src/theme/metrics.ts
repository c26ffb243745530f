export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  cardGap: 14,
  lg: 16,
  xl: 20,
  xxl: 32,
};

export const radii = {
  input: 8,
  button: 10,
  card: 12,
  dialog: 16,
  sheet: 32,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  control: 48,
  floatingControl: 52,
  tabBar: 60,
  header: 68,
  sidebar: 300,
};

export const maxWidths = {
  dialog: 400,
  form: 420,
  sheet: 560,
  text: 720,
  wide: 1080,
};

export const shadows = {
  floating: '0 2px 12px rgba(0, 0, 0, 0.08)',
  overlay: '0 8px 32px rgba(0, 0, 0, 0.18)',
};
