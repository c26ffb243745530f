/** Shown before every request for location permission. */
export const BATTERY_WARNING =
  'GPS in the background can drain the battery heavily.';
