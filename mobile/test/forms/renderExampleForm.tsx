import * as z from 'zod';
import { Screen } from '../../src/components/screen/Screen';
import { ScrollContent } from '../../src/components/screen/ScrollContent';
import { ChoiceField } from '../../src/forms/ChoiceField';
import { CountedTextField } from '../../src/forms/CountedTextField';
import { DiscardGuard } from '../../src/forms/DiscardGuard';
import { NumberField } from '../../src/forms/NumberField';
import { PasswordField } from '../../src/forms/PasswordField';
import { SubmitButton } from '../../src/forms/SubmitButton';
import { SwitchField } from '../../src/forms/SwitchField';
import { useFormSubmit } from '../../src/forms/useFormSubmit';
import { useSchemaForm } from '../../src/forms/useSchemaForm';
import { useUnguardedExit } from '../../src/forms/useUnguardedExit';
import { renderComponent } from '../support/renderComponent';

const schema = z.object({
  name: z.string().max(10, 'Use at most 10 characters'),
  port: z.int('Enter a whole number').nullable(),
  ssl: z.boolean(),
  wifi: z.object({ security: z.string(), password: z.string() }),
});

const SECURITY_OPTIONS = [
  { value: 'WPA2', label: 'WPA2' },
  { value: 'open', label: 'Open' },
];

function ExampleForm({ onSave }: { onSave: (output: unknown) => unknown }) {
  const { isExiting, exitScreen } = useUnguardedExit();
  const form = useSchemaForm(schema, {
    name: '',
    port: 993,
    ssl: false,
    wifi: { security: 'WPA2', password: '' },
  });
  const submitForm = useFormSubmit(form, onSave, exitScreen);
  return (
    <Screen title="Example">
      <ScrollContent>
        <CountedTextField form={form} name="name" label="Name" maxLength={10} />
        <NumberField form={form} name="port" label="Port" />
        <SwitchField form={form} name="ssl" label="SSL" />
        <ChoiceField
          form={form}
          name="wifi.security"
          label="Security"
          options={SECURITY_OPTIONS}
        />
        <PasswordField
          form={form}
          name="wifi.password"
          label="Password"
          onSubmit={submitForm}
        />
      </ScrollContent>
      <SubmitButton form={form} label="Save" onPress={submitForm} />
      {!isExiting && <DiscardGuard form={form} />}
    </Screen>
  );
}

export async function renderExampleForm() {
  const onSave = jest.fn();
  await renderComponent(<ExampleForm onSave={onSave} />);
  return { onSave };
}
