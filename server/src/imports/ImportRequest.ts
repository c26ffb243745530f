import type {
  GeneratedPassword,
  ImportProgress,
  NewImport,
} from '@tabard/contract';
import type { Actor, AdminWrite } from '../audit/adminWrite';

export interface ImportRequest extends Omit<NewImport, 'content_base64'> {
  actor: Actor;
  csvText: string;
  isDryRun: boolean;
  /** The report lists this many rows of each outcome. */
  maxListedRows: number;
  reportProgress(progress: ImportProgress): void;
  /** Runs before the commit, so that no member exists whose password is lost. */
  savePasswords(
    passwords: GeneratedPassword[],
    write: AdminWrite,
  ): Promise<void>;
}
