import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { TextField } from '../../../forms/TextField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import type { OnboardingScreenProps } from '../../../routing/routes';
import { buildServerUrlSchema } from '../../../session/serverUrl';
import { BrandedLayout } from '../BrandedLayout';
import { codeFormSchema } from '../codeFormSchema';
import { EnrollmentCodeField } from '../EnrollmentCodeField';
import { ScanPrompt } from '../ScanPrompt';
import { useCodeParams } from '../useCodeParams';

export function WelcomeScreen({
  navigation,
  route,
}: OnboardingScreenProps<'Welcome'>): ReactNode {
  const session = useSession();
  const { buildConfig } = useServices();
  const serverUrlSchema = buildServerUrlSchema(buildConfig.isHttpAllowed);
  const form = useSchemaForm(
    codeFormSchema.extend({ serverUrl: serverUrlSchema }),
    {
      code: '',
      serverUrl:
        session.status === 'signed_out' ? (session.serverUrl ?? '') : '',
    },
  );
  useCodeParams(form, 'code', route.params);
  const submitForm = useFormSubmit(form, link =>
    navigation.navigate('SignIn', link),
  );

  async function openAdminSignIn(): Promise<void> {
    form.clearErrors('code');
    if (await form.trigger('serverUrl', { shouldFocus: true })) {
      const serverUrl = serverUrlSchema.parse(form.getValues('serverUrl'));
      navigation.navigate('SignIn', { serverUrl });
    }
  }

  return (
    <BrandedLayout>
      <Screen width="form">
        <ScrollContent isCentered>
          <ScanPrompt
            title="Set up this tablet for work"
            description="Tabard requires your company's server, so check with your IT administrator first."
            buttonVariant="primary"
            onScan={() =>
              navigation.navigate('Scanner', { fallbackScreen: route.name })
            }
          />
          <EnrollmentCodeField
            form={form}
            name="code"
            label="Enter code manually"
            nextField="serverUrl"
          />
          <TextField
            form={form}
            name="serverUrl"
            label="Server address"
            placeholder="tabard.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmit={submitForm}
          />
          <Button label="Continue" variant="secondary" onPress={submitForm} />
          <Button
            label="Administrator sign-in"
            variant="plain"
            isCompact
            onPress={openAdminSignIn}
          />
        </ScrollContent>
      </Screen>
    </BrandedLayout>
  );
}
