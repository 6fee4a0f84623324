import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext } from '@/shared/design-system/theme';
import { themes } from '@/shared/design-system/tokens';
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
  const { appearance } = useRecord(preferencesRecord);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Navigation />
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
      <ThemedApp />
    </RuntimeContext>
  );
}
