import * as z from 'zod';

export const assetStateSchema = z.enum([
  'in_use',
  'in_stock',
  'in_repair',
  'lost',
]);
export type AssetState = z.infer<typeof assetStateSchema>;
