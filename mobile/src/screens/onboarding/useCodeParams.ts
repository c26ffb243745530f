import { useEffect, useEffectEvent } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { Form } from '../../forms/useSchemaForm';
import type { CodeParams } from '../../routing/routes';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { ScannerFailure } from '../../services/CodeScanner';

export const SCANNER_FAILURE_MESSAGES: Record<ScannerFailure, string> = {
  permission_denied:
    'Camera access is off. Type the code, or allow the camera in system settings.',
  no_camera: 'No camera is available. Type the code instead.',
  not_full_screen:
    'The camera works only when Tabard fills the screen. Leave Split View, or type the code.',
};

/** Fills the field `name` with a scanned code, or focuses it and says why the camera failed. */
export function useCodeParams<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  name: NoInfer<FieldPath<Values>>,
  params: CodeParams | undefined,
): void {
  const navigation = useAppNavigation();
  const { field } = useController({ control: form.control, name });
  const setCode = useEffectEvent(field.onChange);
  const { setError, setFocus } = form;

  useEffect(() => {
    if (params?.scannerFailure) {
      const message = SCANNER_FAILURE_MESSAGES[params.scannerFailure];
      setError(name, { message }, { shouldFocus: true });
      // A native input can refuse focus while the scanner still covers it.
      const unsubscribe = navigation.addListener('transitionEnd', () => {
        unsubscribe();
        setFocus(name);
      });
      return unsubscribe;
    }
    if (params?.code) {
      setCode(params.code);
    }
  }, [name, navigation, params, setError, setFocus]);
}
