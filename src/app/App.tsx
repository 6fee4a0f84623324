import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { LockGate } from '@/features/lock';
import { ThemeContext } from '@/shared/design-system/theme';
import { createTheme } from '@/shared/design-system/tokens';
import { I18nProvider } from '@/shared/i18n/useTranslation';
import { preferencesRecord } from '@/shared/preferences';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { RuntimeContext } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { Navigation } from './navigation/Navigation';

interface AppProps {
  runtime: Runtime;
  bootstrap: Promise<void>;
}

function ThemedApp(): ReactNode {
  const { appearance, themeColor } = useRecord(preferencesRecord);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, themeColor), [scheme, themeColor]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <LockGate>
        <Navigation />
      </LockGate>
    </ThemeContext>
  );
}

export function App({ runtime, bootstrap }: AppProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void bootstrap.then(() => setIsReady(true));
  }, [bootstrap]);

  // The native splash screen stays visible until navigation is ready.
  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <I18nProvider>
        <ThemedApp />
      </I18nProvider>
    </RuntimeContext>
  );
}
