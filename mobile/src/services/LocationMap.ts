/** A map with one marker. It sets its own height, and renders nothing without bundled tiles. */
export interface LocationMapProps {
  latitude: number;
  longitude: number;
  accuracyMeters: number;
}
