import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { Action } from '../components/buttons/Action';
import { Button } from '../components/buttons/Button';
import { Banner } from '../components/status/Banner';
import type { FormProps } from './FieldProps';

/** The form's main button, below any refusal that belongs to no field. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  ...action
}: FormProps<Values, Output> & Action): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
      <Button {...action} isLoading={isSubmitting} />
    </>
  );
}
