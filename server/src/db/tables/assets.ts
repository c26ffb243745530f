import type { AssetFields, AssetState, ImportProgress } from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export interface AssetTables {
  assets: Omit<AssetFields, 'asset_state'> & {
    id: Generated<string>;
    org_id: string;
    device_id: string | null;
    asset_state: Generated<AssetState>;
    claimed_asset_tag: string | null;
    name: GeneratedAlways<string>;
  };
  earlier_devices: {
    device_id: string;
    asset_id: string;
  };
  /** A view. */
  device_assets: Omit<AssetFields, 'model'> & {
    device_id: string;
    asset_id: string;
  };
  import_passwords: {
    user_id: string;
    request_id: string;
    encrypted_passwords: Buffer;
    expires_at: Timestamp;
  };
  import_progress: {
    session_id: string;
    progress: ImportProgress | null;
    expires_at: Timestamp;
  };
}
