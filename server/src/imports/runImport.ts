import type { ImportPreview } from '@tabard/contract';
import type { ServerContext } from '../context';
import { importAssets } from './assets/importAssets';
import type { ImportRequest } from './ImportRequest';
import { importMembers } from './members/importMembers';
import { importUsage } from './usage/importUsage';

const IMPORTERS = {
  assets: importAssets,
  members: importMembers,
  usage: importUsage,
};

/** Writes every accepted row or none. A dry run reports refused rows, where an import throws `RefusedRowsError`. */
export function runImport(
  context: ServerContext,
  request: ImportRequest,
): Promise<ImportPreview> {
  return IMPORTERS[request.kind](context, request);
}
