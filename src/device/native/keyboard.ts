import { Platform } from 'react-native';
import { findCommand, type CommandMenu, type KeyboardServices } from '../keyboard';

function registerMenus(menus: CommandMenu[]): () => void {
  let isCancelled = false;
  let unregisterMenus: (() => void) | undefined;

  void import('@nextbell/key-commands').then(({ default: keyCommands }) => {
    if (isCancelled) return;
    const subscription = keyCommands.onCommand(key => findCommand(menus, key)?.onTrigger());
    keyCommands.setMenus(
      menus.map(menu => ({
        title: menu.title,
        commands: menu.commands.map(({ key, title }) => ({ key, title })),
      })),
    );
    unregisterMenus = () => {
      subscription.remove();
      keyCommands.setMenus([]);
    };
  });

  return () => {
    isCancelled = true;
    unregisterMenus?.();
  };
}

export const keyboardServices: KeyboardServices = {
  keyboard: { modifierLabel: Platform.OS === 'ios' ? '⌘' : 'Ctrl', registerMenus },
};
