import * as z from 'zod';
import { buildTextSchema } from './common';

const PLACEHOLDER_SERIALS = new Set([
  'UNKNOWN',
  'NULL',
  'UNDEFINED',
  'NONE',
  'N/A',
  'DEFAULT STRING',
  '0123456789',
  '0123456789ABCDEF',
]);
const BLANK_SERIAL_PATTERN = /^[0-]*$/;

/** Many tablets report the same placeholder, which would merge them into one device. */
export function isPlaceholderSerial(serial: string): boolean {
  const normalizedSerial = serial.trim().toUpperCase();
  return (
    PLACEHOLDER_SERIALS.has(normalizedSerial) ||
    BLANK_SERIAL_PATTERN.test(normalizedSerial)
  );
}

export const serialSchema = buildTextSchema(100).refine(
  serial => !isPlaceholderSerial(serial),
  'This serial is a placeholder and does not identify one tablet',
);

export const serialSourceSchema = z.enum(['hardware', 'platform_id']);
export type SerialSource = z.infer<typeof serialSourceSchema>;
