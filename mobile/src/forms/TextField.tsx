import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { ThemedInput } from '../components/inputs/ThemedInput';
import { radii, sizes, spacing, useStyles, type Palette } from '../theme';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

const MULTILINE_PROPS: TextInputProps = {
  enterKeyHint: 'enter',
  submitBehavior: 'newline',
};

/** Input props override the form's binding: pass `value` and `onChangeText` to convert or mask text. */
export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextInputProps {
  /** The keyboard's next key focuses this field. */
  nextField?: NoInfer<FieldPath<Values>>;
  /** Called by the keyboard's done key, in the last field. */
  onSubmit?: () => void;
  counter?: ReactNode;
  /** Inside the input, at its end. */
  accessory?: ReactNode;
  /** A multiline input then takes the height that its parent has left. */
  isStretched?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  nextField,
  onSubmit,
  counter,
  accessory,
  isStretched,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      counter={counter}
      isStretched={isStretched}
      errorMessage={fieldState.error?.message}
    >
      <View style={isStretched && styles.stretched}>
        <ThemedInput
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          enterKeyHint={nextField ? 'next' : 'done'}
          submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() =>
            nextField ? form.setFocus(nextField) : onSubmit?.()
          }
          {...(inputProps.multiline && MULTILINE_PROPS)}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isStretched ? styles.stretched : styles.boundedInput,
            fieldState.invalid && styles.invalidInput,
            Boolean(accessory) && styles.inputWithAccessory,
            style,
          ]}
        />
        {Boolean(accessory) && (
          <View style={styles.accessory}>{accessory}</View>
        )}
      </View>
    </FieldFrame>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    input: {
      minHeight: sizes.control,
      padding: spacing.md,
      borderWidth: 1,
      borderRadius: radii.input,
      borderColor: palette.controlBorder,
      backgroundColor: palette.surface,
    },
    multilineInput: {
      minHeight: 132,
      textAlignVertical: 'top',
    },
    boundedInput: { maxHeight: 240 },
    stretched: { flexGrow: 1 },
    invalidInput: {
      borderColor: palette.tones.danger.fill,
      outlineColor: palette.tones.danger.fill,
    },
    inputWithAccessory: { paddingRight: sizes.control },
    accessory: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      right: 0,
      width: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
