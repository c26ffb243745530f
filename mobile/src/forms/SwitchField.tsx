import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../components/icons/Icon';
import { RowGroup } from '../components/rows/RowGroup';
import { SwitchRow } from '../components/rows/SwitchRow';
import { spacing } from '../theme';
import type { FieldProps } from './FieldProps';

interface SwitchFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  icon?: IconName;
  /** Fields that the card shows while the switch is on. */
  children?: ReactNode;
}

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  icon,
  children,
}: SwitchFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  const isOn = Boolean(field.value);
  return (
    <RowGroup>
      <SwitchRow
        title={label}
        subtitle={hint}
        icon={icon}
        isEmphasized
        isOn={isOn}
        onChange={field.onChange}
      />
      {isOn && Boolean(children) && (
        <View style={styles.fields}>{children}</View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.cardGap, padding: spacing.lg },
});
