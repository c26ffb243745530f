import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DeletedChoiceNotice } from '../components/inputs/DeletedChoiceNotice';
import { SelectionButton } from '../components/inputs/SelectionButton';
import type { PickerItem } from '../components/overlays/PickerList';
import type { PagedList } from '../queries/usePagedList';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

interface SelectionFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  /** Every record of the selected kind. One that disappears from it is deselected and named. */
  list: PagedList<PickerItem>;
  placeholder: string;
  /** Opens the picker. */
  onPress: () => void;
}

/** A field whose form value is an array of record ids, or else one id or null. */
export function SelectionField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  list,
  ...buttonProps
}: SelectionFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const value: string[] | string | null = field.value;
  const selectedIds = [value ?? []].flat();
  return (
    <>
      <FieldFrame
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
      >
        <SelectionButton
          {...buttonProps}
          selectedIds={selectedIds}
          items={list.items}
        />
      </FieldFrame>
      <DeletedChoiceNotice
        list={list}
        selectedIds={selectedIds}
        onChange={ids => field.onChange(Array.isArray(value) ? ids : null)}
      />
    </>
  );
}
