import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../../forms/FieldProps';
import { SelectionField } from '../../../../forms/SelectionField';
import { useCertificateList } from '../../../../queries/certificates';
import {
  CertificatePickerSheet,
  type CertificateFilter,
} from './CertificatePickerSheet';
import { ValidityWarning } from './ValidityWarning';

const CA_FILTER: CertificateFilter = {
  description: 'a CA certificate',
  isMatch: certificate => certificate.type === 'ca_certificate',
};

const IDENTITY_FILTER: CertificateFilter = {
  description: 'an identity certificate',
  isMatch: certificate => certificate.key_type !== null,
};

/** The form value is a certificate id or null. */
interface CertificateFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  /** What null means, where it is allowed. */
  noneLabel?: string;
}

export function CaField<Values extends FieldValues, Output>(
  props: CertificateFieldProps<Values, Output>,
): ReactNode {
  return <CertificateField {...props} filter={CA_FILTER} />;
}

export function IdentityField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'form' | 'name'>,
): ReactNode {
  return (
    <CertificateField
      {...props}
      label="Identity certificate"
      hint="All of the policy's tablets share it. Employees need its password."
      filter={IDENTITY_FILTER}
    />
  );
}

function CertificateField<Values extends FieldValues, Output>({
  noneLabel,
  filter,
  ...fieldProps
}: CertificateFieldProps<Values, Output> & {
  filter: CertificateFilter;
}): ReactNode {
  const list = useCertificateList();
  const { field } = useController({
    control: fieldProps.form.control,
    name: fieldProps.name,
  });
  const [isChoosing, setIsChoosing] = useState(false);
  const certificate = list.items.find(({ id }) => id === field.value);
  return (
    <>
      <SelectionField
        {...fieldProps}
        list={list}
        placeholder={noneLabel ?? `Choose ${filter.description}`}
        onPress={() => setIsChoosing(true)}
      />
      {certificate && <ValidityWarning certificate={certificate} />}
      {isChoosing && (
        <CertificatePickerSheet
          filter={filter}
          selectedId={field.value}
          noneLabel={noneLabel}
          onSelect={selection => field.onChange(selection?.id ?? null)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
