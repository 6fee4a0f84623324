import { useEffect } from 'react';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useCommandMenus } from '../data/useCommandMenus';

/** Keeps the system's menus and keyboard shortcuts registered while it is mounted. */
export function KeyCommands(): null {
  const { keyboard } = useRuntime().device;
  const menus = useCommandMenus();
  useEffect(() => keyboard.registerMenus(menus), [keyboard, menus]);
  return null;
}
