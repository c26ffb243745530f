import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkPalette, lightPalette, PaletteContext } from '../theme';
import { logError } from '../utils/logError';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const STORAGE_KEY = 'appearance';

type AppearancePreference = 'system' | 'light' | 'dark';

interface Appearance {
  preference: AppearancePreference;
  setPreference(preference: AppearancePreference): void;
}

const AppearanceContext = createContext<Appearance | null>(null);

function parsePreference(text: string | null): AppearancePreference {
  return text === 'light' || text === 'dark' ? text : 'system';
}

/** Renders nothing until the stored preference is read, so that the wrong theme never flashes. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStore } = useServices();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<AppearancePreference | null>(
    null,
  );

  useEffect(() => {
    keyValueStore
      .getItem(STORAGE_KEY)
      .then(text => setPreference(parsePreference(text)))
      .catch((error: unknown) => {
        logError(error);
        setPreference('system');
      });
  }, [keyValueStore]);

  const appearance = useMemo<Appearance | null>(() => {
    if (preference === null) {
      return null;
    }
    return {
      preference,
      setPreference: nextPreference => {
        setPreference(nextPreference);
        keyValueStore.setItem(STORAGE_KEY, nextPreference).catch(logError);
      },
    };
  }, [keyValueStore, preference]);

  if (appearance === null) {
    return null;
  }
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <AppearanceContext value={appearance}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaletteContext value={isDark ? darkPalette : lightPalette}>
        {children}
      </PaletteContext>
    </AppearanceContext>
  );
}

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
