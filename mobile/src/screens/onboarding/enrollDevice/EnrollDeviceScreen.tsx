import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useSessionActions } from '../../../context/SessionContext';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { OnboardingScreenProps } from '../../../navigation/routes';
import { BrandedLayout } from '../BrandedLayout';
import { BrandHero } from '../BrandHero';
import { codeFormSchema } from '../codeFormSchema';
import { EnrollmentCodeField } from '../EnrollmentCodeField';
import { Introduction } from '../Introduction';
import { OrDivider } from '../OrDivider';
import { useCodeParams } from '../useCodeParams';

export function EnrollDeviceScreen({
  navigation,
  route,
}: OnboardingScreenProps<'EnrollDevice'>): ReactNode {
  const { startEnrollment } = useSessionActions();
  const { hasSidebar } = useWindowLayout();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  useCodeParams(form, 'code', route.params);
  const submitForm = useFormSubmit(form, ({ code }) => startEnrollment(code));
  return (
    <BrandedLayout>
      <Screen title="Enroll this device" width="form">
        <ScrollContent isCentered>
          {!hasSidebar && <BrandHero />}
          <Introduction
            align="center"
            title="Add this tablet to the fleet"
            description="Use a code from the Enrollment tab. You keep your access to the console."
          />
          <Button
            label="Scan enrollment code"
            icon="qr-code-outline"
            variant="secondary"
            onPress={() =>
              navigation.navigate('Scanner', { fallbackScreen: route.name })
            }
          />
          <OrDivider />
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
