import { use, useEffect } from 'react';
import { CoverContext } from '@/shared/design-system/Coverable';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useCommandMenus } from '../data/useCommandMenus';

/** Keeps the system's menus and keyboard shortcuts registered, except while the app is locked. */
export function KeyCommands(): null {
  const { keyboard } = useRuntime().device;
  const menus = useCommandMenus();
  const isCovered = Boolean(use(CoverContext));
  useEffect(
    () => (isCovered ? undefined : keyboard.registerMenus(menus)),
    [keyboard, menus, isCovered],
  );
  return null;
}
