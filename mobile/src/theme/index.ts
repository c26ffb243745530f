export * from './metrics';
export * from './palette';
export * from './surfaces';
export * from './typography';
export * from './usePalette';
export * from './useStyles';
