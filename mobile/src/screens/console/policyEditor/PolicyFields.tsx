import { MAX_POLICY_NAME_LENGTH, type Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { CardColumns } from '../../../components/cards/CardColumns';
import { CountedTextField } from '../../../forms/CountedTextField';
import { SwitchField } from '../../../forms/SwitchField';
import { POLICY_SECTIONS } from '../policies/policySections';
import type { PolicyForm } from './policyForm';

interface PolicyFieldsProps {
  form: PolicyForm;
  storedPolicy?: Policy;
  /** Between the name and the sections. */
  children?: ReactNode;
}

export function PolicyFields({
  form,
  storedPolicy,
  children,
}: PolicyFieldsProps): ReactNode {
  const cards = Object.entries(POLICY_SECTIONS).map(
    ([name, { label, icon, hint, Fields }]) => (
      <SwitchField
        key={name}
        form={form}
        name={`isSectionEnabled.${name}`}
        label={label}
        icon={icon}
        hint={hint}
      >
        <Fields storedPolicy={storedPolicy} />
      </SwitchField>
    ),
  );
  const leftCardCount = Math.ceil(cards.length / 2);
  return (
    <FormProvider {...form}>
      <CountedTextField
        form={form}
        name="name"
        label="Policy name"
        maxLength={MAX_POLICY_NAME_LENGTH}
      />
      {children}
      <CardColumns
        left={cards.slice(0, leftCardCount)}
        right={cards.slice(leftCardCount)}
      />
    </FormProvider>
  );
}
