import * as z from 'zod';

/** A record of another version reads as missing, so a change needs a migration for the session and the outbox. */
const FORMAT_VERSION = 1;

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns null when `text` is missing, corrupt or of another format version. */
export function parseRecord<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  if (text === null) {
    return null;
  }
  const recordSchema = z.object({
    version: z.literal(FORMAT_VERSION),
    value: schema,
  });
  try {
    return recordSchema.safeParse(JSON.parse(text)).data?.value ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}
