import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { createRuntime, type RuntimeConfig } from '@/shared/runtime/createRuntime';
import { App } from './App';
import { bootstrapApp } from './bootstrap';

/** The single call that every entry point makes, with its own implementations in `config`. */
export function registerApp(appName: string, config: RuntimeConfig): void {
  const runtime = createRuntime(config);
  const bootstrap = bootstrapApp(runtime);

  runtime.device.backgroundRefresh.register(async () => {
    await bootstrap;
    const { refreshInBackground } = await import('./services');
    await refreshInBackground(runtime);
  });

  function Root(): ReactNode {
    return <App runtime={runtime} bootstrap={bootstrap} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
