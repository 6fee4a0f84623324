import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

// React Native provides this global, but its types omit it.
declare function requestIdleCallback(callback: () => void): number;

const PRELOAD_PAUSE_MS = 200;
const pendingLoaders = new Set<() => Promise<unknown>>();

/**
 * Loads a component on first render. Unlike `React.lazy` it does not suspend, because React holds
 * a Suspense fallback for at least 300 ms, and a preloaded component renders synchronously.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const cache: { component: ComponentType<Props> | null } = { component: null };

  async function loadComponent(): Promise<ComponentType<Props>> {
    pendingLoaders.delete(loadComponent);
    cache.component = await importComponent();
    return cache.component;
  }
  pendingLoaders.add(loadComponent);

  return function LazyComponent(props: Props): ReactNode {
    const [component, setComponent] = useState(() => cache.component);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!component) loadComponent().then(loaded => setComponent(() => loaded), showBoundary);
    }, [component, showBoundary]);
    return component && createElement(component, props);
  };
}

/** Evaluates the remaining lazy components one by one, pausing so that input stays responsive. */
export async function preloadLazyComponents(): Promise<void> {
  for (const loadComponent of pendingLoaders) {
    // The first render repeats a failed load and reports the error.
    await loadComponent().catch(() => undefined);
    await new Promise<void>(resolve => setTimeout(resolve, PRELOAD_PAUSE_MS));
    await new Promise<void>(resolve => requestIdleCallback(resolve));
  }
}
