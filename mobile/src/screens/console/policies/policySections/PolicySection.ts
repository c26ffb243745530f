import type { Policy, policyFieldsSchema } from '@tabard/contract';
import type { ComponentType } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import type { IconName } from '../../../../components/icons/Icon';

export type PolicyRequest = z.input<typeof policyFieldsSchema>;

export interface SectionFieldsProps {
  /** Undefined for a new policy. */
  storedPolicy: Policy | undefined;
}

/**
 * Everything that the console knows about one section of a policy. `Values` is its part of the editor's
 * form. Their snake_case paths are those of the request, so that each error appears beside its field.
 */
export interface PolicySection<Values extends FieldValues = FieldValues> {
  label: string;
  icon: IconName;
  hint: string;
  isEnabled(policy: Policy): boolean;
  buildValues(storedPolicy: Policy | undefined): Values;
  buildRequest(
    values: Values,
    storedPolicy: Policy | undefined,
  ): Partial<PolicyRequest>;
  /** Stored settings to send while the section is off, where their defaults would count as an edit. */
  buildDisabledRequest?(storedPolicy: Policy): Partial<PolicyRequest>;
  /** In screen order. */
  textFields: FieldPath<Values>[];
  /** Reads the form with `useFormContext`. */
  Fields: ComponentType<SectionFieldsProps>;
}
