import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useSessionActions } from '../../../context/SessionContext';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import type { OnboardingScreenProps } from '../../../routing/routes';
import { BrandedLayout } from '../BrandedLayout';
import { codeFormSchema } from '../codeFormSchema';
import { EnrollmentCodeField } from '../EnrollmentCodeField';
import { ScanPrompt } from '../ScanPrompt';
import { useCodeParams } from '../useCodeParams';

export function EnrollDeviceScreen({
  navigation,
  route,
}: OnboardingScreenProps<'EnrollDevice'>): ReactNode {
  const { startEnrollment } = useSessionActions();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  useCodeParams(form, 'code', route.params);
  const submitForm = useFormSubmit(form, ({ code }) => startEnrollment(code));
  return (
    <BrandedLayout>
      <Screen title="Enroll this device" width="form">
        <ScrollContent isCentered>
          <ScanPrompt
            title="Add this tablet to the fleet"
            description="Use a code from the Enrollment tab. You keep your access to the console."
            buttonVariant="secondary"
            onScan={() =>
              navigation.navigate('Scanner', { fallbackScreen: route.name })
            }
          />
          <EnrollmentCodeField
            form={form}
            name="code"
            label="Enrollment code"
            onSubmit={submitForm}
          />
          <SubmitButton form={form} label="Continue" onPress={submitForm} />
        </ScrollContent>
      </Screen>
    </BrandedLayout>
  );
}
