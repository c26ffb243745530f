import * as z from 'zod';
import { timestampInputSchema } from './common';

export const LOCATION_DENIED_LABEL = 'Location off – permission denied';

export const locationPermissionSchema = z.enum([
  'granted',
  'denied',
  'undetermined',
]);
export type LocationPermission = z.infer<typeof locationPermissionSchema>;

export const locationSampleSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracy_m: z.number().min(0).max(10_000_000),
  recorded_at: timestampInputSchema,
});
export type LocationSample = z.infer<typeof locationSampleSchema>;
