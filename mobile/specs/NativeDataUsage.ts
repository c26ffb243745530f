import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  hasUsageAccess(): Promise<boolean>;
  /** Rejects without usage access. */
  readMobileUsage(
    startMs: number,
  ): Promise<{ homeBytes: number; roamingBytes: number }>;
}

/** Null on iPadOS. */
export default TurboModuleRegistry.get<Spec>('DataUsage');
