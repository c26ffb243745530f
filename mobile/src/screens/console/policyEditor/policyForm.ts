import {
  policyFieldsSchema,
  type Policy,
  type PolicyInput,
} from '@tabard/contract';
import type { FieldValues } from 'react-hook-form';
import * as z from 'zod';
import { useSchemaForm, type Form } from '../../../forms/useSchemaForm';
import { POLICY_SECTIONS } from '../policies/policySections';

/** The other keys are the sections' values, which a section keeps while it is switched off. */
interface PolicyFormValues extends FieldValues {
  name: string;
  isSectionEnabled: Record<string, boolean>;
}

export type PolicyForm = Form<PolicyFormValues, PolicyInput>;

export function buildPolicyFormValues(
  storedPolicy: Policy | undefined,
): PolicyFormValues {
  const values: PolicyFormValues = {
    name: storedPolicy?.name ?? '',
    isSectionEnabled: {},
  };
  for (const [name, section] of Object.entries(POLICY_SECTIONS)) {
    values.isSectionEnabled[name] =
      storedPolicy !== undefined && section.isEnabled(storedPolicy);
    Object.assign(values, section.buildValues(storedPolicy));
  }
  return values;
}

function buildPolicyRequest(
  values: PolicyFormValues,
  storedPolicy: Policy | undefined,
): unknown {
  const sectionRequests = Object.entries(POLICY_SECTIONS).map(
    ([name, section]) =>
      values.isSectionEnabled[name]
        ? section.buildRequest(values, storedPolicy)
        : storedPolicy && section.buildDisabledRequest?.(storedPolicy),
  );
  return Object.assign({ name: values.name }, ...sectionRequests);
}

export function buildPolicyFormSchema(
  storedPolicy: Policy | undefined,
): z.ZodType<PolicyInput, PolicyFormValues> {
  return z.transform((values: PolicyFormValues, context) => {
    const request = buildPolicyRequest(values, storedPolicy);
    const result = policyFieldsSchema.safeParse(request);
    for (const { message, path } of result.error?.issues ?? []) {
      context.issues.push({
        code: 'custom',
        input: values,
        message,
        // One field holds a whole list, so it shows its elements' errors.
        path: path.filter(key => typeof key !== 'number'),
      });
    }
    return result.data ?? z.NEVER;
  });
}

export function usePolicyForm(storedPolicy?: Policy): PolicyForm {
  const form = useSchemaForm(
    buildPolicyFormSchema(storedPolicy),
    buildPolicyFormValues(storedPolicy),
  );
  // A failed submit focuses the first invalid field in registration order,
  // which would otherwise be the order in which the sections were switched on.
  form.register('name');
  Object.values(POLICY_SECTIONS)
    .flatMap(section => section.textFields)
    .forEach(name => form.register(name));
  return form;
}
