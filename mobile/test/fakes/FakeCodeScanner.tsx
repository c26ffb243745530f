import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Drive it with `fireEvent(screen.getByTestId('code-scanner'), 'codeScanned', text)`. */
export function FakeCodeScanner(): ReactElement {
  return <View testID="code-scanner" />;
}
