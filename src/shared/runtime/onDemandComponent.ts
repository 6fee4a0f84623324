import { createElement, type ComponentType, type ReactNode } from 'react';
import { createLazyComponent } from './lazyComponent';

/** A lazy component that is never preloaded, for code that most devices do not render. */
export function createOnDemandComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let lazyComponent: ComponentType<Props> | undefined;

  function getLazyComponent(): ComponentType<Props> {
    lazyComponent ??= createLazyComponent(importComponent);
    return lazyComponent;
  }

  return function OnDemandComponent(props: Props): ReactNode {
    return createElement(getLazyComponent(), props);
  };
}
