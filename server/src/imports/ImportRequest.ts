import type { Organisation } from '../organisations/getOrganisationByName';

export interface ImportRequest {
  organisation: Organisation;
  csvBytes: Uint8Array;
  isDryRun: boolean;
  reportProgress: (message: string) => void;
}
