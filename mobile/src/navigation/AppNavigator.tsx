import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../context/SessionContext';
import { useStyles, type Palette } from '../theme';
import { EnrollmentLinkHandler } from './EnrollmentLinkHandler';
import { RootStack } from './RootStack';

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: palette.canvas },
  };
}

export function AppNavigator(): ReactNode {
  const styles = useStyles(createStyles);
  const theme = useStyles(createNavigationTheme);
  const { status } = useSession();
  const [isReady, setIsReady] = useState(false);
  return (
    <View style={styles.root}>
      {status !== 'loading' && (
        <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
          <RootStack />
          {isReady && <EnrollmentLinkHandler />}
        </NavigationContainer>
      )}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    root: { flex: 1, backgroundColor: palette.canvas },
  });
}
