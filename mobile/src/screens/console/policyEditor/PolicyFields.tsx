import { MAX_POLICY_NAME_LENGTH, type Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { CountedTextField } from '../../../forms/CountedTextField';
import type { PolicyFormProps } from './policyFormValues';
import { CertificatesSection } from './sections/CertificatesSection';
import { DataLimitsSection } from './sections/DataLimitsSection';
import { LocationSection } from './sections/LocationSection';
import { MailSection } from './sections/MailSection';
import { PasscodeSection } from './sections/PasscodeSection';
import { VpnSection } from './sections/VpnSection';
import { WifiSection } from './sections/WifiSection';

export function PolicyFields({
  form,
  storedPolicy,
}: PolicyFormProps & { storedPolicy?: Policy }): ReactNode {
  return (
    <>
      <CountedTextField
        form={form}
        name="name"
        label="Policy name"
        maxLength={MAX_POLICY_NAME_LENGTH}
      />
      <CardColumns
        left={
          <>
            <PasscodeSection form={form} />
            <WifiSection
              form={form}
              hasStoredPassword={Boolean(storedPolicy?.wifi?.has_password)}
            />
            <MailSection form={form} />
          </>
        }
        right={
          <>
            <VpnSection
              form={form}
              hasStoredSecret={Boolean(storedPolicy?.vpn?.has_shared_secret)}
            />
            <CertificatesSection form={form} />
            <DataLimitsSection form={form} />
            <LocationSection form={form} />
          </>
        }
      />
    </>
  );
}
